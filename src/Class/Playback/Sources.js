import { mediaOf } from '@headland/contract';

import { selectJob, selectSaved } from 'Data/Live/Downloads';
import { selectTimer } from 'Data/Live/Player';
import { selectOnline } from 'Data/Live/Session';
import { timerLine } from 'Managers/Language';
import { Worker } from '../Worker';
import { LongLoop } from './LongLoop';

/** Where an item's sound comes from, and how the lock screen shows it. A saved copy always wins. */
export class Sources extends Worker {
    constructor(services) {
        super(services);
        this.downloads = services.downloads;
        this.longLoop = this.adopt(new LongLoop(services));
    }

    start() {
        return this.longLoop.start();
    }

    saved = (item) => this.select(selectSaved, mediaOf(item, 'audio'));

    playable = (item) => Boolean(this.saved(item)) || this.select(selectOnline);

    /** @returns {{ kind: 'stream' | 'saved' | 'long', url: string, lengthSec: number }} */
    best(item) {
        const saved = this.saved(item);
        if (!saved) {
            return {
                kind: 'stream',
                url: this.device.backend.mediaUrl(mediaOf(item, 'audio')),
                lengthSec: item.durationSec
            };
        }
        const long = this.longLoop.of(saved);
        const { file, bytes } = long ?? saved;
        return {
            kind: long ? 'long' : 'saved',
            url: this.device.files.uri(file),
            lengthSec: (item.durationSec * bytes) / saved.bytes
        };
    }

    /** Everything that the player needs to load an item. */
    async open(item) {
        await this.downloads.locate(mediaOf(item, 'audio'));
        const controls = { canSkip: item.room !== 'nsdr', canSeek: item.room === 'lofi' };
        return { ...this.best(item), itemId: item.id, loop: item.room === 'nature', controls };
    }

    /** Saves what lets an item go on all night with no network. */
    provide(item) {
        this.downloads.save(mediaOf(item, 'cover'));
        if (item.room === 'nature') {
            this.downloads.save(mediaOf(item, 'audio'), { quiet: true });
        }
    }

    /** Tries again to save a loop whose download was cut off. */
    saveAgain(item) {
        if (this.select(selectJob, mediaOf(item, 'audio'))?.failure === 'connection') {
            this.provide(item);
        }
    }

    async lengthen(item) {
        if (this.device.os === 'ios' && item.room === 'nature' && this.saved(item)) {
            await this.longLoop.build(this.saved(item), item.durationSec);
        }
    }

    /** After a failure, drops the file that may have caused it. */
    async distrust(item, source) {
        if (source?.kind === 'long') {
            await this.longLoop.reject();
        } else if (source?.kind === 'saved') {
            await this.downloads.locate(mediaOf(item, 'audio'), { thorough: true });
        }
    }

    metadata(item) {
        const { t } = this.i18n;
        const timer = this.select(selectTimer);
        const cover = mediaOf(item, 'cover');
        const savedCover = this.select(selectSaved, cover);
        return {
            title: item.title,
            artist: [t(`rooms.${item.room}.name`), timer && timerLine(t, timer)].filter(Boolean).join(' · '),
            artwork: savedCover ? this.device.files.uri(savedCover.file) : this.device.backend.mediaUrl(cover),
            // A loop has no end to show.
            ...(item.room === 'nature' ? {} : { duration: item.durationSec })
        };
    }
}

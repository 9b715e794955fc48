import { readFileSync } from 'node:fs';
import { SoundBankLoader, SpessaSynthProcessor } from 'spessasynth_core';

import { RATE, silence, toSamples } from '../../lib/sound.js';

/** For a job's `tools`. */
export const SOUNDFONT = {
    file: process.env.SOUNDFONT ?? '/usr/share/sounds/sf3/MuseScore_General_Lite.sf3',
    hint: 'Install it with "apt install musescore-general-soundfont-small", or set SOUNDFONT to a copy of the file.'
};

const BLOCK = 128;
const BANK_SELECT = 0;
const DRUM_CHANNEL = 9;
const RELEASE_SEC = 1.2;

let soundBank;

/** Opens a preset, and returns a function that sounds one note of it, with its release. */
export async function openPreset({ bank = 0, program, drums = false }) {
    soundBank ??= SoundBankLoader.fromArrayBuffer(new Uint8Array(readFileSync(SOUNDFONT.file)).buffer);
    const synth = new SpessaSynthProcessor(RATE, { eventsEnabled: false, effectsEnabled: false });
    synth.soundBankManager.addSoundBank(soundBank, 'main');
    await synth.ready;
    const channel = drums ? DRUM_CHANNEL : 0;
    synth.controllerChange(channel, BANK_SELECT, bank);
    synth.programChange(channel, program);

    return (pitch, velocity, seconds) => {
        const [held, release] = [seconds, RELEASE_SEC].map(toSamples);
        const sound = silence(held + release);
        const run = (from, to) => {
            for (let at = from; at < to; at += BLOCK) {
                synth.process(...sound, at, Math.min(BLOCK, to - at));
            }
        };
        synth.noteOn(channel, pitch, Math.round(velocity));
        run(0, held);
        synth.noteOff(channel, pitch);
        run(held, held + release);
        synth.stopAll(true);
        // A harp or a bell would ring on into the next chord, so every release is damped.
        for (const samples of sound) {
            for (let i = 0; i < release; i++) {
                samples[held + i] *= (1 - i / release) ** 3;
            }
        }
        return sound;
    };
}

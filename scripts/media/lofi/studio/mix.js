import { measureLoudness } from '../../lib/ffmpeg.js';
import { applyFilters } from '../../lib/filters.js';
import { unroll } from '../../lib/loop.js';
import { addReverb } from '../../lib/reverb.js';
import { fromDb, mixInto, silence, toSamples } from '../../lib/sound.js';
import { renderScene } from '../../nature/scene.js';
import { duck, echo, fadeEnds, tape, vinyl } from './effects.js';
import { INSTRUMENTS, KITS } from './instruments.js';
import { recordDrum, recordInstrument } from './stems.js';

const KEYS_LUFS = -26;
const TAPE_CEILING = 0.8;

const above = (hz) => ({ type: 'highpass', hz });
const below = (hz) => ({ type: 'lowpass', hz });
const bell = (hz, gainDb) => ({ type: 'peak', hz, gainDb });
const hall = (wetDb) => ({ seconds: 2.1, wetDb, dampingHz: 3200, preDelaySec: 0.025 });
const room = (wetDb) => ({ seconds: 0.6, wetDb, dampingHz: 4500 });

// Each stem is measured, then set to `lu` above or below the keys.
const DESK = {
    keys: { lu: 0, pan: -0.1, spread: 0.6, filters: [above(85), bell(400, -2)], space: hall(-9), duckDb: 3 },
    lead: { lu: -0.5, pan: 0.15, filters: [above(200)], echoDb: -14, space: hall(-6) },
    answer: { lu: -1.5, pan: -0.2, filters: [above(200)], echoDb: -16, space: hall(-5) },
    pad: { lu: -12, spread: -1.2, filters: [above(220)], space: hall(2), duckDb: 4 },
    bass: { lu: 0.5, filters: [above(38), bell(70, 3)], duckDb: 4 },
    kick: { lu: -2, filters: [above(40), bell(62, 5), below(3000)] },
    snare: { lu: -4.5, pan: 0.05, filters: [above(130), below(4400)], space: room(-11) },
    hat: { lu: -15, pan: 0.3, filters: [above(500), below(8000)], space: room(-16) },
    ride: { lu: -21, pan: -0.4, filters: [above(900), below(7500)] },
    vinyl: { lu: -28, filters: [below(5000)] },
    rain: { lu: -12, filters: [above(180), below(5000)] }
};
const MASTER_TONE = [above(30), { type: 'highshelf', hz: 2000, gainDb: -3 }, below(11000)];

async function* record({ seconds, parts }, piece, random) {
    const length = toSamples(seconds);
    const band = { ...piece.band, pad: 'strings' };
    for (const [name, notes] of Object.entries(parts)) {
        const drum = KITS[piece.kit][name];
        const take = { ...DESK[name], length, beatSec: 60 / piece.bpm, random: random.fork(name) };
        yield [
            name,
            await (drum ? recordDrum(notes, drum, take) : recordInstrument(notes, INSTRUMENTS[band[name]], take))
        ];
    }
    yield piece.rain
        ? [
              'rain',
              unroll(
                  renderScene({ ...piece.rain, seconds }, () => {}),
                  0,
                  length
              )
          ]
        : ['vinyl', vinyl(length, random.fork('vinyl'))];
}

/** Records every part of a performance and mixes them to one stereo sound that ends in silence. */
export async function mixPiece(performance, piece, random, progress) {
    const mix = silence(toSamples(performance.seconds));
    const kicks = (performance.parts.kick ?? []).map(({ time }) => time);
    for await (const [name, stem] of record(performance, piece, random)) {
        const { lu, filters, echoDb, space, duckDb } = DESK[name];
        applyFilters(stem, filters);
        if (echoDb) {
            echo(stem, 60 / piece.bpm, echoDb);
        }
        if (space) {
            addReverb(stem, space);
        }
        if (duckDb) {
            duck(stem, kicks, duckDb);
        }
        const { lufs, truePeakDb } = await measureLoudness(stem);
        const gainDb = KEYS_LUFS + lu - lufs;
        progress(`${name}: ${KEYS_LUFS + lu} LUFS, peak ${(truePeakDb + gainDb).toFixed(1)} dB`);
        mixInto(mix, stem, fromDb(gainDb));
    }
    tape(mix, TAPE_CEILING);
    applyFilters(mix, MASTER_TONE);
    fadeEnds(mix, 0.35, 4, 0.6);
    return mix;
}

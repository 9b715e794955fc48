import { RATE } from './sound.js';
import { run } from './tools.js';

/** For a job's `tools`. */
export const FFMPEG = { command: 'ffmpeg', hint: 'Install it with "apt install ffmpeg" or "brew install ffmpeg".' };

/** Output options that keep version strings and tags out of a file, so that equal input gives equal bytes. */
export const BIT_EXACT = ['-map_metadata', '-1', '-fflags', '+bitexact', '-flags', '+bitexact'];

/** Runs ffmpeg, overwriting its output. Resolves to `{ stdout, stderr }`. */
export const ffmpeg = (args, input) => run(FFMPEG.command, ['-hide_banner', '-nostats', '-y', ...args], input);

/** Runs ffmpeg with a sound as its first input. */
export function ffmpegOn(sound, args) {
    const count = sound.length;
    const interleaved = new Float32Array(sound[0].length * count);
    sound.forEach((samples, channel) => {
        for (let i = 0; i < samples.length; i++) {
            interleaved[i * count + channel] = samples[i];
        }
    });
    const format = ['-f', 'f32le', '-ar', `${RATE}`, '-ac', `${count}`];
    return ffmpeg([...format, '-i', '-', ...args], new Uint8Array(interleaved.buffer));
}

/** Decodes any file that ffmpeg reads into a sound of `channels` channels. */
export async function decode(file, channels = 2) {
    const { stdout } = await ffmpeg(['-i', `file:${file}`, '-ar', `${RATE}`, '-ac', `${channels}`, '-f', 'f32le', '-']);
    const interleaved = new Float32Array(new Uint8Array(stdout).buffer);
    return Array.from({ length: channels }, (_, channel) =>
        new Float32Array(interleaved.length / channels).map((__, i) => interleaved[i * channels + channel])
    );
}

/** EBU R 128 figures of a sound: `{ lufs, rangeLu, truePeakDb }`. Silence reads as -70 LUFS. */
export async function measureLoudness(sound) {
    const { stderr } = await ffmpegOn(sound, ['-af', 'ebur128=peak=true:framelog=verbose', '-f', 'null', '-']);
    const summary = stderr.slice(stderr.lastIndexOf('Summary:'));
    const read = (label) => Number(summary.match(`${label}:\\s+(\\S+)`)[1].replace('inf', 'Infinity'));
    return { lufs: read('I'), rangeLu: read('LRA'), truePeakDb: read('Peak') };
}

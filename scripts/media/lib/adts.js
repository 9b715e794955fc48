const HEADER_BYTES = 7;
const SYNC_WORD = 0xfff;

const readBits = (data, byte, skip, count) =>
    Math.floor(data.readUInt32BE(byte) / 2 ** (32 - skip - count)) % 2 ** count;

/** Splits an ADTS stream into its frames. Each begins with a sync word and gives its own length. */
export function splitFrames(data) {
    const frames = [];
    for (let at = 0; at < data.length; at += frames.at(-1).length) {
        const hasHeader = at + HEADER_BYTES <= data.length && readBits(data, at, 0, 12) === SYNC_WORD;
        const length = hasHeader ? readBits(data, at + 3, 6, 13) : 0;
        if (length < HEADER_BYTES || at + length > data.length) {
            throw new Error(`There is no whole ADTS frame at byte ${at}.`);
        }
        frames.push(data.subarray(at, at + length));
    }
    return frames;
}

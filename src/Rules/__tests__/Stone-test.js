import fc from 'fast-check';

import { createStoneReader, decodePacket, encodeCursor } from 'Rules/Stone';

test('numbers are little-endian', () => {
    expect([...encodeCursor(0x6b3f0201)]).toEqual([0x01, 0x02, 0x3f, 0x6b]);
    expect(decodePacket(Uint8Array.of(0x01, 0x02, 0x3f, 0x6b, 0x01, 0x2c, 0x01))).toEqual({
        ts: 0x6b3f0201,
        kind: 1,
        seconds: 300
    });
});

test('random bytes are refused as garbled, or move the cursor only forward and never into the future', () => {
    const [since, now] = [1e9, 18e8];
    const packets = fc.array(
        fc.oneof({ weight: 8, arbitrary: fc.uint8Array({ minLength: 7, maxLength: 7 }) }, fc.uint8Array())
    );
    const property = fc.property(packets, (stream) => {
        const read = createStoneReader(since, now);
        const cursors = [since];
        let reason = 'garbled';
        try {
            stream.some((bytes) => {
                const { cursor, done } = read(bytes);
                cursors.push(cursor);
                return done;
            });
        } catch (error) {
            ({ reason } = error);
        }
        expect(reason).toBe('garbled');
        expect([...cursors, now].sort((a, b) => a - b)).toEqual([...cursors, now]);
    });
    fc.assert(property, { seed: 449, numRuns: 2000 });
});

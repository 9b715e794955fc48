// The provisional protocol of docs/stone.md.
import { Failure } from 'Utils/Failure';

export const STONE_SERVICE = '7c3e0001-5b1d-4c8a-9f49-68656164c1a9';
export const CURSOR_CHARACTERISTIC = '7c3e0002-5b1d-4c8a-9f49-68656164c1a9';
export const RECORDS_CHARACTERISTIC = '7c3e0003-5b1d-4c8a-9f49-68656164c1a9';

const PACKET_BYTES = 7;
const PRACTICE_KIND = 1;

export function encodeCursor(ts) {
    const bytes = new Uint8Array(4);
    new DataView(bytes.buffer).setUint32(0, ts, true);
    return bytes;
}

/** @returns {{ ts: number, kind: number, seconds: number } | null} A record, or null for the end marker. */
export function decodePacket(bytes) {
    if (bytes.length !== PACKET_BYTES) {
        throw new Failure('garbled');
    }
    if (bytes.every((byte) => byte === 0xff)) {
        return null;
    }
    const view = new DataView(bytes.buffer, bytes.byteOffset);
    return { ts: view.getUint32(0, true), kind: view.getUint8(4), seconds: view.getUint16(5, true) };
}

/**
 * Reads one sync, packet by packet. Each step says which practice to save, if any, and the latest second whose
 * records are all in. A practice's id comes from its bytes alone, so it is the same on every sync and phone.
 * @returns {(bytes: Uint8Array) => { cursor: number, practice?: object, done?: boolean }}
 */
export function createStoneReader(lastRecordTs, nowSec) {
    let cursor = lastRecordTs;
    let second = lastRecordTs;
    let placeInSecond = 0;

    return (bytes) => {
        const record = decodePacket(bytes);
        if (!record) {
            return { cursor: second, done: true };
        }
        const { ts, kind, seconds } = record;
        if (ts <= lastRecordTs || ts > nowSec) {
            return { cursor };
        }
        if (ts < second) {
            throw new Failure('garbled');
        }
        if (ts > second) {
            [cursor, second, placeInSecond] = [second, ts, 0];
        }
        placeInSecond += 1;
        const id = `stone-${ts}-${placeInSecond}`;
        const practice = { id, type: 'stone', startedAt: ts * 1000, durationSec: seconds };
        return kind === PRACTICE_KIND ? { cursor, practice } : { cursor };
    };
}

import { fromByteArray, toByteArray } from 'base64-js';

import { CURSOR_CHARACTERISTIC, RECORDS_CHARACTERISTIC, STONE_SERVICE } from 'Rules/Stone';

const DEVICE = { id: 'D4:3A:2C:10:04:49', name: 'Stone 0449' };
const END_MARKER = new Uint8Array(7).fill(0xff);
const PACKET_MS = 30;

function encodeRecord({ ts, kind, seconds }) {
    const view = new DataView(new ArrayBuffer(7));
    view.setUint32(0, ts, true);
    view.setUint8(4, kind);
    view.setUint16(5, seconds, true);
    return new Uint8Array(view.buffer);
}

const named = (names, prefix = '') => Object.fromEntries(names.map((name) => [name, prefix + name]));

/** ble-plx, with one stone in reach. `tamper(packets)` changes the next sync; a null packet drops the link. */
export function createBle() {
    const stone = { radio: 'PoweredOn', inReach: true, records: [], tamper: null, connected: false, managers: 0 };
    let monitor = null;
    let scan;

    function notify(packets) {
        setTimeout(() => {
            const [packet, ...rest] = packets;
            if (packet) {
                monitor?.(null, { value: fromByteArray(packet) });
                return stone.connected && notify(rest);
            }
            if (packet === null) {
                stone.connected = false;
                monitor?.(new Error('The device was disconnected'), null);
            }
        }, PACKET_MS);
    }

    function reach(service, characteristic, expected) {
        if (!stone.connected || service !== STONE_SERVICE || characteristic !== expected) {
            throw new Error('No such characteristic');
        }
    }

    class BleManager {
        constructor() {
            stone.managers += 1;
        }
        onStateChange(listener) {
            const timer = setTimeout(() => listener(stone.radio));
            return { remove: () => clearTimeout(timer) };
        }
        async startDeviceScan(services, options, listener) {
            scan = setInterval(() => stone.inReach && services.includes(STONE_SERVICE) && listener(null, DEVICE), 200);
        }
        async stopDeviceScan() {
            clearInterval(scan);
        }
        async connectToDevice(id) {
            if (!stone.inReach || stone.connected || id !== DEVICE.id) {
                throw new Error('The connection failed');
            }
            stone.connected = true;
        }
        async discoverAllServicesAndCharacteristicsForDevice() {}
        monitorCharacteristicForDevice(id, service, characteristic, listener) {
            reach(service, characteristic, RECORDS_CHARACTERISTIC);
            monitor = listener;
            return {
                remove() {
                    monitor = null;
                    listener(new Error('The operation was cancelled'), null);
                }
            };
        }
        async writeCharacteristicWithResponseForDevice(id, service, characteristic, value) {
            reach(service, characteristic, CURSOR_CHARACTERISTIC);
            const cursor = new DataView(toByteArray(value).buffer).getUint32(0, true);
            const due = stone.records.filter(({ ts }) => ts > cursor).sort((a, b) => a.ts - b.ts);
            const packets = [...due.map(encodeRecord), END_MARKER];
            notify(stone.tamper?.(packets) ?? packets);
            stone.tamper = null;
        }
        async cancelDeviceConnection() {
            stone.connected = false;
        }
    }

    stone.libraries = {
        ble: { BleManager, State: named(['PoweredOn', 'PoweredOff', 'Unauthorized', 'Unsupported']) },
        PermissionsAndroid: {
            PERMISSIONS: named(['ACCESS_FINE_LOCATION', 'BLUETOOTH_CONNECT', 'BLUETOOTH_SCAN'], 'android.permission.'),
            RESULTS: { GRANTED: 'granted' },
            requestMultiple: async (asked) =>
                Object.fromEntries(asked.map((one) => [one, stone.radio === 'Unauthorized' ? 'denied' : 'granted']))
        }
    };
    return stone;
}

import { fromByteArray, toByteArray } from 'base64-js';

import { SECOND } from 'Constants/Time';
import { CURSOR_CHARACTERISTIC, RECORDS_CHARACTERISTIC, STONE_SERVICE } from 'Rules/Stone';
import { Failure } from 'Utils/Failure';

const SCAN_MS = 10 * SECOND;
const GATHER_MS = SECOND;
const CONNECT_MS = 10 * SECOND;
const STATE_MS = 30 * SECOND;

const ignore = () => {};

/** The radio. Calls reject with a Failure: 'off', 'denied', 'unsupported' or 'notFound'. */
export function createBluetooth({ BleManager, State }, { PermissionsAndroid, Platform }) {
    const obstacles = { [State.PoweredOff]: 'off', [State.Unauthorized]: 'denied', [State.Unsupported]: 'unsupported' };
    let manager = null;

    async function askAndroid() {
        const { ACCESS_FINE_LOCATION, BLUETOOTH_CONNECT, BLUETOOTH_SCAN } = PermissionsAndroid.PERMISSIONS;
        const needed = Platform.Version >= 31 ? [BLUETOOTH_SCAN, BLUETOOTH_CONNECT] : [ACCESS_FINE_LOCATION];
        const answers = await PermissionsAndroid.requestMultiple(needed);
        if (needed.some((permission) => answers[permission] !== PermissionsAndroid.RESULTS.GRANTED)) {
            throw new Failure('denied');
        }
    }

    return {
        /** Asks for permission and waits until the radio says whether it is on. Call it before the others. */
        async prepare() {
            if (Platform.OS === 'android') {
                await askAndroid();
            }
            // Making the manager is what shows the prompt on iOS.
            manager ??= new BleManager();
            let subscription;
            let timer;
            await new Promise((resolve, reject) => {
                timer = setTimeout(() => reject(new Failure('off')), STATE_MS);
                subscription = manager.onStateChange((state) => {
                    if (state === State.PoweredOn) {
                        resolve();
                    } else if (obstacles[state]) {
                        reject(new Failure(obstacles[state]));
                    }
                }, true);
            }).finally(() => {
                clearTimeout(timer);
                subscription.remove();
            });
        },

        /** The stones in reach, as `{ id, name }`. It ends a moment after the first one answers. */
        scan() {
            const found = new Map();
            let timer;
            return new Promise((resolve, reject) => {
                const fail = (error) => reject(new Failure('notFound', error));
                timer = setTimeout(fail, SCAN_MS);
                const onResult = (error, device) => {
                    if (error) {
                        return fail(error);
                    }
                    if (found.size === 0) {
                        clearTimeout(timer);
                        timer = setTimeout(() => resolve([...found.values()]), GATHER_MS);
                    }
                    found.set(device.id, { id: device.id, name: device.name ?? device.localName ?? device.id });
                };
                manager.startDeviceScan([STONE_SERVICE], null, onResult).catch(fail);
            }).finally(() => {
                clearTimeout(timer);
                manager.stopDeviceScan().catch(ignore);
            });
        },

        /** Connects, listens and writes the cursor. Resolves with how to hang up. */
        async request(id, cursor, { onPacket, onLost }) {
            let subscription;
            const hangUp = async () => {
                subscription?.remove();
                await manager.cancelDeviceConnection(id).catch(ignore);
            };
            try {
                await manager.connectToDevice(id, { timeout: CONNECT_MS });
                await manager.discoverAllServicesAndCharacteristicsForDevice(id);
                subscription = manager.monitorCharacteristicForDevice(
                    id,
                    STONE_SERVICE,
                    RECORDS_CHARACTERISTIC,
                    (error, characteristic) => (error ? onLost() : onPacket(toByteArray(characteristic.value ?? '')))
                );
                await manager.writeCharacteristicWithResponseForDevice(
                    id,
                    STONE_SERVICE,
                    CURSOR_CHARACTERISTIC,
                    fromByteArray(cursor)
                );
                return hangUp;
            } catch (error) {
                await hangUp();
                throw new Failure('notFound', error);
            }
        }
    };
}

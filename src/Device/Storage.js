/** Small JSON values by key. */
export function createStorage(AsyncStorage) {
    return {
        read: async (key) => JSON.parse(await AsyncStorage.getItem(key)),
        write: (key, value) => AsyncStorage.setItem(key, JSON.stringify(value)),
        merge: (key, changes) => AsyncStorage.mergeItem(key, JSON.stringify(changes)),
        // clear() rejects on iOS when nothing was ever stored.
        erase: async () => Promise.all((await AsyncStorage.getAllKeys()).map((key) => AsyncStorage.removeItem(key)))
    };
}

export function createNetwork(NetInfo) {
    // Left alone, the library asks a third party every minute whether the internet is there.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    return {
        /** An unknown state counts as online: a request will find out. */
        subscribe: (listener) => NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false))
    };
}

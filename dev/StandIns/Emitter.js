/** Named events, with React Native's kind of subscription. */
export function createEmitter() {
    const subscriptions = new Set();
    return {
        on(event, listener) {
            const subscription = { event, listener, remove: () => subscriptions.delete(subscription) };
            subscriptions.add(subscription);
            return subscription;
        },
        emit: (event, ...args) => [...subscriptions].forEach((one) => one.event === event && one.listener(...args)),
        count: () => subscriptions.size
    };
}

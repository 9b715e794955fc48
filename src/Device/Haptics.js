const FEEDBACK = { in: 'impactHeavy', hold: 'impactLight', out: 'notificationSuccess' };

export function createHaptics(haptics) {
    return {
        /** One firm beat to breathe in, a light one to hold, a double one to breathe out. */
        breath: (phase) => haptics.trigger(FEEDBACK[phase], { enableVibrateFallback: true })
    };
}

export function createNotifee(now) {
    const controls = { allowed: true, triggers: new Map() };
    const { triggers } = controls;
    controls.library = {
        AlarmType: { SET_AND_ALLOW_WHILE_IDLE: 1 },
        AuthorizationStatus: { DENIED: 0, AUTHORIZED: 1 },
        TriggerType: { TIMESTAMP: 0 },
        default: {
            onBackgroundEvent() {},
            requestPermission: async () => ({ authorizationStatus: Number(controls.allowed) }),
            createChannel: async ({ id }) => id,
            getTriggerNotificationIds: async () => [...triggers.keys()],
            cancelTriggerNotification: async (id) => triggers.delete(id),
            cancelAllNotifications: async () => triggers.clear(),
            async createTriggerNotification(notification, trigger) {
                if (trigger.timestamp <= now()) {
                    throw new Error('The trigger is not in the future.');
                }
                triggers.set(notification.id, { notification, trigger });
            }
        }
    };
    return controls;
}

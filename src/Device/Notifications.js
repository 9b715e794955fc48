const CHANNEL = 'reminders';

export function createNotifications({ default: notifee, AlarmType, AuthorizationStatus, TriggerType }) {
    // A tap only opens the app, but the library wants a handler for events that arrive with no screen.
    notifee.onBackgroundEvent(async () => {});

    return {
        async requestPermission() {
            const { authorizationStatus } = await notifee.requestPermission();
            return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
        },

        /** Makes these the only reminders to come. Scheduling an id again replaces it. */
        async schedule(reminders, { channelName, title, body }) {
            const pending = await notifee.getTriggerNotificationIds();
            const stale = pending.filter((id) => !reminders.some(({ day }) => day === id));
            await Promise.all(stale.map((id) => notifee.cancelTriggerNotification(id)));
            if (reminders.length === 0) {
                return;
            }
            await notifee.createChannel({ id: CHANNEL, name: channelName, sound: 'default' });
            const android = { channelId: CHANNEL, smallIcon: 'ic_notification', pressAction: { id: 'default' } };
            const alarmManager = { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE };
            await Promise.all(
                reminders.map(async ({ day, at }) =>
                    notifee.createTriggerNotification(
                        { id: day, title, body, android, ios: { sound: 'default' } },
                        { type: TriggerType.TIMESTAMP, timestamp: at, alarmManager }
                    )
                )
            );
        },

        erase: () => notifee.cancelAllNotifications()
    };
}

const IOS_LIMIT = 64;

/** What the phone's notification system holds, and how its user answers the prompt. */
export const notificationCenter = {};

export function resetNotificationCenter() {
    const fresh = { status: "undetermined", answer: "granted", prompts: 0 };
    Object.assign(notificationCenter, fresh, { pending: new Map(), channels: new Set() });
}
resetNotificationCenter();

/** The native half of expo-notifications' scheduler. */
export const scheduler = {
    async scheduleNotificationAsync(identifier, content, trigger) {
        const { pending } = notificationCenter;
        if (pending.size >= IOS_LIMIT) throw new Error("iOS would drop a notification here.");
        pending.set(identifier, { identifier, content, trigger });
        return identifier;
    },
    cancelScheduledNotificationAsync: async (id) => void notificationCenter.pending.delete(id),
    getAllScheduledNotificationsAsync: async () => [...notificationCenter.pending.values()],
};

export const permissions = {
    getPermissionsAsync: async () => ({ status: notificationCenter.status }),
    requestPermissionsAsync() {
        if (notificationCenter.status === "undetermined") {
            notificationCenter.prompts += 1;
            notificationCenter.status = notificationCenter.answer;
        }
        return permissions.getPermissionsAsync();
    },
};

export const channelManager = {
    setNotificationChannelAsync: async (id) => void notificationCenter.channels.add(id),
};

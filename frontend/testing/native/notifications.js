import { DeviceEventEmitter, Platform } from "react-native";

const IOS_LIMIT = 64;

/** What the phone's notification system holds, and how its user answers the prompt. */
export const notificationCenter = {};

export function resetNotificationCenter() {
    const fresh = { status: "undetermined", answer: "granted", prompts: 0, lastTap: null };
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
    async getPermissionsAsync() {
        const { status } = notificationCenter;
        const canAskAgain = status !== "denied";
        // Android 13 and later has no other word for "not asked yet".
        const unasked = Platform.OS === "android" && status === "undetermined";
        return { status: unasked ? "denied" : status, granted: status === "granted", canAskAgain };
    },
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

export const emitter = {
    addListener() {},
    removeListeners() {},
    getLastNotificationResponse: () => notificationCenter.lastTap,
    clearLastNotificationResponse: () => void (notificationCenter.lastTap = null),
};

/** Taps a pending notification, whether or not the app is running. */
export function tapNotification(identifier) {
    const request = notificationCenter.pending.get(identifier);
    notificationCenter.lastTap = { notification: { request } };
    DeviceEventEmitter.emit("onDidReceiveNotificationResponse", notificationCenter.lastTap);
}

import {
    AndroidImportance,
    cancelScheduledNotificationAsync,
    getAllScheduledNotificationsAsync,
    getPermissionsAsync,
    IosAuthorizationStatus,
    requestPermissionsAsync,
    SchedulableTriggerInputTypes,
    scheduleNotificationAsync,
    setNotificationChannelAsync,
    setNotificationHandler,
} from "expo-notifications";
import { Platform } from "react-native";

const CHANNEL = "reminders";
const QUIETLY_ALLOWED = [IosAuthorizationStatus.PROVISIONAL, IosAuthorizationStatus.EPHEMERAL];

// Without a handler, nothing shows while the app is open.
setNotificationHandler({
    handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
    }),
});

async function createChannel() {
    if (Platform.OS !== "android") return;
    await setNotificationChannelAsync(CHANNEL, {
        name: "To-do reminders",
        importance: AndroidImportance.HIGH,
    });
}

const statusOf = ({ status, ios }) => (QUIETLY_ALLOWED.includes(ios?.status) ? "granted" : status);

/** The Notifier: alerts that the device raises by itself, with no network. `at` is an ISO instant. */
export const notifier = {
    async schedule(id, title, at) {
        await createChannel();
        await scheduleNotificationAsync({
            identifier: id,
            // iOS reports a trigger back only as an interval, so the time travels as data.
            content: { title, body: "To-do reminder", sound: true, data: { at } },
            trigger: {
                type: SchedulableTriggerInputTypes.DATE,
                date: Date.parse(at),
                channelId: CHANNEL,
            },
        });
    },

    cancel: (id) => cancelScheduledNotificationAsync(id),

    /** "granted", "denied" or "undetermined". With `ask`, the system may prompt the user first. */
    async permission({ ask } = {}) {
        const status = statusOf(await getPermissionsAsync());
        if (!ask || status === "granted") return status;
        // Android shows no prompt until the app has a channel.
        await createChannel();
        return statusOf(await requestPermissionsAsync());
    },

    /** The { id, title, at } of each reminder that has yet to alert. */
    scheduled: async () =>
        (await getAllScheduledNotificationsAsync()).map(({ identifier, content }) => ({
            id: identifier,
            title: content.title,
            at: content.data?.at,
        })),
};

import { isRunningInExpoGo } from "expo";
import Constants from "expo-constants";
import { ActivityAction, startActivityAsync } from "expo-intent-launcher";
import {
    addNotificationResponseReceivedListener,
    AndroidImportance,
    cancelScheduledNotificationAsync,
    clearLastNotificationResponse,
    getAllScheduledNotificationsAsync,
    getLastNotificationResponse,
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
const ANDROID_14 = 34;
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

// Expo Go refuses channels, and has Android permissions of its own.
const isAndroidBuild = () => Platform.OS === "android" && !isRunningInExpoGo();

async function createChannel() {
    if (!isAndroidBuild()) return;
    await setNotificationChannelAsync(CHANNEL, {
        name: "To-do reminders",
        importance: AndroidImportance.HIGH,
    });
}

function statusOf({ status, granted, canAskAgain, ios }) {
    if (QUIETLY_ALLOWED.includes(ios?.status)) return "granted";
    // Before its first prompt, Android 13 and later says "denied".
    return status === "denied" && canAskAgain && !granted ? "undetermined" : status;
}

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
                channelId: isAndroidBuild() ? CHANNEL : undefined,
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

    /** Android 14 and later alerts up to an hour late without leave, which the app cannot check. */
    mayRunLate: () => isAndroidBuild() && Platform.Version >= ANDROID_14,

    /** Opens the system's page for that leave, and resolves once the user is back. */
    askForExactTimes: () =>
        startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, {
            data: `package:${Constants.expoConfig.android.package}`,
        }),

    /** Calls `open` with the id of each tapped reminder, also one that started the app. */
    onTap(open) {
        function take({ notification }) {
            clearLastNotificationResponse();
            open(notification.request.identifier);
        }
        const launchedBy = getLastNotificationResponse();
        if (launchedBy) take(launchedBy);
        const subscription = addNotificationResponseReceivedListener(take);
        return () => subscription.remove();
    },

    /** The { id, title, at } of each reminder that has yet to alert. */
    scheduled: async () =>
        (await getAllScheduledNotificationsAsync()).map(({ identifier, content }) => ({
            id: identifier,
            title: content.title,
            at: content.data?.at,
        })),
};

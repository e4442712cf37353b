import { act, screen, waitFor } from "@testing-library/react-native";
import dayjs from "dayjs";
import { isRunningInExpoGo } from "expo";
import IntentLauncher from "expo-intent-launcher/build/ExpoIntentLauncher";
import { Linking, Platform } from "react-native";
import {
    notificationCenter,
    resetNotificationCenter,
    tapNotification,
} from "../../../../testing/native/notifications.js";
import { newAccount, renderApp, restartApp, setAppState } from "../../../../testing/renderApp.js";
import { press, type } from "../../../../testing/user.js";
import { signOut, useAuth } from "../../../context/useAuth.js";

jest.mock("expo/src/environment/ExpoGo", () => ({ isRunningInExpoGo: jest.fn() }));
jest.mock("expo-intent-launcher/build/ExpoIntentLauncher", () => ({ startActivity: jest.fn() }));
jest.mock("expo-constants", () => ({
    __esModule: true,
    ...jest.requireActual("expo-constants"),
    default: { expoConfig: { scheme: "videoscriptplanner", android: { package: "app.planner" } } },
}));

const pending = () => [...notificationCenter.pending.values()];
const expectPending = (...titles) =>
    waitFor(() =>
        expect(
            pending()
                .map(({ content }) => content.title)
                .sort(),
        ).toEqual(titles),
    );
const sync = () => useAuth.getState().session.sync();

async function addTodo(title, remindAt) {
    await press("New to-do");
    await type("Title", title);
    await press("Reminder, Not set");
    await type("Date", remindAt.format("YYYY-MM-DD"));
    await press("Done");
    await type("Hours and minutes", remindAt.format("HH:mm"));
    await press("Done");
}

beforeEach(() => {
    resetNotificationCenter();
    isRunningInExpoGo.mockReturnValue(false);
});

/** Opens To-dos with one whose reminder is scheduled, an hour before it is due. */
async function withReminder() {
    notificationCenter.status = "granted";
    const account = await newAccount();
    const due = dayjs().add(5, "day").hour(9).startOf("hour");
    const id = await account.add("todos", {
        title: "Charge",
        dueAt: due.toISOString(),
        remindAt: due.subtract(1, "hour").toISOString(),
    });
    await renderApp({ account, url: "/todos" });
    await expectPending("Charge");
    return { id, due };
}

test("a reminder asks for permission and is scheduled, and completing its to-do cancels it", async () => {
    await renderApp({ account: await newAccount(), url: "/todos" });
    await screen.findByText("No to-dos yet. Tap + to add one.");
    expect(notificationCenter.prompts).toBe(0);

    const remindAt = dayjs().add(3, "minute").startOf("minute");
    await addTodo("Charge the lights", remindAt);
    await expectPending("Charge the lights");
    expect(notificationCenter.prompts).toBe(1);
    const { trigger } = pending()[0];
    expect(trigger).toMatchObject({ type: "date", timestamp: remindAt.valueOf() });
    expect(notificationCenter.channels.has(trigger.channelId)).toBe(Platform.OS === "android");

    await press("Back");
    await press(/^Charge the lights/, "checkbox");
    await expectPending();
});

test("with permission denied the reminder is saved, and alerts once Settings allow it", async () => {
    notificationCenter.answer = "denied";
    const account = await newAccount();
    await renderApp({ account, url: "/todos" });
    await addTodo("Book the studio", dayjs().add(1, "day"));

    await screen.findByText(/Reminders are saved, but won't alert: this app may not notify you/);
    await press("Open Settings");
    expect(Linking.openSettings).toHaveBeenCalled();
    await waitFor(async () => expect((await account.records("todos"))[0].remindAt).toBeTruthy());
    expect(pending()).toEqual([]);

    await setAppState("background");
    notificationCenter.status = "granted";
    await setAppState("active");
    await expectPending("Book the studio");
    await waitFor(() => expect(screen.queryByText(/won't alert/)).toBeNull());
});

test("three at one time stay three through renames, syncs and a restart, until signing out", async () => {
    const account = await newAccount();
    const remindAt = dayjs().add(2, "day").hour(9).startOf("hour").toISOString();
    const todos = ["A", "B", "C"].map((title) => ({ title, remindAt }));
    const [, second] = await account.addMany("todos", todos);
    await renderApp({ account, url: "/todos" });
    await screen.findByText(/won't alert on this device until you allow/);
    expect(notificationCenter.prompts).toBe(0);
    await press("Allow notifications");

    await press("Edit A");
    for (const title of ["A1", "A2"]) {
        await type("Title", title);
        await expectPending(title, "B", "C");
        await sync();
    }
    const before = pending();
    await restartApp({ url: "/todos" });
    await useAuth.getState().session.features.reminders.reconcile();
    expect(pending().filter((request) => before.includes(request))).toHaveLength(3);

    await account.update("todos", second, { done: true });
    await sync();
    await expectPending("A2", "C");

    await signOut();
    expect(pending()).toEqual([]);
});

test("a tapped reminder opens its to-do, also when it starts the app, and only once", async () => {
    const { id } = await withReminder();
    await act(async () => tapNotification(id));
    await screen.findByDisplayValue("Charge");

    screen.unmount();
    tapNotification(id);
    await restartApp();
    await screen.findByDisplayValue("Charge");
    expect(notificationCenter.lastTap).toBeNull();
    await press("Back");
    await screen.findByText("No ideas yet. Tap + to capture one.");
});

test("the reminder follows the due date, and says when it cannot", async () => {
    const { due } = await withReminder();
    async function setDueDay(day) {
        await press(/^Due date/);
        await type("Date", day.format("YYYY-MM-DD"));
        await press("Done");
        await screen.findByLabelText("Hours and minutes");
        await press("Done");
    }
    await press("Edit Charge");
    await setDueDay(due.add(2, "day"));
    const moved = due.add(2, "day").subtract(1, "hour").valueOf();
    await waitFor(() => expect(pending()[0].trigger.timestamp).toBe(moved));

    await setDueDay(dayjs().subtract(1, "day"));
    await screen.findByText("The reminder would have passed, so it was removed.");
    await expectPending();
});

if (Platform.OS === "android") {
    test("in Expo Go a reminder has no channel", async () => {
        isRunningInExpoGo.mockReturnValue(true);
        await withReminder();
        expect(notificationCenter.channels.size).toBe(0);
        expect(pending()[0].trigger.channelId).toBeUndefined();
    });

    test("Android 14 leads to exact alarms, and reminders are set again on return", async () => {
        const version = jest.spyOn(Platform, "Version", "get").mockReturnValue(34);
        await withReminder();
        const [before] = pending();
        await press("Allow exact times");
        await waitFor(() => expect(pending()[0]).not.toBe(before));
        expect(IntentLauncher.startActivity).toHaveBeenCalledWith(
            "android.settings.REQUEST_SCHEDULE_EXACT_ALARM",
            { data: "package:app.planner" },
        );
        await waitFor(() => expect(screen.queryByText(/up to an hour late/)).not.toBeOnTheScreen());
        version.mockRestore();
    });
}

import { screen, waitFor } from "@testing-library/react-native";
import dayjs from "dayjs";
import { Linking, Platform } from "react-native";
import {
    notificationCenter,
    resetNotificationCenter,
} from "../../../../testing/native/notifications.js";
import { newAccount, renderApp, restartApp, setAppState } from "../../../../testing/renderApp.js";
import { press, type } from "../../../../testing/user.js";
import { signOut, useAuth } from "../../../context/useAuth.js";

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

beforeEach(resetNotificationCenter);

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

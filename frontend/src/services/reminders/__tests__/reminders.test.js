import { hash, randomUUID } from "node:crypto";
import { reportAppState } from "../../../../testing/native/appState.js";
import { createRecordingNotifier } from "../../../../testing/recordingNotifier.js";
import { deviceDatabase } from "../../database/deviceDatabase.js";
import { openWorkspace } from "../../database/workspace.js";
import { startReminders } from "../reminders.js";

const MINUTE = 60_000;
const NINE = Date.parse("2030-03-10T09:00:00Z");
const afterNine = (minutes) => new Date(NINE + minutes * MINUTE).toISOString();

let now, workspace, notifier, reminders;

const settled = () => reminders.reconcile().then(notifier.takeCalls);
const titles = async () => (await notifier.scheduled()).map(({ title }) => title);
const add = (title, minutes) => workspace.create("todos", { title, remindAt: afterNine(minutes) });

beforeEach(async () => {
    now = NINE - 60 * MINUTE;
    workspace = await openWorkspace({
        database: await deviceDatabase(),
        userId: randomUUID(),
        now: () => now,
        newId: randomUUID,
        sha256: (text) => hash("sha256", text),
    });
    notifier = createRecordingNotifier();
    reminders = startReminders({ workspace, notifier });
});

afterEach(() => reminders.stop());

test("only the calls that are needed are made, also after a restart", async () => {
    const id = await add("Charge", 0);
    await add("Pack", 0);
    await add("Passed", -120);
    expect(await settled()).toEqual([
        ["schedule", "Charge"],
        ["schedule", "Pack"],
    ]);

    await workspace.update("todos", id, { dueAt: afterNine(30) });
    await reminders.stop();
    reminders = startReminders({ workspace, notifier });
    expect(await settled()).toEqual([]);

    await workspace.update("todos", id, { title: "Charge both" });
    expect(await settled()).toEqual([
        ["cancel", "Charge"],
        ["schedule", "Charge both"],
    ]);
    await workspace.remove("todos", id);
    expect(await settled()).toEqual([["cancel", "Charge both"]]);
    await workspace.update("todos", id, {});
    expect(await settled()).toEqual([["schedule", "Charge both"]]);
});

test("the nearest stay within iOS's 64, and the next ones follow on coming to the foreground", async () => {
    for (let minutes = 99; minutes >= 0; minutes--) await add(`At ${minutes}`, minutes);
    await settled();
    const range = (from) => Array.from({ length: 60 }, (_, index) => `At ${from + index}`).sort();
    expect((await titles()).sort()).toEqual(range(0));

    now = NINE + 9.5 * MINUTE;
    for (const { id, at } of await notifier.scheduled()) {
        if (Date.parse(at) < now) await notifier.cancel(id);
    }
    reportAppState("active");
    await new Promise((resolve) => reminders.state.subscribe(resolve));
    await reminders.stop();
    expect((await titles()).sort()).toEqual(range(10));
});

test("a reminder that the system is late with keeps its turn, until the to-do is completed", async () => {
    const id = await add("Charge", 0);
    await settled();
    now = NINE + 20 * MINUTE;
    expect(await settled()).toEqual([]);
    await workspace.update("todos", id, { done: true });
    expect(await settled()).toEqual([["cancel", "Charge"]]);
});

test("a reminder that the system refuses is reported, spares the others and is tried again", async () => {
    await reminders.stop();
    await add("Charge", 0);
    await add("Pack", 1);
    jest.spyOn(notifier, "schedule").mockRejectedValueOnce(new Error("No room"));
    reminders = startReminders({ workspace, notifier });
    await reminders.reconcile();
    expect(reminders.state.getState().error.message).toBe("No room");
    expect(await titles()).toEqual(["Pack"]);

    await reminders.reconcile();
    expect(reminders.state.getState().error).toBeNull();
    expect(await titles()).toEqual(["Pack", "Charge"]);
});

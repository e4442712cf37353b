import {
    button,
    card,
    checkbox,
    dialog,
    expect,
    expectSaved,
    field,
    goBack,
    namesFromTop,
    openFromMore,
    signIn,
    syncNow,
    test,
} from "./support/index.js";
import { setInstant } from "./support/todos.js";

const DAY_MS = 24 * 3600_000;
const TODAY = new Date().toISOString().slice(0, 10);
const TEN = new Date(`${TODAY}T10:00:00Z`);

const alerts = (page) => page.evaluate(() => window.alerts);

/** Opens To-dos at ten o'clock, in a browser that lists its notifications and gives this answer. */
async function openTodos(page, account, answer = "granted") {
    await page.clock.install({ time: TEN });
    await page.addInitScript((permission) => {
        window.alerts = [];
        window.Notification = class {
            static permission = "default";
            static requestPermission = async () => (this.permission = permission);
            constructor(title) {
                window.alerts.push(title);
            }
        };
    }, answer);
    await signIn(page, account);
    await openFromMore(page, "To-dos");
}

async function addTodo(page, title, time) {
    await button(page, "New to-do").click();
    await field(page, "Title").fill(title);
    await setInstant(page, "Reminder", TODAY, time);
    await expectSaved(page);
}

test("a reminder alerts at its time, also offline, and not once its to-do is completed", async ({
    page,
    account,
    server,
}) => {
    await openTodos(page, account);
    expect(await page.evaluate(() => Notification.permission)).toBe("default");
    server.setOffline(true);
    for (const title of ["Charge the lights", "Pack the bag"]) {
        await addTodo(page, title, "10:05");
        await goBack(page);
    }
    await checkbox(page, /^Pack the bag/).click();
    await expect(button(page, "Completed (1)")).toBeVisible();

    await page.clock.pauseAt(new Date(`${TODAY}T10:04:59Z`));
    expect(await alerts(page)).toEqual([]);
    await page.clock.runFor(2000);
    await expect.poll(() => alerts(page)).toEqual(["Charge the lights"]);
    await page.clock.fastForward("10:00");
    expect(await alerts(page)).toEqual(["Charge the lights"]);
});

test("a reminder further off than a browser timer reaches waits for its day", async ({
    page,
    account,
}) => {
    const remindAt = new Date(TEN.getTime() + 40 * DAY_MS).toISOString();
    await account.add("todos", { title: "Renew the domain", remindAt });
    await openTodos(page, account);
    await button(page, "Allow notifications").click();
    await expect(page.getByText("won't alert")).toBeHidden();
    for (const days of [20, 19]) await page.clock.fastForward(days * DAY_MS);
    expect(await alerts(page)).toEqual([]);
    await page.clock.fastForward(DAY_MS);
    await expect.poll(() => alerts(page)).toEqual(["Renew the domain"]);
});

test("with notifications denied the reminder is saved, and a banner says that it won't alert", async ({
    page,
    account,
}) => {
    await openTodos(page, account, "denied");
    await addTodo(page, "Book the studio", "11:00");
    await goBack(page);
    await expect(page.getByText(/saved, but won't alert.*site settings/)).toBeVisible();
    await expect
        .poll(() => account.records("todos"))
        .toMatchObject([{ remindAt: `${TODAY}T11:00:00.000Z` }]);
});

test("a past reminder is refused when it is set, and never holds up another edit", async ({
    page,
    account,
}) => {
    const remindAt = `${TODAY}T08:00:00.000Z`;
    const id = await account.add("todos", { title: "Old", remindAt });
    await openTodos(page, account);
    await button(page, "Edit Old").click();
    await card(page, "Reminder time").click();
    await field(page, "Hours and minutes").fill("9:59");
    await button(dialog(page), "Done").click();
    await expect(page.getByText("That time has passed.")).toBeVisible();

    await field(page, "Title").fill("Renamed");
    await setInstant(page, "Due date", "2027-03-14", "2:30 pm");
    await expect
        .poll(() => account.record("todos", id))
        .toMatchObject({ title: "Renamed", dueAt: "2027-03-14T14:30:00.000Z", remindAt });
    expect(await alerts(page)).toEqual([]);
});

test("to-dos go by due time, completed ones fold away, and a delete can be undone", async ({
    page,
    account,
}) => {
    const [, later] = await account.addMany("todos", [
        { title: "Someday" },
        { title: "Later", dueAt: "2040-02-01T09:00:00.000Z" },
        { title: "Late", dueAt: "2020-01-01T09:00:00.000Z" },
    ]);
    await openTodos(page, account);
    await expect
        .poll(() => namesFromTop(page.getByRole("checkbox")))
        .toEqual(["Late", "Later", "Someday"]);
    await expect(checkbox(page, /^Late, Overdue/)).toBeVisible();

    await account.update("todos", later, { done: true });
    await syncNow(page);
    await expect(checkbox(page, /^Later/)).toBeHidden();
    await card(page, "Completed (1)").click();
    await expect(checkbox(page, /^Later/)).toBeChecked();
    await checkbox(page, /^Later/).click();
    await expect(card(page, "Completed")).toBeHidden();

    await button(page, "Edit Someday").click();
    await button(page, "Delete").click();
    await button(dialog(page), "Delete").click();
    await expect(checkbox(page, "Someday")).toBeHidden();
    await button(page, "Undo").click();
    await expect(checkbox(page, "Someday")).toBeVisible();
});

import {
    button,
    card,
    checkbox,
    dialog,
    expect,
    field,
    heading,
    mouseDrag,
    radio,
    signIn,
    syncNow,
    tab,
    test,
    touchDrag,
} from "./support/index.js";

const FIRST_OF_MARCH = new Date("2027-03-01T18:00:00Z");

const day = (page, date) => radio(page, new RegExp(`^\\w+ ${date} 2027`));
const planned = (page) => page.getByRole("group", { name: "Planned" });

async function openCalendar(page, account) {
    await page.clock.setSystemTime(FIRST_OF_MARCH);
    await signIn(page, account);
    await tab(page, "Calendar").click();
    await expect(heading(page, "March 2027")).toBeVisible();
}

test("month and week mark each kind on its day, and a day lists them", async ({
    page,
    account,
}) => {
    const [, dropped] = await account.addMany("ideas", [
        { title: "Desk tour", recordDate: "2027-03-10", publishDate: "2027-03-12" },
        { title: "Dropped", recordDate: "2027-03-10" },
    ]);
    await account.remove("ideas", dropped);
    await account.add("todos", { title: "Charge batteries", dueAt: "2027-03-10T09:00:00.000Z" });
    await openCalendar(page, account);

    await expect(day(page, "1 March")).toBeChecked();
    await expect(planned(page)).toContainText("Nothing planned.");
    await expect(day(page, "12 March")).toHaveAccessibleName(/2027, 1 to publish$/);
    await expect(day(page, "10 March")).toHaveAccessibleName(/2027, 1 to record, 1 to do$/);

    await radio(page, "Week").click();
    await button(page, "Next week").click();
    await expect(heading(page, "8 Mar – 14 Mar 2027")).toBeVisible();
    await expect(day(page, "12 March")).toContainText("Desk tour");
    await button(page, "Today").click();
    await button(page, "Previous week").click();
    await expect(heading(page, "22 Feb – 28 Feb 2027")).toBeVisible();

    await radio(page, "Month").click();
    await button(page, "Next month").click();
    await day(page, "10 March").click();
    await expect(card(page, "Charge batteries, Due 09:00")).toBeVisible();
    await card(page, "Desk tour").click();
    await expect(field(page, "Title")).toHaveValue("Desk tour");
});

test("a drag changes only the date that was dragged", async ({ page, account }) => {
    const dates = { recordDate: "2027-03-10", publishDate: "2027-03-12" };
    const id = await account.add("ideas", { title: "Desk tour", ...dates });
    const before = await account.record("ideas", id);
    const expectChanged = (changes) =>
        expect
            .poll(() => account.record("ideas", id))
            .toEqual({ ...before, ...changes, updatedAt: expect.any(String) });
    await openCalendar(page, account);
    const idea = card(page, "Desk tour");

    await day(page, "10 March").click();
    await touchDrag(page, idea, day(page, "2 March"), { cancel: true });
    await touchDrag(page, idea, day(page, "9 March"));
    await expectChanged({ recordDate: "2027-03-09" });
    await expect(planned(page)).toContainText("Nothing planned.");

    await radio(page, "Week").click();
    const inItsRow = (date) => day(page, date).getByText("Desk tour");
    await touchDrag(page, inItsRow("12 March"), day(page, "11 March"));
    await expectChanged({ recordDate: "2027-03-09", publishDate: "2027-03-11" });
    await mouseDrag(page, inItsRow("11 March"), day(page, "12 March"));
    await expect(day(page, "10 March")).toBeChecked();
    await inItsRow("12 March").click();
    await mouseDrag(page, idea, day(page, "14 March"));
    await expectChanged({ recordDate: "2027-03-09", publishDate: "2027-03-14" });

    await button(page, "Undo").click();
    await expect(idea).toBeVisible();
    await expectChanged({ recordDate: "2027-03-09" });
});

test("a wide month shows titles, what is late and done, and schedules an idea", async ({
    page,
    account,
}) => {
    const [ideaId] = await account.addMany("ideas", [
        { title: "Mic test", stage: "editing", recordDate: "2027-02-25" },
        { title: "Kettle", recordDate: "2027-02-26" },
    ]);
    const postId = await account.add("posts", {
        ideaId,
        platform: "Reels",
        publishDate: "2027-02-27",
    });
    await account.add("campaigns", { name: "Spring", color: "#FF0000", deadline: "2027-03-09" });
    await page.setViewportSize({ width: 1280, height: 800 });
    await openCalendar(page, account);
    await expect(day(page, "9 March")).toContainText("Spring");

    await day(page, "4 March").click();
    await button(page, "Schedule an idea").click();
    await radio(page, "Publish").click();
    await checkbox(page, /^Kettle/).click();
    await expect(day(page, "4 March")).toContainText("Kettle");

    await button(page, "Previous month").click();
    await expect(day(page, "25 February")).toHaveAccessibleName(/2027, 1 done$/);
    await expect(day(page, "26 February")).toHaveAccessibleName(/2027, 1 to record, late$/);
    await mouseDrag(
        page,
        day(page, "27 February").getByText("Reels: Mic test"),
        day(page, "18 February"),
    );
    await expect
        .poll(() => account.record("posts", postId))
        .toMatchObject({ publishDate: "2027-02-18" });
});

test("a day set offline in Auckland is the same day in Los Angeles", async ({
    newDevice,
    account,
    server,
}) => {
    const id = await account.add("ideas", { title: "Desk tour", recordDate: "2027-03-03" });
    const auckland = await newDevice(null, { timezoneId: "Pacific/Auckland" });
    await openCalendar(auckland, account);
    await day(auckland, "3 March").click();
    await expect(card(auckland, "Desk tour")).toBeVisible();

    server.setOffline(true);
    await button(auckland, "Move to another day: Desk tour, to record").click();
    await field(dialog(auckland), "Date").fill("10 March 2027");
    await button(auckland, "Done").click();
    await expect(day(auckland, "10 March")).toHaveAccessibleName(/1 to record/);
    await expect(auckland.getByText("1 pending change")).toBeVisible();
    server.setOffline(false);
    await syncNow(auckland);
    await expect
        .poll(() => account.record("ideas", id))
        .toMatchObject({ recordDate: "2027-03-10" });

    const losAngeles = await newDevice(null, { timezoneId: "America/Los_Angeles" });
    await openCalendar(losAngeles, account);
    await expect(day(losAngeles, "10 March")).toHaveAccessibleName(/1 to record/);
});

test("a busy day pages to its last entry", async ({ page, account }) => {
    const shoot = (_, index) => ({ title: `Short ${index}`, recordDate: "2027-03-01" });
    await account.addMany("ideas", Array.from({ length: 45 }, shoot));
    await account.add("todos", { title: "Back up", dueAt: "2027-03-01T20:00:00.000Z", done: true });
    await openCalendar(page, account);
    await expect(day(page, "1 March")).toHaveAccessibleName(/45 to record, 1 done$/);

    await planned(page).hover();
    await expect(async () => {
        await page.mouse.wheel(0, 2000);
        await expect(card(page, "Back up, Due 20:00, Done")).toBeInViewport({ timeout: 500 });
    }).toPass();
});

test.describe("in New York", () => {
    test.use({ timezoneId: "America/New_York" });

    test("a to-do keeps its local times across a clock change", async ({ page, account }) => {
        const [id] = await account.addMany("todos", [
            {
                title: "Charge batteries",
                dueAt: "2027-03-13T14:00:00.000Z",
                remindAt: "2027-03-13T01:00:00.000Z",
            },
            { title: "Late upload", dueAt: "2027-11-08T04:30:00.000Z" },
        ]);
        await openCalendar(page, account);
        const todo = card(page, "Charge batteries, Due 09:00");

        await day(page, "13 March").click();
        await touchDrag(page, todo, day(page, "14 March"));
        await expect
            .poll(() => account.record("todos", id))
            .toMatchObject({
                dueAt: "2027-03-14T13:00:00.000Z",
                remindAt: "2027-03-14T01:00:00.000Z",
            });
        await day(page, "14 March").click();
        await expect(todo).toBeVisible();

        for (let month = 3; month < 11; month++) await button(page, "Next month").click();
        await expect(radio(page, /November 2027/)).toHaveCount(30);
        await expect(day(page, "7 November")).toHaveAccessibleName(/^Sunday.*, 1 to do$/);
    });
});

import {
    button,
    card,
    dialog,
    expect,
    expectAccessible,
    expectAccessibleWith,
    radio,
    syncNow,
    tab,
    test,
} from "../support/index.js";

test("the calendar is accessible", async ({ app, account }) => {
    await tab(app, "Calendar").click();
    await expectAccessibleWith(app, app.getByText("Nothing planned."));

    const day = "2027-03-10";
    await account.add("ideas", { title: "Desk tour", recordDate: day, publishDate: day });
    await account.add("todos", { title: "Charge batteries", dueAt: `${day}T09:00:00.000Z` });
    await syncNow(app);
    await app.clock.setSystemTime(new Date(`${day}T12:00:00Z`));
    await button(app, "Today").click();
    await expectAccessibleWith(app, card(app, "Charge batteries"));

    await radio(app, "Week").click();
    await expect(radio(app, /10 March/)).toContainText("Desk tour");
    await expectAccessible(app);

    await button(app, "Move to another day: Desk tour, to record").click();
    await expect(dialog(app)).toContainText("Move to");
    await expectAccessible(app);
});

import {
    button,
    card,
    dialog,
    expect,
    expectAccessible,
    expectAccessibleWith,
    field,
    syncNow,
    tab,
    test,
} from "../support/index.js";

test("the board is accessible", async ({ app, account }) => {
    await tab(app, "Board").click();
    await expectAccessibleWith(app, button(app, "Capture an idea"));

    await account.addMany("ideas", [
        { title: "Desk tour", recordDate: "2020-01-01" },
        { title: "Mic test", stage: "scripting" },
    ]);
    await syncNow(app);
    await expectAccessibleWith(app, card(app, "Desk tour"));

    await button(app, "Show filters").click();
    await field(app, "Search").fill("desk");
    await expect(card(app, "Mic test")).toBeHidden();
    await expectAccessible(app);

    await button(app, "Move to another stage: Desk tour").click();
    await expect(dialog(app)).toContainText("Move to");
    await expectAccessible(app);
});

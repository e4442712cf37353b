import {
    button,
    card,
    checkbox,
    dialog,
    expect,
    expectAccessible,
    expectAccessibleWith,
    field,
    goBack,
    signIn,
    test,
    touchDrag,
} from "../support/index.js";
import { openManager, switchedOn } from "../support/labels.js";

test.beforeEach(async ({ page, account }) => {
    const ids = await account.addMany("statuses", [
        { name: "Sponsored", color: "#FFFFFF", sortOrder: 4 },
        { name: "Needs B-roll", color: "#000080", sortOrder: 5, hidden: true },
    ]);
    await account.add("ideas", { title: "Lamp", statusIds: switchedOn(...ids) });
    await signIn(page, account);
});

test("the statuses, their move menu and a new one", async ({ page }) => {
    await openManager(page, "Statuses");
    await expectAccessible(page);
    await button(page, "Move Recorded").click();
    await expectAccessible(page);
    await button(dialog(page), "Cancel").click();
    await button(page, "Add status").click();
    await button(page, "Add").click();
    await expectAccessible(page);
});

test("the status editor, with its messages and its question", async ({ page }) => {
    await openManager(page, "Statuses");
    await card(page, "Sponsored,").click();
    await expectAccessible(page);
    await field(page, "Hex code").fill("pink");
    await field(page, "Name").fill("");
    await expectAccessible(page);
    await goBack(page);
    await expectAccessible(page);
});

test("the categories, their editor, a delete and the empty list", async ({ page }) => {
    await openManager(page, "Categories");
    await expectAccessible(page);
    await card(page, "General,").click();
    await expectAccessible(page);
    await button(page, "Delete category").click();
    await expectAccessible(page);
    await button(dialog(page), "Delete").click();
    await expectAccessibleWith(page, page.getByText("No categories yet."));
});

test("a held card, the statuses of a selection and the category picker", async ({ page }) => {
    await touchDrag(page, card(page, "Lamp"), [], {
        beforeDrop: () => expect(dialog(page)).toBeVisible(),
    });
    await expect(checkbox(dialog(page), "Sponsored")).toBeChecked();
    await expectAccessible(page);
    await button(page, "Select several").click();
    await button(page, "Status").click();
    await expectAccessible(page);
    await button(page, "Set Favourite").click();
    await card(page, "Lamp").click();
    await card(page, "Category,").click();
    await expectAccessible(page);
});

import {
    button,
    card,
    checkbox,
    dialog,
    expect,
    expectSaved,
    field,
    goBack,
    GOLD,
    GREEN,
    GREY,
    radio,
    signIn,
    stripeColors,
    tab,
    test,
    touchDrag,
} from "./support/index.js";
import { addLabel, addStatuses, labelNames, openManager, switchedOn } from "./support/labels.js";

const BUILT_INS = ["Favourite", "In progress", "Recorded", "Ready for campaign"];

async function backToIdeas(page) {
    await goBack(page);
    await tab(page, "Ideas").click();
}

test("a new account has General and the four built-in statuses", async ({ app }) => {
    await expect(app.getByText("No ideas yet. Tap + to capture one.")).toBeVisible();
    await openManager(app, "Categories");
    await expect.poll(() => labelNames(app)).toEqual(["General"]);
    await radio(app, "Statuses").click();
    await expect.poll(() => labelNames(app)).toEqual(BUILT_INS);

    await button(app, "Recorded, Built-in, 0 ideas").click();
    await expect(app.getByText("A built-in status can be hidden, but not deleted.")).toBeVisible();
    await expect(button(app, "Delete status")).toBeHidden();
});

test("an idea in a new red category appears under its chip", async ({ app, account }) => {
    await openManager(app, "Categories");
    await button(app, "Add category").click();
    await expect(field(app, "Name")).toBeFocused();
    await field(app, "Name").fill("  Tutorials ");
    await radio(app, "Blue").click();
    await radio(app, "Red").click();
    await button(app, "Add").dblclick();
    await expect.poll(() => labelNames(app)).toEqual(["General", "Tutorials"]);
    await backToIdeas(app);

    await button(app, "New idea").click();
    await field(app, "Title").fill("Lighting tips");
    await card(app, "Category,").click();
    await radio(dialog(app), "Tutorials").click();
    await goBack(app);
    await radio(app, "General").click();
    await expect(app.getByText("No ideas match.")).toBeVisible();
    await radio(app, "Tutorials").click();
    await expect(card(app, "Lighting tips")).toBeVisible();
    await expect
        .poll(() => account.records("categories"))
        .toContainEqual(expect.objectContaining({ name: "Tutorials", color: "#EF4444" }));
});

test("a new name that breaks a rule is explained, and not dropped unasked", async ({ app }) => {
    await openManager(app, "Statuses");
    await addLabel(app, "status", "Été");
    await button(app, "Hide Recorded").click();
    await button(app, "Add status").click();
    await expect(radio(app, "Orange")).toBeChecked();
    for (const [name, message] of [
        ["  ", "Name is required."],
        ["x".repeat(31), "Name is too long: 31 characters, and the limit is 30."],
        [" ÉTÉ ", "You already have a status named “Été”."],
        ["recorded", "You already have a status named “Recorded”. It is hidden."],
    ]) {
        await field(app, "Name").fill(name);
        await button(app, "Add").click();
        await expect(field(app, "Name")).toHaveAccessibleDescription(message);
    }
    await field(app, "Name").fill("Sponsored");
    await field(app, "Hex code").fill("#12");
    await button(app, "Add").click();
    await expect(field(app, "Hex code")).toHaveAccessibleDescription(/3 or 6 hex digits/);

    await app.keyboard.press("Escape");
    await button(app, "Keep editing").click();
    await expect(field(app, "Name")).toHaveValue("Sponsored");
    await button(app, "Cancel").click();
    await button(app, "Discard").click();
    await expect.poll(() => labelNames(app)).toEqual([...BUILT_INS, "Été"]);
});

test("the editor previews and saves each change, to the last keystroke", async ({
    page,
    account,
}) => {
    const id = await account.statusId("favorite");
    await account.add("ideas", { title: "Cheap mic", statusIds: switchedOn(id) });
    await signIn(page, account);
    await openManager(page, "Statuses");
    await button(page, "Favourite, Built-in, 1 idea").click();
    const preview = page.getByRole("group", { name: "Preview" });
    await expect(preview).toContainText("Cheap mic");

    await field(page, "Hex code").fill(" f00 ");
    await expect.poll(() => stripeColors(preview)).toEqual(["rgb(255, 0, 0)"]);
    await field(page, "Hex code").fill("reddish");
    await expect(page.getByText("Not saved")).toBeVisible();
    await radio(page, "Pink").click();
    await radio(page, "Money").click();
    await expectSaved(page);
    await field(page, "Name").fill("");
    await field(page, "Name").pressSequentially(" Top pick ");
    await expect(preview).toContainText("Top pick");
    await field(page, "Name").pressSequentially("now");
    await goBack(page);
    await card(page, "Top pick now,").click();
    await field(page, "Name").fill("Best ");
    await page.reload();
    await expect(field(page, "Name")).toHaveValue("Best");
    await expect
        .poll(() => account.record("statuses", id))
        .toMatchObject({ name: "Best", color: "#EC4899", icon: "cash", builtInKey: "favorite" });
});

test("leaving a bad name asks or tells, and keeps the whole old one", async ({ app }) => {
    await openManager(app, "Statuses");
    await card(app, "Recorded,").click();
    await field(app, "Name").press("End");
    for (let left = "Recorded".length; left > 0; left--) await app.keyboard.press("Backspace");
    await expect(field(app, "Name")).toHaveAccessibleDescription("Name is required.");
    await field(app, "Name").pressSequentially("favourite");
    await expect(app.getByText("Not saved")).toBeVisible();

    await goBack(app);
    await expect(dialog(app)).toContainText("If you leave now, it stays “Recorded”.");
    await button(app, "Keep editing").click();
    await expect(field(app, "Name")).toHaveValue("favourite");
    await goBack(app);
    await button(app, "Leave").click();
    await expect.poll(() => labelNames(app)).toEqual(BUILT_INS);

    await card(app, "Recorded,").click();
    await field(app, "Name").fill(" ");
    await app.goBack();
    await expect(app.getByText("Name is required. It stays “Recorded”.")).toBeVisible();
});

test("a drag or the menu reorders the stripes, and writes only what moved", async ({
    page,
    account,
}) => {
    const ids = [await account.statusId("favorite"), await account.statusId("recorded")];
    await account.add("ideas", { title: "Lamp", statusIds: switchedOn(...ids) });
    const lastId = await account.statusId("campaign_ready");
    const last = await account.record("statuses", lastId);
    await signIn(page, account);
    await openManager(page, "Statuses");

    await touchDrag(page, button(page, "Move Recorded"), button(page, "Move Favourite"));
    await expect
        .poll(() => labelNames(page))
        .toEqual(["Recorded", "Favourite", "In progress", "Ready for campaign"]);
    await button(page, "Move In progress").click();
    await button(page, "Move to top").click();
    const order = ["In progress", "Recorded", "Favourite", "Ready for campaign"];
    await expect.poll(() => labelNames(page)).toEqual(order);
    await backToIdeas(page);
    await expect.poll(() => stripeColors(card(page, "Lamp"))).toEqual([GREEN, GOLD]);

    const onServer = async () =>
        (await account.records("statuses"))
            .sort((a, b) => a.sortOrder - b.sortOrder)
            .map(({ name }) => name);
    await expect.poll(onServer).toEqual(order);
    expect(await account.record("statuses", lastId)).toEqual(last);
});

test("with 50 statuses, a new one goes last and comes into view", async ({ page, account }) => {
    await addStatuses(account, 46);
    await signIn(page, account);
    await openManager(page, "Statuses");
    const name = "W".repeat(30);
    await addLabel(page, "status", name);
    await expect(button(page, `Hide ${name}`)).toBeInViewport({ ratio: 1 });
    expect((await labelNames(page)).slice(-2)).toEqual(["Step 46", name]);
});

test("an idea with no title yet takes a new status and a new category", async ({ app }) => {
    await button(app, "New idea").click();
    await button(app, "New status").click();
    await field(app, "Name").fill("Sponsored");
    await field(app, "Name").press("Enter");
    await expect(checkbox(app, "Sponsored")).toBeChecked();
    await card(app, "Category,").click();
    await button(app, "New category").click();
    await field(app, "Name").fill("Reviews");
    await button(app, "Add").click();
    await expect(button(app, "Category, Reviews")).toBeVisible();

    await field(app, "Title").fill("Cheap mic");
    await goBack(app);
    await expect(card(app, "Cheap mic, Sponsored, Idea, Reviews")).toBeVisible();
});

test("hiding keeps a status on its ideas, and deleting removes it", async ({ page, account }) => {
    const id = await account.add("statuses", { name: "Sponsored", color: "#EAB308", sortOrder: 9 });
    const recorded = await account.statusId("recorded");
    const ideaId = await account.add("ideas", { title: "Lamp", statusIds: switchedOn(id) });
    await account.add("ideas", { title: "Mic", statusIds: switchedOn(id, recorded) });
    await signIn(page, account);
    const stripes = () => stripeColors(card(page, "Lamp"));

    await checkbox(page, "Sponsored").click();
    await openManager(page, "Statuses");
    await button(page, "Hide Sponsored").click();
    await expect(button(page, "Sponsored, Hidden, 2 ideas")).toBeVisible();
    await backToIdeas(page);
    await expect.poll(stripes).toEqual([GREY]);

    await openManager(page, "Statuses");
    await button(page, "Show Sponsored").click();
    await backToIdeas(page);
    await expect.poll(stripes).toEqual([GOLD]);
    await expect(checkbox(page, "Sponsored")).not.toBeChecked();

    await checkbox(page, "Sponsored").click();
    await openManager(page, "Statuses");
    await card(page, "Sponsored,").click();
    await field(page, "Name").fill("");
    await button(page, "Delete status").click();
    await expect(dialog(page)).toContainText("It will be removed from 2 ideas.");
    await button(dialog(page), "Delete").click();
    await expect.poll(() => labelNames(page)).toEqual(BUILT_INS);
    await backToIdeas(page);
    await expect.poll(stripes).toEqual([GREY]);
    await expect.poll(() => account.record("ideas", ideaId)).toMatchObject({ statusIds: [] });
});

test("a hidden category's ideas are still found, and a deleted one's are uncategorised", async ({
    page,
    account,
}) => {
    const [{ id: categoryId }] = await account.records("categories");
    await account.add("ideas", { title: "Lamp", categoryId });
    await signIn(page, account);
    await radio(page, "General").click();
    await openManager(page, "Categories");
    await button(page, "Hide General").click();
    await backToIdeas(page);
    await expect(radio(page, "General")).toBeHidden();
    await expect(radio(page, "All")).toBeChecked();
    await field(page, "Search").fill("lamp");
    await expect(card(page, "Lamp")).toContainText("General (hidden)");
    await card(page, "Lamp").click();
    await button(page, "Category, General (hidden)").click();
    await expect(dialog(page).getByRole("radio")).toHaveText([/^Uncategorised/]);
    await button(dialog(page), "Cancel").click();
    await goBack(page);

    await openManager(page, "Categories");
    await card(page, "General,").click();
    await button(page, "Delete category").click();
    await expect(dialog(page)).toContainText("1 idea will become uncategorised.");
    await button(dialog(page), "Delete").click();
    await expect(page.getByText("No categories yet.")).toBeVisible();
    await backToIdeas(page);
    await radio(page, "Uncategorised").click();
    await expect(card(page, "Lamp")).toContainText("Uncategorised");
});

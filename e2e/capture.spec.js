import {
    button,
    card,
    checkbox,
    expect,
    expectCards,
    expectSaved,
    field,
    goBack,
    radio,
    syncNow,
    test,
} from "./support/index.js";

test("+ focuses the title and fills in the category; Add another starts the next", async ({
    app,
}) => {
    await radio(app, "General").click();
    await button(app, "New idea").click();
    for (const title of ["First short", "Second short"]) {
        await expect(field(app, "Title")).toHaveValue("");
        await expect(field(app, "Title")).toBeFocused();
        await expect(button(app, "Category, General")).toBeVisible();
        await app.keyboard.type(title);
        await button(app, "Add another").click();
    }
    await expect(field(app, "Title")).toHaveValue("");
    await goBack(app);
    await expectCards(app, ["Second short", "First short"]);
});

test("Enter moves on to the description, and pasted lines are shared between the two", async ({
    app,
}) => {
    await button(app, "New idea").click();
    await field(app, "Title").fill("\nDesk tour\r\nStart wide.\nEnd on the lamp.");
    await expect(field(app, "Title")).toHaveValue("Desk tour");
    await expect(field(app, "Description")).toHaveValue("Start wide.\nEnd on the lamp.");
    await field(app, "Title").press("Enter");
    await expect(field(app, "Description")).toBeFocused();
    await expect(field(app, "Title")).toHaveValue("Desk tour");
});

test("an untouched new idea or version leaves nothing behind", async ({ app, account }) => {
    await button(app, "New idea").click();
    await checkbox(app, "Favourite").click();
    await field(app, "Title").fill("  ");
    await goBack(app);
    await expect(app.getByText("No ideas yet. Tap + to capture one.")).toBeVisible();

    await button(app, "New idea").click();
    await field(app, "Title").fill("Lamp");
    await button(app, "Add version").click();
    await radio(app, "Story").click();
    await goBack(app);
    await goBack(app);
    await expect(card(app, "Lamp")).toHaveAccessibleName(/0 versions/);
    await expect(app.getByText(/Draft on this device/)).toBeHidden();
    await expect.poll(async () => (await account.records("ideas")).length).toBe(1);
    expect(await account.records("versions")).toEqual([]);
});

test("text with no title is a draft that outlives a restart", async ({ app }) => {
    await button(app, "New idea").click();
    await button(app, "Add version").click();
    await expect(app.getByText("Title is required.")).toBeVisible();
    await checkbox(app, "Favourite").click();
    await field(app, "Description").fill("Something about window light");
    await goBack(app);
    await expect(card(app, "Something about window light")).toContainText("It needs a title.");

    await app.reload();
    await card(app, "Something about window light").click();
    await expect(app.getByText("Title is required.")).toBeVisible();
    await field(app, "Title").fill("Window light");
    await expectSaved(app);
    await goBack(app);
    await expect(card(app, "Window light")).toHaveAccessibleName(/Favourite/);
    await expect(app.getByText(/Draft on this device/)).toBeHidden();
});

test("invalid input gets a message at its field and loses nothing", async ({ app, account }) => {
    const ideaId = await account.add("ideas", { title: "Lamp" });
    await account.add("versions", { ideaId, format: "youtube", body: "Short for now" });
    await syncNow(app);
    await card(app, "Lamp").click();

    await field(app, "Title").fill("🎬".repeat(121));
    await expect(field(app, "Title")).toHaveAccessibleDescription(
        "Title is too long: 121 characters, and the limit is 120.",
    );
    await button(app, "Delete").click();
    await expect(app.getByText(/The changes that could not be saved will be lost/)).toBeVisible();
    await button(app, "Cancel").click();
    await field(app, "Title").fill("");
    await expect(field(app, "Title")).toHaveAccessibleDescription("Title is required.");
    await card(app, "Recording date").click();
    await field(app, "Date").fill("2027-02-30");
    await button(app, "Done").click();
    await expect(field(app, "Date")).toHaveAccessibleDescription(/real day/);
    await button(app, "Cancel").click();

    await card(app, "YouTube").click();
    const tooLong = "long ".repeat(40_001);
    await field(app, "Script").fill(tooLong);
    await field(app, "Hook").fill("This part is fine");
    await expect(app.getByText("Draft", { exact: true }).last()).toBeVisible();
    await app.reload();
    await expect(field(app, "Script")).toHaveAccessibleDescription(/200,005 characters.*200,000/);
    expect(await field(app, "Script").inputValue()).toBe(tooLong);
    await expect
        .poll(async () => (await account.records("versions"))[0])
        .toMatchObject({ hook: "This part is fine", body: "Short for now" });
    expect((await account.record("ideas", ideaId)).title).toBe("Lamp");
});

import {
    button,
    card,
    dialog,
    expect,
    expectSaved,
    field,
    goBack,
    namesFromTop,
    openFromMore,
    signIn,
    test,
} from "./support/index.js";

const notesOf = (page) => namesFromTop(button(page, /\d\d:\d\d$/));

test("notes are written offline, listed newest first and reach another device", async ({
    app,
    account,
    server,
    newDevice,
}) => {
    server.setOffline(true);
    await openFromMore(app, "Notes");
    await expect(app.getByText("No notes yet. Tap + to jot one down.")).toBeVisible();
    for (const text of ["First", "", "Second"]) {
        await button(app, "New note").click();
        await field(app, "Note").fill(text);
        await goBack(app);
    }
    await card(app, "First").click();
    await field(app, "Note").fill("First edited");
    await expectSaved(app);
    await goBack(app);
    await expect.poll(() => notesOf(app)).toEqual(["Second", "First edited"]);

    server.setOffline(false);
    await app.reload();
    await expect.poll(() => account.records("notes")).toHaveLength(2);
    const other = await newDevice(account);
    await openFromMore(other, "Notes");
    await expect.poll(() => notesOf(other)).toEqual(["Second", "First edited"]);
});

test("search ignores case and accents, marks the hit, and reaches past the first page", async ({
    page,
    account,
}) => {
    await account.add("notes", { text: "Opening\nCafé à noite, 50% off" });
    await account.addMany(
        "notes",
        Array.from({ length: 60 }, (_, n) => ({ text: `Take 50${n}` })),
    );
    await signIn(page, account);
    await openFromMore(page, "Notes");
    for (const [search, hit] of [
        ["CAFE", "Café"],
        ["%", "%"],
    ]) {
        await field(page, "Search").fill(search);
        await expect(page.getByTestId("hit")).toHaveText([hit]);
    }
    await field(page, "Search").fill("tripod");
    await button(page, "Clear search").click();
    await expect(async () => {
        await page.mouse.move(200, 500);
        await page.mouse.wheel(0, 3000);
        await expect(card(page, "Opening")).toBeInViewport({ timeout: 500 });
    }).toPass();
});

test("converting titles the idea with the first line, cut between characters, and keeps the note", async ({
    app,
    account,
}) => {
    const text = `\n${"a".repeat(119)}👨‍👩‍👧 and more\nSecond line`;
    await openFromMore(app, "Notes");
    await button(app, "New note").click();
    await button(app, "Convert to idea").click();
    await expect(app.getByText("Note is required.")).toBeVisible();
    await field(app, "Note").fill(text);
    await button(app, "Convert to idea").click();

    await expect(field(app, "Title")).toHaveValue("a".repeat(119));
    await expect.poll(() => account.records("ideas")).toMatchObject([{ description: text }]);
    expect(await account.records("notes")).toMatchObject([{ text }]);

    await goBack(app);
    await button(app, "Convert to idea").click();
    await expect(dialog(app)).toContainText("This note is already an idea");
    await button(app, "Open that idea").click();
    await expect(field(app, "Title")).toHaveValue("a".repeat(119));
    expect(await account.records("ideas")).toHaveLength(1);
});

test("deleting asks and can be undone, and a note over the limit is kept as a draft", async ({
    page,
    account,
}) => {
    await account.add("notes", { text: "Keep me" });
    await signIn(page, account);
    await openFromMore(page, "Notes");
    await card(page, "Keep me").click();
    await button(page, "Delete").click();
    await button(dialog(page), "Delete").click();
    await expect(page.getByText("No notes yet.")).toBeVisible();
    await button(page, "Undo").click();
    await expect(card(page, "Keep me")).toBeVisible();

    await button(page, "New note").click();
    await field(page, "Note").fill("x".repeat(5001));
    await goBack(page);
    await page.getByText("Draft on this device. Note is too long: 5,001").click();
    await expect(field(page, "Note")).toHaveValue("x".repeat(5001));
});

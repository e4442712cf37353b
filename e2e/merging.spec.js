import {
    button,
    card,
    expect,
    expectAccessible,
    expectSaved,
    field,
    radio,
    shown,
    signIn,
    syncNow,
    test,
} from "./support/index.js";

const SCRIPT = Array.from({ length: 70 }, (_, index) => `Line ${index + 1} of it.`).join("\n");
let ideaId;
let versionId;

test.beforeEach(async ({ page, account }) => {
    ideaId = await account.add("ideas", { title: "Lamp" });
    const version = { ideaId, format: "story", hook: "Hook", body: SCRIPT };
    versionId = await account.add("versions", version);
    await account.update("ideas", ideaId, { chosenVersionId: versionId });
    await signIn(page, account);
    await card(page, "Lamp").click();
    await card(page, "Story").click();
});

const selectionOf = (input) => input.evaluate((node) => [node.selectionStart, node.selectionEnd]);

test("merged lines arrive above and below the caret, and it stays by its word", async ({
    page,
    account,
}) => {
    const script = field(page, "Script");
    await script.click();
    const place = SCRIPT.indexOf("Line 40");
    await script.evaluate((node, at) => node.setSelectionRange(at, at), place);
    await page.keyboard.press("ArrowRight");
    const body = `A new first line.\n${SCRIPT.replace("Line 70", "The last line")}`;
    await account.update("versions", versionId, { body }, { body: SCRIPT });
    await syncNow(page);
    await expect(script).toHaveValue(body);
    expect(await selectionOf(script)).toEqual(Array(2).fill(body.indexOf("Line 40") + 1));
});

test("a conflict in a long script is told in view, marked, folded, settled and undone", async ({
    page,
    account,
}) => {
    await page.context().setOffline(true);
    await field(page, "Hook").fill("Phone hook");
    await field(page, "Script").fill(SCRIPT.replace("Line 70", "Phone 70"));
    await field(page, "Why it works").click();
    await expectSaved(page);
    const laptop = { hook: "Laptop hook", body: SCRIPT.replace("Line 70", "Laptop 70") };
    await account.update("versions", versionId, laptop, { hook: "Hook", body: SCRIPT });
    await page.context().setOffline(false);

    await expect(button(page, "Review")).toBeInViewport();
    await expect(field(page, "Hook")).not.toBeInViewport();
    await button(page, "Review").click();
    await expect(page.getByRole("deletion")).toHaveText(["Other", "Phone", "Phone"]);
    await expect(page.getByRole("insertion").last()).toHaveCSS("text-decoration-line", "underline");
    await expect(page.getByRole("deletion").last()).toHaveCSS(
        "text-decoration-line",
        "line-through",
    );
    await button(page, "69 unchanged lines").click();
    await expect(shown(page, "Line 69 of it.")).toBeVisible();
    await expect(button(page, "Keep current")).toBeInViewport();

    await button(page, "Keep current").click();
    await expect.poll(() => account.records("conflicts")).toEqual([]);
    await button(page, "Undo").click();
    await expect(button(page, "Review")).toBeVisible();
    await expect.poll(() => account.records("conflicts")).toHaveLength(2);

    await button(page, "History").click();
    await button(page, /Line 1 of it/)
        .first()
        .click();
    await expectAccessible(page);
    await button(page, "Restore hook only").click();
    await expect(field(page, "Hook")).toHaveValue("Phone hook");
    await expect(field(page, "Script")).toHaveValue(laptop.body);
});

test("the Version Editor tells of each delete elsewhere, and Restore brings the choice back", async ({
    page,
    account,
}) => {
    await field(page, "Why it works").click();
    for (const [table, id, message] of [
        ["versions", versionId, "This version was deleted."],
        ["ideas", ideaId, "This version's idea was deleted."],
    ]) {
        await account.remove(table, id);
        await syncNow(page);
        await expect(shown(page, message)).toBeInViewport();
        await button(page, "Restore").click();
        await expect(shown(page, message)).toBeHidden();
        await expect
            .poll(() => account.record("ideas", ideaId))
            .toMatchObject({ chosenVersionId: versionId, deletedAt: null });
    }

    await account.push(["delete", "purge"].map((op) => ({ table: "ideas", recordId: ideaId, op })));
    await syncNow(page);
    await expect(shown(page, "This version's idea was deleted forever.")).toBeInViewport();
    await expectAccessible(page);
    await button(page, "Save as a new idea").click();
    await expect(radio(page, "Chosen: Story")).toBeVisible();
    await expect
        .poll(() => account.records("versions"))
        .toMatchObject([{ format: "story", hook: "Hook", body: SCRIPT }]);
});

test("text that a delete never saw is told of, and restored", async ({ page, account }) => {
    await page.context().setOffline(true);
    await field(page, "Hook").fill("Written on the train");
    await expectSaved(page);
    await account.remove("ideas", ideaId);
    await page.context().setOffline(false);

    await card(page, "A deleted idea has text").click();
    await expect(shown(page, /Has text that the deleting device had not seen/)).toBeVisible();
    await expect(card(page, "A deleted idea has text")).toBeHidden();
    await expectAccessible(page);
    await button(page, "Restore Lamp").click();
    await expect.poll(() => account.records("ideas")).toHaveLength(1);
    expect((await account.record("versions", versionId)).hook).toBe("Written on the train");
});

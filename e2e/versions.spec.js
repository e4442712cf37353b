import {
    button,
    card,
    dialog,
    expect,
    expectCards,
    expectSaved,
    field,
    goBack,
    radio,
    signIn,
    test,
} from "./support/index.js";

const SCRIPT =
    "Put the lamp just above your eyes, an arm away, and then swing it slowly to the side.";
let ideaId;

test.beforeEach(async ({ page, account }) => {
    ideaId = await account.add("ideas", { title: "Lamp" });
    await account.add("versions", { ideaId, format: "s15_20", hook: "One lamp", body: SCRIPT });
    await signIn(page, account);
    await card(page, "Lamp").click();
});

async function fromMenu(page, action) {
    await button(page, "More actions").click();
    await button(dialog(page), action).click();
}

test("read time follows the text and the format", async ({ page }) => {
    await button(page, "Add version").click();
    const readTime = page.getByLabel("Read time");
    await field(page, "Hook").fill("Go now 🔥 — 👍");
    await expect(readTime).toHaveText(/^0:01 of 0:45–1:00 · 2 words Add about 111 words$/);
    await field(page, "Hook").fill("");
    await field(page, "Script").fill("灯".repeat(240));
    await expect(readTime).toHaveText(/^1:00 .* 240 characters On target$/);
    await radio(page, "Ad").click();
    await expect(readTime).toContainText("Cut about 120 characters");
    await goBack(page);
    await expect(card(page, "Ad ")).toContainText("1:00 / 0:30");
    await card(page, "Ad ").click();
    await expect(radio(page, "Ad")).toBeInViewport();
});

test("a version is duplicated, compared and chosen", async ({ page, account }) => {
    await card(page, "15–20 seconds").click();
    await fromMenu(page, "Duplicate");
    await button(dialog(page), "Story").click();
    await expect(radio(page, "Story")).toBeChecked();
    await expect(field(page, "Script")).toHaveValue(SCRIPT);
    await field(page, "Hook").fill("Three looks");
    await goBack(page);

    await radio(page, "Chosen: 15–20 seconds").click();
    await button(page, "Compare").click();
    const placeOf = (text) => page.getByText(text, { exact: true }).last().boundingBox();
    await expect(page.getByRole("deletion")).toHaveText("One lamp");
    await expect(page.getByRole("insertion")).toHaveText("Three looks");
    await button(page, "Show both whole").click();
    await page.setViewportSize({ width: 1100, height: 800 });
    await expect
        .poll(async () => (await placeOf("One lamp")).y - (await placeOf("Three looks")).y)
        .toBe(0);
    await button(page, "Choose Story").click();
    await expect(button(page, "Story, chosen")).toBeVisible();
    await goBack(page);
    await expect(radio(page, "Chosen: Story")).toBeChecked();
    await expect(radio(page, "Chosen: 15–20 seconds")).not.toBeChecked();
    await expect
        .poll(
            async () =>
                (
                    await account.record(
                        "versions",
                        (await account.record("ideas", ideaId)).chosenVersionId,
                    )
                )?.hook,
        )
        .toBe("Three looks");
});

test("a version becomes an idea of its own", async ({ page }) => {
    await card(page, "15–20 seconds").click();
    await fromMenu(page, "New idea from this version");
    await expect(field(page, "Title")).toHaveValue("Lamp (15–20 seconds)");
    await expect(radio(page, "Chosen: 15–20 seconds")).toBeChecked();
    await page.goto("/");
    await expectCards(page, ["Lamp (15–20 seconds)", "Lamp"]);
    await expect(card(page, "Lamp,")).toHaveAccessibleName(/1 version/);
});

test("a script is copied in one tap", async ({ page, context }) => {
    await context.grantPermissions(["clipboard-read", "clipboard-write"]);
    await card(page, "15–20 seconds").click();
    await button(page, "Copy script").click();
    await expect(page.getByText("Script copied")).toBeVisible();
    expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(`One lamp\n\n${SCRIPT}`);
});

test("history keeps the text before a large deletion, and before a restore", async ({ page }) => {
    await card(page, "15–20 seconds").click();
    await field(page, "Script").fill("Oops");
    await expectSaved(page);
    for (const text of [SCRIPT, "Oops"]) {
        await button(page, "History").click();
        await button(page, new RegExp(text)).click();
        await button(page, "Restore this text").click();
        await expect(field(page, "Script")).toHaveValue(text);
    }
});

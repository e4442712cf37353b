import {
    button,
    card,
    checkbox,
    dialog,
    expect,
    expectAccessible,
    field,
    goBack,
    openFromMore,
    radio,
    signIn,
    test,
} from "../support/index.js";

async function checkDialog(page, close) {
    await expect(button(dialog(page), close)).toBeVisible();
    await expectAccessible(page);
    await button(dialog(page), close).click();
}

test.beforeEach(async ({ page, account }) => {
    const statusIds = { [await account.statusId("favorite")]: true };
    const [ideaId, deletedId] = await account.addMany("ideas", [
        { title: "Lamp", statusIds, recordDate: "2020-01-01", publishUrl: "https://example.com/v" },
        { title: "Old" },
    ]);
    await account.addMany("versions", [
        { ideaId, format: "story", hook: "One lamp", body: "Bounce the light. ".repeat(20) },
        { ideaId, format: "ad", hook: "Three looks" },
    ]);
    await account.remove("ideas", deletedId);
    await signIn(page, account);
    await expect(card(page, "Lamp")).toBeVisible();
});

test("Ideas, More and Recently deleted", async ({ page, server }) => {
    server.setOffline(true);
    await field(page, "Search").fill("bounce");
    await expect(page.getByTestId("hit").first()).toBeVisible();
    await expectAccessible(page);
    await button(page, "Sort and filter").click();
    await checkDialog(page, "Done");
    await button(page, "Select").click();
    await checkbox(page, /^Lamp/).click();
    await expectAccessible(page);
    await button(page, "Plan shoot").click();
    await expectAccessible(page);
    await button(page, "Apply").click();
    await expect(page.getByText("1 pending change")).toBeVisible();
    await field(page, "Search").fill("nothing");
    await expectAccessible(page);

    await openFromMore(page, "Recently deleted");
    await expect(button(page, "Restore Old")).toBeVisible();
    await expectAccessible(page);
    await goBack(page);
    await expectAccessible(page);
});

test("the editors", async ({ page }) => {
    await card(page, "Lamp").click();
    await field(page, "Title").fill("");
    await expectAccessible(page);
    await card(page, "Recording date").click();
    await checkDialog(page, "Cancel");
    await radio(page, "Published").click();
    await checkDialog(page, "Not now");
    await button(page, "Compare").click();
    await expect(radio(page, "Chosen: Ad")).toBeVisible();
    await expectAccessible(page);
    await goBack(page);

    await card(page, "Story").click();
    await field(page, "Script").fill("Short");
    await expectAccessible(page);
    await button(page, "More actions").click();
    await checkDialog(page, "Cancel");
    await button(page, "History").click();
    await expect(button(page, /Bounce/)).toBeVisible();
    await expectAccessible(page);
    await button(page, /Bounce/).click();
    await expectAccessible(page);
});

import {
    button,
    card,
    checkbox,
    expectAccessibleDialog,
    expectAccessibleWith,
    field,
    goBack,
    radio,
    signIn,
    tab,
    test,
} from "../support/index.js";

test("posts, Up next and scheduling are accessible", async ({ page, account }) => {
    const [ideaId] = await account.addMany("ideas", [
        { title: "Lamp", recordDate: "2020-01-01", publishDate: "2020-01-02" },
    ]);
    await account.addMany("posts", [
        { ideaId, platform: "TikTok", posted: true, url: "https://example.com/v" },
        { ideaId, platform: "Reels", caption: "One lamp" },
    ]);
    await signIn(page, account);
    await card(page, "Up next").click();
    await expectAccessibleWith(page, checkbox(page, "Posted: Reels"));
    await card(page, "Lamp, Reels").click();
    await expectAccessibleWith(page, field(page, "Caption"));

    await card(page, "Idea").click();
    await expectAccessibleWith(page, button(page, "Open link: TikTok"));
    await expectAccessibleDialog(page, button(page, "Add post"));
    await expectAccessibleDialog(page, radio(page, "Published"), "Not now");
    await goBack(page);

    await page.goto("/");
    await tab(page, "Calendar").click();
    await button(page, "Schedule an idea").click();
    await expectAccessibleWith(page, radio(page, "Publish"));
});

import {
    button,
    card,
    checkbox,
    dialog,
    expect,
    expectSaved,
    field,
    goBack,
    heading,
    pickDay,
    radio,
    shown,
    signIn,
    syncNow,
    tab,
    test,
    touchDrag,
} from "./support/index.js";

const day = (page, date) => radio(page, new RegExp(`^\\w+ ${date} March 2026`));
const posted = (page, platform) => checkbox(page, `Posted: ${platform}`);

/** Starts the app afresh on a day of March 2026. */
async function openOn(page, date) {
    await page.clock.setSystemTime(new Date(`2026-03-${date}T10:00:00Z`));
    await page.goto("/");
}

async function addPosts(page, platforms) {
    await button(page, "Add post").click();
    for (const platform of platforms) await checkbox(dialog(page), platform).click();
    await button(dialog(page), "Add").click();
    await expect(posted(page, platforms.at(-1))).toBeVisible();
}

test("one idea goes to three platforms on different days, from two devices", async ({
    page: phone,
    newDevice,
    account,
}) => {
    const idea = { title: "Mic test", stage: "editing", publishDate: "2026-03-13" };
    const ideaId = await account.add("ideas", idea);
    const posts = expect.poll(async () =>
        (await account.records("posts"))
            .map((post) => `${post.platform} ${post.publishDate} ${post.posted}`)
            .sort(),
    );
    const laptop = await newDevice(account, { permissions: ["clipboard-read", "clipboard-write"] });
    await signIn(phone, account);
    for (const device of [phone, laptop]) {
        await openOn(device, 13);
        await card(device, "Mic test").click();
    }

    await test.step("both add TikTok, while the phone is offline", async () => {
        await phone.route("**/sync/**", (route) => route.abort());
        await addPosts(phone, ["TikTok", "Reels"]);
        await card(phone, "Reels").click();
        await field(phone, "Caption").fill("Can you hear it? #audio");
        await pickDay(phone, "Publish date", "2026-03-15");
        await expectSaved(phone);
        await goBack(phone);

        await addPosts(laptop, ["TikTok", "Shorts"]);
        await posted(laptop, "TikTok").click();
        await field(dialog(laptop), "Link").fill("example.com/mic");
        await button(dialog(laptop), "Save").click();
        await expect(button(laptop, "Open link: TikTok")).toBeVisible();
        await goBack(laptop);
        await tab(laptop, "Calendar").click();
        await touchDrag(laptop, card(laptop, "Mic test, Shorts"), day(laptop, 17));
        await posts.toEqual(["Shorts 2026-03-17 false", "TikTok 2026-03-13 true"]);

        await phone.unroute("**/sync/**");
        await syncNow(phone);
        await expect(posted(phone, "TikTok")).toBeChecked();
        await posts.toEqual([
            "Reels 2026-03-15 false",
            "Shorts 2026-03-17 false",
            "TikTok 2026-03-13 true",
        ]);
    });

    await test.step("the laptop posts Reels a day late", async () => {
        await openOn(laptop, 16);
        await expect(card(laptop, "Mic test")).toContainText("1 of 3 posted");
        await expect(card(laptop, "Up next")).toContainText("1 late · 1 this week");
        await card(laptop, "Mic test").click();
        await button(laptop, "Copy caption: Reels").click();
        await expect(shown(laptop, "Caption copied")).toBeVisible();
        const copied = await laptop.evaluate(() => navigator.clipboard.readText());
        expect(copied).toBe("Can you hear it? #audio");
        await posted(laptop, "Reels").click();
        await button(dialog(laptop), "Not now").click();
        await posts.toContain("Reels 2026-03-16 true");
    });

    await test.step("the phone ticks the last one in Up next, which publishes the idea", async () => {
        await openOn(phone, 17);
        await expect(card(phone, "Mic test")).toContainText("2 of 3 posted");
        await card(phone, "Up next").click();
        await expect(heading(phone, "Today")).toBeVisible();
        await posted(phone, "Shorts").click();
        await button(dialog(phone), "Not now").click();
        await button(phone, "Move to Published").click();
        await expect(shown(phone, /^Nothing is late/)).toBeVisible();
        await expect
            .poll(() => account.record("ideas", ideaId))
            .toMatchObject({ stage: "published", publishDate: "2026-03-13" });
        await goBack(phone);
        await expect(card(phone, "Mic test")).toContainText("3 of 3 posted");
        await expect(card(phone, "Up next")).toBeHidden();
    });
});

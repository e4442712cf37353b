import {
    button,
    card,
    cardTitles,
    dialog,
    expect,
    expectCards,
    field,
    goBack,
    pickDay,
    radio,
    signIn,
    syncNow,
    test,
} from "./support/index.js";

const dayFromNow = (days) => new Date(Date.now() + days * 86_400_000).toISOString().slice(0, 10);

async function sortOrFilter(page, option) {
    await button(page, "Sort and filter").click();
    await radio(dialog(page), option).click();
    await button(dialog(page), "Done").click();
}

test("search finds text as people type it, and symbols as text", async ({ page, account }) => {
    const decomposed = "Café à tarde".normalize("NFD");
    const titles = [
        "Café à noite",
        decomposed,
        "第3集：灯光技巧，vlog必看",
        "50% off",
        "500 subs",
        "b_roll",
        "b-roll",
        'Don’t "wing" it',
        "Take 🎬",
        "Why? [5*]",
    ];
    await account.addMany(
        "ideas",
        titles.map((title) => ({ title })),
    );
    await signIn(page, account);
    for (const [queries, found] of [
        [
            ["cafe", "CAFÉ"],
            [decomposed, "Café à noite"],
        ],
        [["noite cafe"], ["Café à noite"]],
        [["灯光", "光", "vlog"], [titles[2]]],
        [["%"], ["50% off"]],
        [["b_r"], ["b_roll"]],
        [['"', "don't"], [titles[7]]],
        [["🎬"], ["Take 🎬"]],
        [["?", "*", "[5", "]"], ["Why? [5*]"]],
    ]) {
        for (const query of queries) {
            await field(page, "Search").fill("no such text");
            await expect(page.getByText("No ideas match.")).toBeVisible();
            await field(page, "Search").fill(query);
            await expectCards(page, found);
        }
    }
    await field(page, "Search").fill("no such text");
    await button(page, "Clear filters").click();
    await expect(field(page, "Search")).toHaveValue("");
    await expect(card(page, "Take")).toBeVisible();
});

test("search covers every text of an idea, shows the passage, and follows edits", async ({
    page,
    account,
}) => {
    const ideaId = await account.add("ideas", { title: "Lamp", description: "A tiny bedroom" });
    const versionId = await account.add("versions", {
        ideaId,
        format: "story",
        hook: "Watch closely",
        body: "Intro.\nNow bounce the Lumière off the wall.",
        whyItWorks: "Curiosity gap",
    });
    await account.add("ideas", { title: "Microphone" });
    await signIn(page, account);
    for (const [query, hit] of [
        ["bedro", "bedro"],
        ["closely", "closely"],
        ["curiosity", "Curiosity"],
        ["lumiere lamp", "Lumière"],
    ]) {
        await field(page, "Search").fill(query);
        await expect(page.getByTestId("hit")).toHaveText(hit);
        await expectCards(page, ["Lamp"]);
    }
    await expect(card(page, "Lamp")).toContainText("Now bounce the Lumière off the wall.");

    await account.remove("versions", versionId);
    await syncNow(page);
    await expect(page.getByText("No ideas match.")).toBeVisible();
});

test("ideas sort and filter by stage and date", async ({ page, account }) => {
    const [oldest] = await account.addMany("ideas", [
        { title: "Overdue", stage: "editing", publishDate: dayFromNow(-2) },
        { title: "Out", stage: "published", publishDate: dayFromNow(-1) },
        { title: "Today", stage: "recorded", publishDate: dayFromNow(0) },
        { title: "Later", stage: "ready", recordDate: dayFromNow(3), publishDate: dayFromNow(5) },
    ]);
    await account.add("versions", { ideaId: oldest, format: "ad", hook: "Edited last" });
    await signIn(page, account);
    await expectCards(page, ["Later", "Today", "Out", "Overdue"]);
    await expect(card(page, "Overdue")).toContainText(/Publish .* · Overdue/);
    await expect(card(page, "Today")).toContainText("Publish today");
    await expect(card(page, "Later")).toContainText(/Record \w{3} \d.*Ready to record/);

    await sortOrFilter(page, "Last edited");
    await expectCards(page, ["Overdue", "Later", "Today", "Out"]);
    await sortOrFilter(page, "Next date");
    await expectCards(page, ["Overdue", "Today", "Later", "Out"]);
    await sortOrFilter(page, "Unpublished");
    await expectCards(page, ["Overdue", "Today", "Later"]);
    await sortOrFilter(page, "Ready to record");
    await expectCards(page, ["Later"]);
    await button(page, "Stage: Ready to record").click();
    await sortOrFilter(page, "Editing");
    await expectCards(page, ["Overdue"]);
});

test("coming back from an idea keeps the place and the filters", async ({ page, account }) => {
    await account.addMany(
        "ideas",
        Array.from({ length: 90 }, (_, index) => ({ title: `Short ${index}` })),
    );
    await signIn(page, account);
    await field(page, "Search").fill("short");
    await card(page, "Short 89").hover();
    await expect(async () => {
        await page.mouse.wheel(0, 500);
        await expect(card(page, "Short 40")).toBeInViewport({ timeout: 300 });
    }).toPass({ intervals: [0] });
    await card(page, "Short 40").scrollIntoViewIfNeeded();
    const { y } = await card(page, "Short 40").boundingBox();

    await card(page, "Short 40").click();
    await field(page, "Title").fill("Short forty");
    await goBack(page);
    await expect(card(page, "Short forty")).toBeInViewport();
    expect((await card(page, "Short forty").boundingBox()).y).toBeCloseTo(y, -1);
    await expect(field(page, "Search")).toHaveValue("short");
    expect(await cardTitles(page)).toContain("Short 39");
});

test("a day set in Auckland is the same day in Los Angeles", async ({ account, newDevice }) => {
    const ideaId = await account.add("ideas", { title: "Lamp" });
    const auckland = await newDevice(account, { timezoneId: "Pacific/Auckland" });
    await card(auckland, "Lamp").click();
    await pickDay(auckland, "Recording date", "2027-03-10");
    await expect
        .poll(async () => (await account.record("ideas", ideaId)).recordDate)
        .toBe("2027-03-10");

    const losAngeles = await newDevice(account, { timezoneId: "America/Los_Angeles" });
    await expect(card(losAngeles, "Lamp")).toContainText("Wed 10 Mar");
});

test("the Tab key and screen readers meet the cards in the order shown", async ({
    app,
    account,
}) => {
    for (const title of ["First", "Second", "Third"]) {
        await account.add("ideas", { title });
        await syncNow(app);
        await expect(card(app, title)).toBeVisible();
    }
    await expect(button(app, /0 versions/)).toHaveText([/Third/, /Second/, /First/]);
});

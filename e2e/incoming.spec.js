import {
    button,
    card,
    checkbox,
    dialog,
    expect,
    expectAccessibleWith,
    expectCards,
    field,
    goBack,
    radio,
    shown,
    signIn,
    test,
} from "./support/index.js";

const REEL = `https://www.example.com/reel/${"Ab3".repeat(32)}?at=a%20b&by=c%26d`;
const link = (page) => page.getByRole("link", { name: /^example\.com\/reel/ });

/** The address that a browser opens for a share, built from the manifest as a browser builds it. */
async function shareAddress(page, data) {
    const manifest = await (await page.request.get("/manifest.json")).json();
    const { action, params } = manifest.share_target;
    return `${action}?${new URLSearchParams(Object.entries(data).map(([name, value]) => [params[name], value]))}`;
}

test("a pasted list becomes ideas in its order and category, with Undo", async ({
    app,
    account,
}) => {
    await radio(app, "General").click();
    await button(app, "New idea").click();
    await field(app, "Title").fill("- Sour coffee\n- Cheap grinder\n\n3) Milk art");
    await expect(field(app, "Title")).toHaveValue("Sour coffee");
    await button(app, "Make 3 ideas").click();
    await expectCards(app, ["Sour coffee", "Cheap grinder", "Milk art"]);
    const descriptions = async () =>
        (await account.records("ideas")).map((idea) => idea.description);
    await expect.poll(descriptions).toEqual(["", "", ""]);
    await button(app, "Undo").click();
    await expect.poll(descriptions).toEqual([]);
});

test("a link leaves the title for a chip, and a filter that hides the idea says so", async ({
    app,
    account,
    context,
}) => {
    await checkbox(app, "Favourite").click();
    await button(app, "New idea").click();
    await field(app, "Title").fill(`Watch this cut ${REEL}`);
    await expect(field(app, "Title")).toHaveValue("Watch this cut");
    await context.route("https://www.example.com/**", (route) => route.fulfill({ body: "" }));
    const [opened] = await Promise.all([context.waitForEvent("page"), link(app).click()]);
    await expect(opened).toHaveURL(REEL);
    await opened.close();

    await goBack(app);
    await expectAccessibleWith(
        app,
        shown(app, "“Watch this cut” is saved, but hidden by your filters."),
    );
    await button(app, "Show it").click();
    await expectCards(app, ["Watch this cut"]);
    await expect.poll(() => account.records("ideas")).toMatchObject([{ description: REEL }]);
});

test("a share waits through a sign-in and a reload, and is stored only on a tap", async ({
    page,
    account,
}) => {
    const address = await shareAddress(page, { title: "100% Q&A #3", text: REEL });
    await page.goto(address);
    await field(page, "Email").fill(account.email);
    await page.getByLabel("Password", { exact: true }).fill(account.password);
    await button(page, "Sign in").click();
    await expectAccessibleWith(page, button(page, "Save idea"));
    await page.reload();
    await expect(field(page, "Title")).toHaveValue("100% Q&A #3");
    await goBack(page);
    await button(dialog(page), "Discard").click();
    await expect(shown(page, "No ideas yet. Tap + to capture one.")).toBeVisible();
    await page.reload();
    await expect(shown(page, "No ideas yet. Tap + to capture one.")).toBeVisible();

    await page.goto(address);
    await button(page, "Save idea").click();
    await expect(button(page, "Add version")).toBeVisible();
    await goBack(page);
    await expectCards(page, ["100% Q&A #3"]);
    await expect.poll(() => account.records("ideas")).toMatchObject([{ description: REEL }]);
});

test.describe("installed", () => {
    test.use({ serviceWorkers: "allow" });

    test("the shortcut and a share work offline from a cold start", async ({ app, context }) => {
        const { shortcuts } = await (await app.request.get("/manifest.json")).json();
        const address = await shareAddress(app, { url: REEL });
        await app.waitForFunction(() => navigator.serviceWorker.controller);
        await context.setOffline(true);

        await app.goto(shortcuts[0].url);
        await expect(field(app, "Title")).toBeFocused();
        await app.goto(address);
        await button(app, "Save idea").click();
        await expect(button(app, "Add version")).toBeVisible();
        await goBack(app);
        await expectCards(app, ["Link from example.com"]);
    });
});

test("a search counts its matches, and covers phrases, links, drafts and notes", async ({
    page,
    account,
}) => {
    await account.addMany("ideas", [
        { title: "Trick", description: "The paper lantern trick works." },
        { title: "Craft", description: "A lantern made of paper." },
        {
            title: "Clip",
            description: `Seen it over at ${REEL}-WWWWWWWWWWWWWWWWWWWWWWWWWWWWWW-needle/end`,
        },
    ]);
    await account.add("notes", { text: "Buy a paper lantern" });
    await signIn(page, account);
    await button(page, "New idea").click();
    await field(page, "Description").fill("Window light");
    await goBack(page);

    await field(page, "Search").fill("lantern,");
    await expectCards(page, ["Craft", "Trick"]);
    await expect(shown(page, "2 of 3 ideas")).toBeVisible();
    await expect(card(page, "Window light")).toBeHidden();
    await field(page, "Search").fill("window");
    await expect(card(page, "Window light")).toBeVisible();

    await field(page, "Search").fill("needle");
    await expect(page.getByTestId("hit")).toHaveText(["needle"]);
    await expect(page.getByTestId("hit")).toBeInViewport({ ratio: 1 });

    await field(page, "Search").fill("“paper lantern”");
    await expectCards(page, ["Trick"]);
    await button(page, "1 note matches").click();
    await expect(field(page, "Search")).toHaveValue("“paper lantern”");
    await expect(card(page, "Buy a paper lantern")).toBeVisible();
});

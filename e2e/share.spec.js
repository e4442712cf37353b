import { button, card, dialog, expect, field, radio, test } from "./support/index.js";
import { openIdeaWith } from "./support/production.js";

const TRICKY = { hook: "100% true? 1+1 🎬", body: "First line\nSecond line" };

/** Stands in for new windows, and gives what each was asked to share. */
async function watchWindows(page) {
    await page.evaluate(() => {
        window.opened = [];
        window.open = (url, target) => {
            window.opened.push({ url, target, duringTap: navigator.userActivation.isActive });
        };
    });
    return async () =>
        (await page.evaluate(() => window.opened)).map(({ url, ...rest }) => {
            const [address, text] = url.split("?text=");
            return { address, text: decodeURIComponent(text), ...rest };
        });
}

const sharing = (text) => [{ address: "https://wa.me/", text, target: "_blank", duringTap: true }];

test("Share opens WhatsApp with exactly the chosen version's text", async ({ app, account }) => {
    await openIdeaWith(app, account, [{ ...TRICKY, format: "story" }, { hook: "Newer" }], "Q&A #3");
    await radio(app, /Story/).click();
    const windows = await watchWindows(app);
    await button(app, "Share").click();
    await expect
        .poll(windows)
        .toEqual(sharing("Q&A #3\n\nHOOK: 100% true? 1+1 🎬\n\nFirst line\nSecond line"));
});

test("with no choice the newest is shared, under the title just typed", async ({
    app,
    account,
}) => {
    await openIdeaWith(app, account, [TRICKY, { hook: "Newer", body: "Text" }]);
    const windows = await watchWindows(app);
    await field(app, "Title").fill("Renamed");
    await button(app, "Share").click();
    await expect.poll(windows).toEqual(sharing("Renamed\n\nHOOK: Newer\n\nText"));
});

test("the Version Editor shares the open version as just typed", async ({ app, account }) => {
    await openIdeaWith(app, account, [{ hook: "Older", format: "story" }, { hook: "Newer" }]);
    await card(app, "Story").click();
    const windows = await watchWindows(app);
    await field(app, "Script").fill("Just typed");
    await button(app, "More actions").click();
    await button(dialog(app), "Share").click();
    await expect.poll(windows).toEqual(sharing("Lighting tips\n\nHOOK: Older\n\nJust typed"));
});

test("an idea without a script is not shared", async ({ app, account }) => {
    await openIdeaWith(app, account, []);
    const windows = await watchWindows(app);
    await button(app, "Share").click();
    await expect(app.getByText("Add a script first")).toBeVisible();
    expect(await windows()).toEqual([]);
});

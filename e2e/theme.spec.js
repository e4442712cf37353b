import { filmBrightness } from "./support/frames.js";
import {
    button,
    card,
    dialog,
    expect,
    field,
    goBack,
    openFromMore,
    radio,
    signIn,
    tab,
    test,
} from "./support/index.js";

const LOOKS = {
    dark: { page: "rgb(0, 0, 0)", scheme: "dark", bar: "#000000" },
    light: { page: "rgb(245, 245, 245)", scheme: "light", bar: "#F5F5F5" },
};

const surroundings = (page) =>
    page.evaluate(() => {
        const { backgroundColor, colorScheme } = getComputedStyle(document.documentElement);
        const bar = document.querySelector('meta[name="theme-color"]').content;
        return { page: backgroundColor, scheme: colorScheme, bar };
    });

async function expectTheme(page, theme) {
    await expect(page.getByRole("heading").first()).toBeVisible();
    const canvas = page.getByTestId("theme-root").locator(".bg-canvas").first();
    await expect(canvas).toHaveCSS("background-color", LOOKS[theme].page);
    expect(await surroundings(page)).toEqual(LOOKS[theme]);
}

async function chooseTheme(page, name) {
    await openFromMore(page, "Settings");
    await radio(page, name).click();
}

/** Runs in the page. The inline script in the head reads at once; the app's own read waits. */
function delayPreferenceRead() {
    const { getItem } = Storage.prototype;
    Storage.prototype.getItem = function (key) {
        const value = getItem.call(this, key);
        if (key !== "preferences" || document.currentScript?.src === "") return value;
        window.readWasDelayed = true;
        return new Promise((resolve) => setTimeout(resolve, 500, value));
    };
}

test("dark is remembered through a restart, being offline and signing out", async ({
    app,
    server,
}) => {
    await expectTheme(app, "light");
    await chooseTheme(app, "Dark");
    await expectTheme(app, "dark");
    server.setOffline(true);
    await app.reload();
    await expect(radio(app, "Dark")).toBeChecked();
    await expectTheme(app, "dark");

    await button(app, "Sign out").click();
    await button(dialog(app), "Sign out").click();
    await expect(field(app, "Email")).toBeVisible();
    await app.reload();
    await expectTheme(app, "dark");
});

for (const [choice, system, isWrong] of [
    ["Dark", "light", (brightness) => brightness > 80],
    ["Light", "dark", (brightness) => brightness < 175],
]) {
    test(`${choice} on a ${system} system draws no ${system} frame, with a slow read`, async ({
        app,
    }) => {
        await app.emulateMedia({ colorScheme: system });
        await chooseTheme(app, choice);
        await expectTheme(app, choice.toLowerCase());
        await goBack(app);
        await app.addInitScript(delayPreferenceRead);

        const frames = await filmBrightness(app, async () => {
            await app.goto("/");
            await button(app, "New idea").click();
            await field(app, "Title").fill("Lamp");
            await goBack(app);
            await expect(card(app, "Lamp")).toBeVisible();
        });
        expect(await app.evaluate(() => window.readWasDelayed)).toBe(true);
        expect(frames.length).toBeGreaterThan(3);
        expect(frames.filter(isWrong)).toEqual([]);
    });
}

test("the page has its theme before the app's script has loaded", async ({ app }) => {
    await chooseTheme(app, "Dark");
    await app.route("**/*.js", (route) => route.abort());
    await app.reload();
    await expect(app.locator("#root")).toBeEmpty();
    expect(await surroundings(app)).toEqual(LOOKS.dark);
});

test("a switch keeps the screen, the scroll position and typed text", async ({ page, account }) => {
    await account.addMany(
        "ideas",
        Array.from({ length: 20 }, (_, index) => ({
            title: `Lamp ${index + 1}.`,
            createdAt: new Date(Date.UTC(2026, 0, index + 1)).toISOString(),
        })),
    );
    await account.add("ideas", { title: "Mic" });
    await signIn(page, account);
    await expect(card(page, "Mic")).toBeVisible();
    await field(page, "Search").fill("lamp");
    await expect(card(page, "Mic")).toBeHidden();
    const idea = card(page, "Lamp 12.");
    await page.mouse.move(200, 500);
    await page.mouse.wheel(0, 600);
    await expect(idea).toBeInViewport();
    await expect(card(page, "Lamp 20.")).not.toBeInViewport();

    await chooseTheme(page, "Dark");
    await expectTheme(page, "dark");
    await goBack(page);
    await tab(page, "Ideas").click();
    await expect(field(page, "Search")).toHaveValue("lamp");
    await expect(idea).toBeInViewport();
    await expect(card(page, "Lamp 20.")).not.toBeInViewport();
});

test("System is the default, and follows the system in the middle of typing", async ({ app }) => {
    await button(app, "New idea").click();
    await button(app, "New status").click();
    await field(app, "Name").pressSequentially("Spon");
    await app.emulateMedia({ colorScheme: "dark" });
    await expect(field(app, "Name")).toHaveCSS("color", "rgb(255, 255, 255)");
    await expectTheme(app, "dark");
    await app.keyboard.type("sored");
    await expect(field(app, "Name")).toHaveValue("Sponsored");

    await app.goto("/settings");
    await expect(radio(app, "System")).toBeChecked();
    await radio(app, "Light").click();
    await expectTheme(app, "light");
    await radio(app, "System").click();
    await expectTheme(app, "dark");
});

test("an unreadable stored value falls back to the system's theme", async ({ page }) => {
    await page.emulateMedia({ colorScheme: "dark" });
    await page.goto("/");
    for (const stored of ["{not json", "null", '{"state":{"theme":"sepia"},"version":0}']) {
        await expect(field(page, "Email")).toBeVisible();
        await page.evaluate((value) => localStorage.setItem("preferences", value), stored);
        await page.reload();
        await expectTheme(page, "dark");
    }
});

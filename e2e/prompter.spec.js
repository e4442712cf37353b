import {
    button,
    card,
    dialog,
    expect,
    field,
    goBack,
    heading,
    radio,
    syncNow,
    test,
    touchDrag,
} from "./support/index.js";
import { openIdeaWith, openPrompterOn } from "./support/production.js";
import {
    LINE,
    passage,
    risen,
    script,
    skipCountdown,
    slider,
    STEPS,
    timeLeft,
} from "./support/prompter.js";

const MUTED = "rgb(97, 97, 97)";

const mirror = (page) => page.getByRole("switch", { name: "Mirror" });

const expectOnReadingLine = (page, text) =>
    expect.poll(async () => Math.abs(await risen(page, text))).toBeLessThan(2);

const isFlipped = (locator) =>
    locator.evaluate((element) => {
        let scale = 1;
        for (let node = element; node; node = node.parentElement) {
            scale *= new DOMMatrix(getComputedStyle(node).transform).a;
        }
        return scale < 0;
    });

async function stepDown(page, lines) {
    for (let line = 0; line < lines; line++) await button(page, "Next line").click();
}

test("the newest, the chosen or the opened version is shown", async ({ app, account }) => {
    await openIdeaWith(app, account, [
        { format: "story", hook: "Story hook", body: "Story script" },
        { format: "s60", hook: "Minute hook", body: "Minute script" },
    ]);
    await button(app, "Teleprompter").click();
    await expect(script(app)).toContainText("Minute hookMinute script");
    await goBack(app);

    await radio(app, /Story/).click();
    await button(app, "Teleprompter").click();
    await expect(script(app)).toContainText("Story hookStory script");
    await goBack(app);

    await card(app, "60 seconds").click();
    await field(app, "Script").fill("Just typed");
    await button(app, "More actions").click();
    await button(dialog(app), "Teleprompter").click();
    await expect(script(app)).toContainText("Minute hookJust typed");
});

test("without a version it asks for a script", async ({ app, account }) => {
    await openIdeaWith(app, account, []);
    await button(app, "Teleprompter").click();
    await expect(app.getByText("Add a script first")).toBeVisible();
    await expect(button(app, "Play")).toBeHidden();
});

test("size, speed and mirror are set by keyboard and remembered", async ({ app, account }) => {
    await openPrompterOn(app, account, STEPS);
    await slider(app, "Text size").press("End");
    await button(app, "Larger text").click();
    await expect(slider(app, "Text size")).toHaveValue("96");
    for (let size = 96; size > 73; size--) await slider(app, "Text size").press("ArrowLeft");
    await button(app, "Smaller text").press("Enter");
    await slider(app, "Speed").press("Home");
    await button(app, "Faster").press("Enter");
    await mirror(app).press("Space");
    await goBack(app);

    for (const reopen of [() => button(app, "Teleprompter").click(), () => app.reload()]) {
        await reopen();
        await expect(passage(app, "Start")).toHaveCSS("font-size", "72px");
        await expect(slider(app, "Speed")).toHaveAttribute("aria-valuetext", "2 lines per 10 s");
        expect(await isFlipped(passage(app, "Start"))).toBe(true);
        expect(await isFlipped(button(app, "Play"))).toBe(false);
    }
});

test("a tap, a clicker and Sections move through a take", async ({ app, account }) => {
    const body = `# Intro\n[wave] ${STEPS.body}\n# Sponsor\nGrab [my guide](https://example.com/g)\n${STEPS.body}`;
    await openPrompterOn(app, account, { hook: "Start", body });
    for (const text of ["Intro", "[wave]"])
        await expect(passage(app, text)).toHaveCSS("color", MUTED);
    await expect(passage(app, "Start")).not.toHaveCSS("color", MUTED);

    await button(app, "Sections").click();
    await button(dialog(app), "Sponsor, starts at 2:00, lasts 2:01").click();
    await expectOnReadingLine(app, "Sponsor");
    await expect(timeLeft(app)).toHaveText("2:02 left");
    await expect(script(app)).toContainText("Grab my guideStep 1");

    await mirror(app).click();
    await app.keyboard.press("PageDown");
    await expect.poll(() => risen(app, "Sponsor")).toBeCloseTo(2 * LINE, 0);
    await app.keyboard.press("PageUp");
    await app.keyboard.press("ArrowUp");
    await expect(timeLeft(app)).toHaveText("1:51 left");

    const title = heading(app, "Lighting tips");
    await app.keyboard.press("Space");
    await expect(title).toBeHidden();
    await expect(mirror(app).locator("..")).toHaveCSS("opacity", "0.15");
    await expect(mirror(app)).toBeChecked();
    await script(app).tap();
    await expect(title).toBeVisible();
    await script(app).click();
    await expect(button(app, "Pause")).toBeVisible();
    await expect(button(app, "Skip countdown")).toBeHidden();
});

test("the line is kept through rotating, resizing and mirroring", async ({ app, account }) => {
    await openPrompterOn(app, account, STEPS);
    await stepDown(app, 2 + 2 * 11);
    await expectOnReadingLine(app, "Step 12:");

    await app.setViewportSize({ width: 844, height: 390 });
    await expect(passage(app, "Step 12:")).toHaveCSS("height", `${LINE}px`);
    await expectOnReadingLine(app, "Step 12:");
    for (const name of ["Back", "Slower", "Larger text", "Play", "Next line"]) {
        await expect(button(app, name)).toBeInViewport({ ratio: 1 });
    }
    expect((await script(app).boundingBox()).height).toBeGreaterThan(240);

    for (const size of ["96", "24"]) {
        await slider(app, "Text size").fill(size);
        await expect(passage(app, "Step 12:")).toHaveCSS("font-size", `${size}px`);
        await expectOnReadingLine(app, "Step 12:");
    }
    await mirror(app).click();
    await expectOnReadingLine(app, "Step 12:");
});

test("dragging goes to a line for a retake, and Restart to the top", async ({ app, account }) => {
    await openPrompterOn(app, account, STEPS);
    await touchDrag(app, { x: 200, y: 600 }, { x: 200, y: 200 }, { hold: 0 });
    await expect.poll(() => risen(app, "Start")).toBeGreaterThan(300);
    await touchDrag(app, { x: 200, y: 300 }, { x: 200, y: 500 }, { hold: 0 });
    await expect.poll(() => risen(app, "Start")).toBeLessThan(250);
    await button(app, "Restart").click();
    await expectOnReadingLine(app, "Start");
});

test("each paragraph runs in its own direction", async ({ app, account }) => {
    const body = "1. مرحبا بكم!\nThen English.\n“שלום” iPhone";
    await openPrompterOn(app, account, { hook: "Hello", body });
    for (const [text, direction, side] of [
        ["مرحبا", "rtl", "right"],
        ["Then English", "ltr", "left"],
        ["שלום", "rtl", "right"],
    ]) {
        await expect(passage(app, text)).toHaveCSS("direction", direction);
        await expect(passage(app, text)).toHaveCSS("text-align", side);
    }
});

test("a sync changes the text only after the take", async ({ app, account }) => {
    const { versionIds } = await openPrompterOn(app, account, STEPS);
    await slider(app, "Speed").fill("1");
    await button(app, "Play").click();
    await skipCountdown(app);
    await account.update("versions", versionIds[0], { hook: "Rewritten" }, { hook: "Start" });
    const pulled = app.waitForResponse(
        async (reply) =>
            reply.url().includes("/sync/pull") && (await reply.text()).includes("Rewritten"),
    );
    await syncNow(app);
    await pulled;
    const before = await risen(app, "Start");
    await expect.poll(() => risen(app, "Start")).toBeGreaterThan(before + 10);

    await button(app, "Restart").click();
    await expectOnReadingLine(app, "Rewritten");
});

test("it works offline, without the sync banner", async ({ app, account, server }) => {
    await openIdeaWith(app, account, [STEPS]);
    server.setOffline(true);
    await syncNow(app);
    const banner = app.getByText("Offline – changes saved on device");
    await expect(banner).toBeVisible();
    await button(app, "Teleprompter").click();
    await expect(passage(app, "Start")).toBeVisible();
    await expect(banner).toBeHidden();
    await goBack(app);
    await expect(banner).toBeVisible();
});

test("the longest script is drawn a stretch at a time", async ({ app, account }) => {
    const sentences = Array.from({ length: 8000 }, (_, index) => `Sentence ${index} goes on here.`);
    await openPrompterOn(app, account, { hook: "Start", body: sentences.join(" ").slice(0, 2e5) });
    await script(app).hover();
    await expect(async () => {
        await app.mouse.wheel(0, 3000);
        expect(await script(app).textContent()).toContain("Sentence 300 ");
    }).toPass({ intervals: [50] });
    expect((await script(app).textContent()).length).toBeLessThan(5000);
});

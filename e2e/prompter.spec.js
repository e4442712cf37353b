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

const LINE = 52;
const MUTED = "rgb(97, 97, 97)";
const STEPS = {
    hook: "Start",
    body: Array.from({ length: 60 }, (_, index) => `Step ${index + 1}: move the lamp.`).join("\n"),
};

const script = (page) => page.getByTestId("script");
const passage = (page, text) => script(page).getByText(text);
const slider = (page, name) => page.getByRole("slider", { name });
const mirror = (page) => page.getByRole("switch", { name: "Mirror" });
const matchTime = (page) => page.getByRole("switch", { name: "Match read time" });
const timeLeft = (page) => page.getByRole("timer");

/** How far a passage's top has risen above the reading line. */
async function risen(page, text) {
    const line = await page.getByTestId("reading-line").boundingBox();
    return line.y - (await passage(page, text).boundingBox()).y;
}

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

// Without Playwright's wait for a frame, since some tests hand those out themselves.
async function skipCountdown(page) {
    await button(page, "Skip countdown").dispatchEvent("click");
    await expect(button(page, "Skip countdown")).toBeHidden();
}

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

/** Replaces the display's frames with ones that the test hands out, at times of its choice. */
async function takeOverFrames(page) {
    await page.evaluate(async () => {
        // Work that was queued for a real frame must not be overtaken by the test's.
        await new Promise((done) => requestAnimationFrame(() => requestAnimationFrame(done)));
        const waiting = new Map();
        let [now, lastId] = [performance.now(), 1e6];
        window.requestAnimationFrame = (callback) => waiting.set(++lastId, callback) && lastId;
        window.cancelAnimationFrame = (id) => waiting.delete(id);
        window.showFrames = async (gaps) => {
            for (const gap of gaps) {
                now += gap;
                const callbacks = [...waiting.values()];
                waiting.clear();
                callbacks.forEach((callback) => callback(now));
                await Promise.resolve();
            }
        };
    });
    return (gaps) => page.evaluate((list) => window.showFrames(list), gaps);
}

const frames = (hertz, seconds) => Array(Math.round(hertz * seconds)).fill(1000 / hertz);

for (const [display, speed, gaps] of [
    ["60 Hz", 5, frames(60, 10)],
    ["120 Hz", 1, frames(120, 10)],
    ["60 Hz with a stall", 10, [...frames(60, 5), 200, ...frames(60, 4.8)]],
]) {
    test(`speed ${speed} covers as many lines in 10 s at ${display}`, async ({ app, account }) => {
        await openPrompterOn(app, account, STEPS);
        await matchTime(app).click();
        await slider(app, "Speed").fill(String(speed));
        const show = await takeOverFrames(app);
        await button(app, "Play").press("Enter");
        await skipCountdown(app);
        await show([0, 0, ...gaps]);
        await button(app, "Pause").press("Enter");
        await expect(button(app, "Play")).toBeVisible();
        await show(frames(60, 2));
        expect((await risen(app, "Start")) / (speed * LINE)).toBeCloseTo(1, 2);
    });
}

test("matched to read time, 150 words take a minute at any size", async ({ app, account }) => {
    const part = "Move the lamp a bit. ".repeat(5);
    await openPrompterOn(app, account, { body: `${part}\n\n[cut]\n`.repeat(6) });
    await expect(matchTime(app)).toBeChecked();
    await expect(timeLeft(app)).toHaveText("1:00 left");
    await slider(app, "Text size").fill("72");
    await expect(passage(app, part).first()).toHaveCSS("font-size", "72px");
    await expect(timeLeft(app)).toHaveText("1:00 left");

    const show = await takeOverFrames(app);
    await button(app, "Play").press("Enter");
    await skipCountdown(app);
    await show([0, 0]);
    for (let second = 0; second < 59; second++) await show(frames(20, 1));
    await show(frames(20, 0.5));
    await expect(timeLeft(app)).toHaveText("0:01 left");
    await show(frames(20, 0.7));
    await expect(button(app, "Again")).toBeVisible();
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

test("it counts down, stops at the end and plays again from the top", async ({ app, account }) => {
    await openPrompterOn(app, account, { hook: "Go", body: "Now" });
    await expect(timeLeft(app)).toHaveText("0:01 left");
    await slider(app, "Speed").fill("10");
    await expect(matchTime(app)).not.toBeChecked();
    await expect(timeLeft(app)).toHaveText("0:03 left");
    await button(app, "Play").click();
    await expect(button(app, "Skip countdown")).toHaveText("1");
    await expect(timeLeft(app)).toHaveText("0:03 left");
    await expect(timeLeft(app)).toHaveText("0:00 left");
    await slider(app, "Speed").fill("1");
    await button(app, "Again").click();
    await skipCountdown(app);
    await expect(timeLeft(app)).toHaveText(/0:2\d left/);
    await button(app, "Restart").click();
    await expect(timeLeft(app)).toHaveText("0:30 left");
    await expect(button(app, "Play")).toBeVisible();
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

import { button, card, expect, test } from "./support/index.js";
import { openIdeaWith, openPrompterOn } from "./support/production.js";
import {
    LINE,
    matchTime,
    passage,
    risen,
    skipCountdown,
    slider,
    STEPS,
    timeLeft,
} from "./support/prompter.js";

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

test("the time left starts at the time that the editor shows", async ({ app, account }) => {
    await openIdeaWith(app, account, [{ body: "word ".repeat(36) }]);
    await expect(card(app, "60 seconds")).toContainText("0:14");
    await button(app, "Teleprompter").click();
    await expect(timeLeft(app)).toHaveText("0:14 left");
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

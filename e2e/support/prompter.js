import { button, expect } from "./index.js";

export const LINE = 52;
export const STEPS = {
    hook: "Start",
    body: Array.from({ length: 60 }, (_, index) => `Step ${index + 1}: move the lamp.`).join("\n"),
};

export const script = (page) => page.getByTestId("script");
export const passage = (page, text) => script(page).getByText(text);
export const slider = (page, name) => page.getByRole("slider", { name });
export const matchTime = (page) => page.getByRole("switch", { name: "Match read time" });
export const timeLeft = (page) => page.getByRole("timer");

/** How far a passage's top has risen above the reading line. */
export async function risen(page, text) {
    const line = await page.getByTestId("reading-line").boundingBox();
    // A dimmed part is a span, whose own top depends on the font.
    const block = passage(page, text).locator("xpath=ancestor-or-self::div[1]");
    return line.y - (await block.boundingBox()).y;
}

// Without Playwright's wait for a frame, since some tests hand those out themselves.
export async function skipCountdown(page) {
    await button(page, "Skip countdown").dispatchEvent("click");
    await expect(button(page, "Skip countdown")).toBeHidden();
}

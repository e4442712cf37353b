const PRESS_MS = 20;

const centreOf = ({ x, y, width, height }) => ({ x: x + width / 2, y: y + height / 2 });

/** Where a locator is, once it could be pressed there. */
export async function spotOf(target) {
    await target.hover();
    return centreOf(await target.boundingBox());
}

/**
 * Plays touches on their own clock, without waiting for the page as `click` and `tap` do. Each is
 * { x, y }, with the ms that it lasts (`hold`) and that pass before it (`gap`).
 */
export async function playTouches(page, touches) {
    const session = await page.context().newCDPSession(page);
    const sent = [];
    let time = Date.now();
    async function send(wait, type, touchPoints) {
        time += wait;
        await new Promise((due) => setTimeout(due, time - Date.now()));
        const event = { type, touchPoints, timestamp: time / 1000 };
        sent.push(session.send("Input.dispatchTouchEvent", event));
    }
    for (const { x, y, gap = 0, hold = PRESS_MS } of touches) {
        await send(gap, "touchStart", [{ x, y }]);
        await send(hold, "touchEnd", []);
    }
    await Promise.all(sent);
    await session.detach();
}

/** Two taps on a locator, the second a little off, and then waits until taps count again. */
export async function doubleTap(page, target, gap = 120) {
    const { x, y } = await spotOf(target);
    await playTouches(page, [
        { x, y },
        { x: x + 4, y: y + 3, gap },
    ]);
    await page.getByTestId("tap-shield").waitFor({ state: "detached" });
}

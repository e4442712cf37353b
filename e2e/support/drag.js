const HOLD_MS = 700;
const FRAME_MS = 16;

async function pointOf(target) {
    if (typeof target === "function") return pointOf(await target());
    if (!target.boundingBox) return target;
    const { x, y, width, height } = await target.boundingBox();
    return { x: x + width / 2, y: y + height / 2 };
}

async function drag(page, pointer, from, to, { hold = HOLD_MS, steps = 12, cancel, beforeDrop }) {
    await from.scrollIntoViewIfNeeded?.();
    // A press on the spot of the last one would count as a double tap.
    await page.getByTestId("tap-shield").waitFor({ state: "detached" });
    let point = await pointOf(from);
    await pointer.down(point);
    await page.waitForTimeout(hold);
    for (const stop of [to].flat()) {
        const [start, end] = [point, await pointOf(stop)];
        for (let step = 1; step <= steps; step++) {
            const along = (axis) => start[axis] + ((end[axis] - start[axis]) * step) / steps;
            point = { x: along("x"), y: along("y") };
            await pointer.move(point);
            await page.waitForTimeout(FRAME_MS);
        }
    }
    await beforeDrop?.();
    await (cancel ? pointer.cancel() : pointer.up());
}

/**
 * Holds a finger on `from`, moves it to `to` and lifts it. Each is a locator or `{ x, y }`. `to`
 * may also be a list of stops, and a stop may be an async function that waits and then gives one.
 * Options: `hold` in ms (0 makes a swipe), `steps`, `beforeDrop` and `cancel`.
 */
export async function touchDrag(page, from, to, options = {}) {
    const session = await page.context().newCDPSession(page);
    const send = (type, ...touchPoints) =>
        session.send("Input.dispatchTouchEvent", { type, touchPoints });
    const finger = {
        down: (point) => send("touchStart", point),
        move: (point) => send("touchMove", point),
        up: () => send("touchEnd"),
        cancel: () => send("touchCancel"),
    };
    await drag(page, finger, from, to, options);
    await session.detach();
}

/** The same as touchDrag, with the mouse. It cancels with Escape. */
export function mouseDrag(page, from, to, options = {}) {
    const move = ({ x, y }) => page.mouse.move(x, y);
    const up = () => page.mouse.up();
    const mouse = {
        down: (point) => move(point).then(() => page.mouse.down()),
        move,
        up,
        cancel: () => page.keyboard.press("Escape").then(up),
    };
    return drag(page, mouse, from, to, options);
}

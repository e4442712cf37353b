import { edgeScrollStep } from "../edgeScroll.js";

const stepAt = (x, { ms = 16, carried = 100 } = {}) =>
    edgeScrollStep({ pointer: { x }, bounds: { left: 0, right: 360 }, travel: { x: carried }, ms });

test("a second at the edge scrolls about two columns at any frame rate", () => {
    for (const rate of [20, 60, 120])
        expect(stepAt(360, { ms: 1000 / rate }) * rate).toBeCloseTo(600);
});

test("the pace eases in towards either edge, and a stall makes no leap", () => {
    expect(stepAt(180)).toBe(0);
    expect(stepAt(328)).toBeCloseTo(stepAt(360) / 2);
    expect(stepAt(-40)).toBeCloseTo(-stepAt(360));
    expect(stepAt(360, { ms: 3000 })).toBeCloseTo(60);
});

test("a card that is only lifted beside the edge does not scroll", () => {
    expect(stepAt(350, { carried: 3 })).toBe(0);
});

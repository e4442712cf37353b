import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { labelColorOn, parseHexColor, SWATCHES, unusedColor, vanishesOn } from "../colors.js";
import { NEUTRAL_COLOR, STARTER_STATUSES } from "../starters.js";

// WCAG's formula, written out so that the library is not checked against itself.
function luminance(hex) {
    const [r, g, b] = hex.match(/\w\w/g).map((pair) => {
        const channel = parseInt(pair, 16) / 255;
        return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
    });
    return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

function contrast(a, b) {
    const [darker, lighter] = [luminance(a), luminance(b)].sort((x, y) => x - y);
    return (lighter + 0.05) / (darker + 0.05);
}

test("the label on any colour reaches 4.5:1", () => {
    const anyColor = fc
        .noBias(fc.integer({ min: 0, max: 0xffffff }))
        .map((n) => `#${n.toString(16).padStart(6, "0")}`);
    fc.assert(
        fc.property(anyColor, (color) => contrast(color, labelColorOn(color)) >= 4.5),
        {
            seed: 3,
            numRuns: 20_000,
            examples: [["#FFD700"], ["#000080"], ["#FFFFFF"], ["#000000"], ["#767676"]],
        },
    );
});

test("only a colour close to its surface vanishes", () => {
    assert.equal(vanishesOn("#FFFFFF", "#F5F5F5"), true);
    assert.equal(vanishesOn("#000080", "#232323"), true);
    assert.equal(vanishesOn("#000080", "#FFFFFF"), false);
    assert.equal(vanishesOn("#FFD700", "#232323"), false);
});

test("a hex colour is taken as people type it", () => {
    for (const typed of ["f00", "#F00", "#FF0000", " ff0000 ", "# ff 00 00\n", "＃ｆ００"]) {
        assert.equal(parseHexColor(typed), "#FF0000", typed);
    }
    for (const typed of ["", "#", "red", "#ff00", "#ff00000", "#ff000080", "##f00", "ggg"]) {
        assert.equal(parseHexColor(typed), null, typed);
    }
});

test("a new colour is one that is not in use, however that was written", () => {
    assert.equal(unusedColor(["#ef4444"]), SWATCHES[1].color);

    const used = STARTER_STATUSES.map(({ color }) => color);
    while (used.length < 60) used.push(unusedColor(used));
    assert.equal(new Set(used).size, 60);
    assert.equal(used.includes(NEUTRAL_COLOR), false);
});

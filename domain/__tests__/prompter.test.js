import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import {
    hasScript,
    lineHeightFor,
    movePlace,
    offsetOf,
    paceOf,
    spendTime,
    splitScript,
    stackPassages,
    stretchAround,
} from "../prompter.js";

const textsOf = (hook, body) => splitScript({ hook, body }).map(({ text }) => text);
const lettersOf = (text) => text.replace(/[\s\u200E\u200F]/g, "");

test("the hook comes first, and runs of blank lines become one", () => {
    assert.deepEqual(textsOf(" Hook \n", "\r\nOne\r\n \r\n\r\nTwo\n\n"), [
        "Hook",
        "",
        "One",
        "",
        "Two",
    ]);
    assert.deepEqual(textsOf("", "Only"), ["Only"]);
    assert.deepEqual(textsOf("Only", ""), ["Only"]);
    assert.equal(hasScript({ hook: " ", body: "\n" }), false);
});

test("a long paragraph is cut after a sentence, and never inside a character", () => {
    for (const unit of ["Move the lamp a bit. ", "灯光技巧很重要。", "👩‍👩‍👧", "🎬", "word "]) {
        const texts = textsOf("", unit.repeat(200));
        assert.ok(texts.length > 1);
        for (const text of texts) assert.equal(text.replaceAll(unit.trim(), "").trim(), "");
    }
});

test("one endless character is still cut into full passages", () => {
    assert.equal(textsOf("", `a${"\u0301".repeat(2000)}`).length, 9);
});

test("no text is lost or reordered, and no passage is long", () => {
    const piece = fc.oneof(fc.string({ unit: "binary" }), fc.constantFrom(". ", "\n", "שלום "));
    const text = fc.array(piece, { maxLength: 150, size: "max" }).map((parts) => parts.join(""));
    fc.assert(
        fc.property(text, text, (hook, body) => {
            const texts = textsOf(hook, body);
            assert.equal(lettersOf(texts.join("")), lettersOf(hook + body));
            assert.ok(texts.every(({ length }) => length <= 242));
        }),
        { seed: 1, numRuns: 50 },
    );
});

test("every piece of a paragraph keeps the direction of its first letter", () => {
    const [first, second, english] = splitScript({
        hook: "",
        body: `1. שלום ${"word ".repeat(60)}\nHello שלום`,
    });
    assert.deepEqual([first.direction, second.direction, english.direction], ["rtl", "rtl", "ltr"]);
    assert.match(second.text, /^\u200Fword/);
});

const LONG = splitScript({ hook: "Go", body: "A line.\n".repeat(25_000) });
const FIT = { size: 40, width: 340 };

function play(gaps, speed) {
    const stretch = stretchAround(stackPassages(LONG, {}, FIT), 0);
    let [place, owed, longestStep] = [0, 0, 0];
    for (const gap of gaps) {
        const time = spendTime(owed, gap);
        owed = time.owed;
        longestStep = Math.max(longestStep, time.spend);
        place = movePlace(stretch, place, time.spend * paceOf(speed, FIT.size));
    }
    return { lines: offsetOf(stretch, place) / lineHeightFor(FIT.size), longestStep };
}

const frames = (hertz, seconds) => Array(Math.round(hertz * seconds)).fill(1000 / hertz);

test("ten seconds cover as many lines as the speed, on any display and without a leap", () => {
    const stalled = [...frames(60, 5), 200, ...frames(60, 4.8)];
    for (const gaps of [frames(60, 10), frames(120, 10), frames(20, 10), stalled]) {
        for (const speed of [1, 5, 10]) {
            const { lines, longestStep } = play(gaps, speed);
            assert.ok(Math.abs(lines / speed - 1) < 0.01, `${lines} lines at speed ${speed}`);
            assert.ok(longestStep < 70);
        }
    }
});

test("a device that slept does not skip ahead", () => {
    assert.ok(play([60_000, ...frames(60, 1)], 10).lines < 1.6);
});

test("a place names the same passage at any size, and stays within the script", () => {
    for (const size of [24, 96]) {
        const tops = stackPassages(LONG, { 3: 500 }, { ...FIT, size });
        const stretch = stretchAround(tops, 20_000);
        assert.ok(stretch.tops.length < 250);
        assert.equal(offsetOf(stretch, 20_000), tops[20_000]);
        assert.equal(movePlace(stretchAround(tops, 0), 0.5, -1000), 0);
        const last = LONG.length - 1;
        assert.equal(movePlace(stretchAround(tops, last), last, 1000), LONG.length);
    }
});

import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import {
    hasScript,
    lineHeightFor,
    movePlace,
    offsetOf,
    spendTime,
    stackPassages,
    stretchAround,
    timesAtSpeed,
    timesOfSpeech,
} from "../prompter.js";
import { measureScript } from "../readTime.js";
import { sectionsOf } from "../script/outline.js";
import { passagesOf } from "../script/passages.js";
import { readScript } from "../script/reader.js";

const splitScript = (script) => passagesOf(readScript(script));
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
    const letters = fc
        .string({ unit: "binary" })
        .map((text) => text.replace(/[\p{C}\p{P}\p{S}]/gu, "🎬"));
    const piece = fc.oneof(letters, fc.constantFrom(". ", "\n", "שלום ", "[cue] "));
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
    const clock = { first: 0, tops: timesAtSpeed(stretch.tops, { speed, size: FIT.size }) };
    let [place, owed, longestStep] = [0, 0, 0];
    for (const gap of gaps) {
        const time = spendTime(owed, gap);
        owed = time.owed;
        longestStep = Math.max(longestStep, time.spend);
        place = movePlace(clock, place, time.spend);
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

test("cues, headings and addresses stay silent when a long line is cut", () => {
    const cue = `[${"slow pour ".repeat(40)}]`;
    const parts = splitScript({
        hook: "",
        body: `# Intro\n${"Say this. ".repeat(20)}${cue} Then this.`,
    }).flatMap((passage) => passage.parts);
    const said = (spoken) =>
        lettersOf(parts.map((part) => (part.spoken === spoken ? part.text : "")).join(""));
    assert.equal(said(false), lettersOf(`Intro${cue}`));
    assert.equal(said(true), lettersOf(`${"Say this. ".repeat(20)}Then this.`));
});

const PARAGRAPH = `${"Move the lamp a bit. ".repeat(5)}\n\n[cut]\n`;
const MINUTE = { hook: "", body: `${PARAGRAPH.repeat(2)}# Sponsor\n${PARAGRAPH.repeat(4)}` };

for (const fit of [FIT, { size: 72, width: 327 }, { size: 24, width: 1232 }]) {
    test(`matched to speech at ${fit.size} pt, 150 words take a minute and sections start on time`, () => {
        const passages = splitScript(MINUTE);
        const tops = stackPassages(passages, { 3: 900 }, fit);
        const times = timesOfSpeech(tops, passages);
        const sponsor = times[passages.findIndex((passage) => passage.startsSection)];
        assert.equal(Math.round(times.at(-1)), 60_000);
        assert.equal(Math.round(sponsor), sectionsOf(readScript(MINUTE))[0].start * 1000);
    });
}

test("matched to speech, any script takes its read time and never leaps", () => {
    const line = fc.constantFrom("", "# Part", "[cue]", "Hi.", "灯光技巧", "word ".repeat(70));
    fc.assert(
        fc.property(fc.array(line, { maxLength: 40 }), (lines) => {
            const script = { hook: "Go", body: lines.join("\n") };
            const passages = splitScript(script);
            const times = timesOfSpeech(stackPassages(passages, {}, FIT), passages);
            assert.ok(Math.abs(times.at(-1) - measureScript(script).seconds * 1000) < 1);
            assert.ok(times.slice(1).every((time, index) => time > times[index]));
        }),
        { seed: 2 },
    );
});

test("a script of cues alone has no speech to keep pace with", () => {
    const passages = splitScript({ hook: "", body: "[wave]" });
    assert.equal(timesOfSpeech(stackPassages(passages, {}, FIT), passages), null);
});

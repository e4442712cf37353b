import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { carryPosition, changesWordAt } from "../caret.js";
import { rowsOf } from "../rows.js";
import { compareTexts } from "../words.js";

const compare = (before, after) => compareTexts([[before, after]], Infinity);
const SIGNS = { removed: "[]", added: "{}" };

/** The rows as text: [removed] {added} <folded>. */
const shown = (before, after) =>
    rowsOf(compare(before, after).pieces[0]).map(({ spans, label }) =>
        spans
            ? spans.map(({ text, mark }) => SIGNS[mark]?.split("").join(text) ?? text).join("")
            : `<${label}>`,
    );

const lines = (count, line) => Array.from({ length: count }, (_, index) => line(index)).join("\n");

for (const [before, after, marked] of [
    ["Use code BREW15 today.", "Use code BREW20 today.", "Use code [BREW15] {BREW20} today."],
    [
        "This kettle is the best on the market.",
        "This kettle fixed my mornings.",
        "This kettle [is the best on the market] {fixed my mornings}.",
    ],
    ["One lamp.", "One small lamp.", "One {small }lamp."],
    ["灯光技巧很重要", "灯光设置很重要", "灯光[技巧] {设置}很重要"],
    ["Go 👍🏽 now", "Go 👍🏿 now", "Go [👍🏽] {👍🏿} now"],
    ["One. Two.", "One.\nTwo.", "One.[·]{¶\n}Two."],
    ["", "New", "{New}"],
]) {
    test(`marks ${JSON.stringify(marked)}`, () => assert.deepEqual(shown(before, after), [marked]));
}

test("folds the lines between changes, and counts the changes", () => {
    const before = lines(70, (index) => `Line ${index} stays as it is.`);
    const after = before.replace("Line 0", "Row 0").replace("40 stays", "40 goes");
    assert.deepEqual(shown(before, after), [
        "[Line] {Row} 0 stays as it is.",
        "<39 unchanged lines>",
        "Line 40 [stays] {goes} as it is.",
        "<29 unchanged lines>",
    ]);
    assert.equal(compare(before, after).count, 2);
    assert.deepEqual(
        [shown(before, before), compare(before, before).count],
        [["<70 unchanged lines>"], 0],
    );
});

test("folds within one long paragraph", () => {
    const before = Array.from({ length: 2000 }, (_, index) => `w${index}`).join(" ");
    const [start, middle, end] = shown(before, before.replace("w1000", "changed"));
    assert.match(start + end, /^<9\d\d unchanged words><9\d\d unchanged words>$/);
    assert.match(middle, /^w\d+ .* \[w1000\] \{changed\} .* w\d+$/);
});

test("a word that was replaced in every sentence is marked in each", () => {
    const script = (name) => lines(1000, (index) => `Step ${index} needs the ${name} again.`);
    assert.equal(compare(script("kettle"), script("grinder")).count, 1000);
});

test("scripts that share only common words are unrelated, and a cut of a long one is not", () => {
    const coffee = "The water is too hot for the beans, and the cup tastes sour.";
    assert.ok(!compare(coffee, "Put the lamp above your eyes and swing it to the side.").related);
    assert.ok(compare(`${lines(70, (index) => `Line ${index}.`)}\n${coffee}`, coffee).related);
});

test("the pieces make up both texts, and the rows drop no word, also when time is up", () => {
    const unit = fc.constantFrom("a", "bb", "光", "🎬", " ", " ", ". ", "\n", "c ".repeat(90));
    const text = fc.string({ unit, maxLength: 40, size: "max" });
    const letters = (texts) => texts.join("").replace(/[\s·¶]/g, "");
    const property = fc.property(text, text, text, text, fc.boolean(), (a, b, c, d, hasTime) => {
        const pair = [a + b + d, a + c + d];
        const [pieces] = compareTexts([pair], hasTime ? Infinity : 0).pieces;
        const spans = rowsOf(pieces).flatMap((row) => row.spans ?? { text: row.folded });
        for (const [index, side] of ["removed", "added"].entries()) {
            assert.equal(pieces.map((piece) => piece.same ?? piece[side]).join(""), pair[index]);
            const ofSide = spans.filter(({ mark = side }) => mark === side);
            assert.equal(letters(ofSide.map((span) => span.text)), letters([pair[index]]));
        }
    });
    fc.assert(property, { seed: 2027, numRuns: 500 });
});

for (const [before, after] of [
    ["a\nb|b\nc", "longer a\nnew\nb|b\nlonger c"],
    ["a\nb\nc|", "c|\nd"],
    ["one two| three", "zero one two| three"],
    ["one|", "one| two"],
    ["a long line| here", "short|"],
    ["a\ngo|ne\nc", "a\n|c"],
]) {
    test(`the caret goes from ${JSON.stringify(before)} to ${JSON.stringify(after)}`, () => {
        const texts = [before, after].map((text) => text.replace("|", ""));
        assert.equal(carryPosition(before.indexOf("|"), ...texts), after.indexOf("|"));
    });
}

test("only a change to the word at the caret counts as one", () => {
    const changes = (after) => changesWordAt("first\nni ha".length, "first\nni ha\nlast", after);
    assert.deepEqual(
        ["FIRST!\nni ha\nLAST", "first\nNI ha\nlast", "first\nni hao\nlast", "other"].map(changes),
        [false, false, true, true],
    );
});

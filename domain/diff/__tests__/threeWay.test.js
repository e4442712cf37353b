import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { createTextMerger, mergeTexts } from "../threeWay.js";

/** Lines are written with | between them. Gives the outcome, having checked it both ways round. */
function merge(...texts) {
    const [base, ours, theirs] = texts.map((text) => text.replaceAll("|", "\n"));
    const merged = mergeTexts(base, ours, theirs);
    assert.equal(mergeTexts(base, theirs, ours), merged);
    return merged && merged.replaceAll("\n", "|");
}

for (const [name, base, ours, theirs, merged] of [
    ["two paragraphs", "a||b||c", "A||b||c", "a||b||C", "A||b||C"],
    ["neighbouring lines", "a|b", "A|b", "a|B", "A|B"],
    ["a last line and one added after it", "a|b", "a|B", "a|b|c", "a|B|c"],
    ["a new paragraph beside an edit", "a||b", "a||new||b", "a||B", "a||new||B"],
    ["a deletion and an edit", "a||b||c", "a||c", "a||b||C", "a||C"],
    ["the same fix and another each", "a|b|c|d|e", "A|b|C|d|e", "a|b|C|d|E", "A|b|C|d|E"],
    ["edits around a repeated cue", "[x]|a|[x]|b", "[x]|A|[x]|b", "[x]|a|[x]|B", "[x]|A|[x]|B"],
    ["Windows line ends", "a\r|b\r|c", "A\r|b\r|c", "a\r|b\r|C", "A\r|b\r|C"],
]) {
    test(`merges ${name}`, () => assert.equal(merge(base, ours, theirs), merged));
}

for (const [name, ...texts] of [
    ["one line", "a b|c", "A b|c", "a B|c"],
    ["an edit of a deleted line", "a|b|c", "a|c", "a|B|c"],
    ["two additions at one place", "a", "a|one", "a|one two"],
    ["one sentence at two stages, beside an edit", "a|b", "A|one|b", "a|one two|b"],
    ["a line moved to two places", "p|a|b|c|d", "a|b|p|c|d", "a|b|c|d|p"],
    ["a line pasted at two places", "a|b|c", "a|p|b|c", "a|b|c|p"],
    ["edits of repeated lines", "la|la|la|la", "lo|la|la|la", "la|la|la|lu"],
    ["each dropping a repeated line", "a|x|la|la|y|b", "A|x|la|y|b", "a|x|la|y|B"],
    ["an edit that started from nothing", "", "x", "a||b"],
    ["an edit of a text that was emptied", "a", "a|b", ""],
]) {
    test(`does not merge ${name}`, () => assert.equal(merge(...texts), null));
}

test("gives up on a diff that is too long, and on all once its time is used up", (t) => {
    const lines = (word) => Array.from({ length: 5000 }, (_, index) => word + index).join("\n");
    assert.equal(merge(`a|b|${lines("x")}`, `A|b|${lines("x")}`, `a|b|${lines("y")}`), null);

    let time = 0;
    t.mock.method(Date, "now", () => (time += 1));
    const mergeInTime = createTextMerger();
    const outcomes = Array.from({ length: 500 }, () => mergeInTime("a\nb", "A\nb", "a\nB"));
    assert.deepEqual([outcomes[0], outcomes.at(-1)], ["A\nB", null]);
});

test("a merge holds each new line once, and each old line unless a side took it out", () => {
    const edits = fc.array(fc.tuple(fc.constantFrom(0, 1), fc.nat(12), fc.constantFrom(0, 1, 2)), {
        maxLength: 3,
    });
    let merges = 0;
    const property = fc.property(
        fc.array(fc.boolean(), { minLength: 8 }),
        edits,
        edits,
        (...args) => {
            const base = args[0].map((blank, index) => (blank && index % 2 ? "" : `old ${index}`));
            const [ours, theirs] = args.slice(1).map((steps, side) =>
                steps.reduce((lines, [removed, at, added], step) => {
                    const news = [`new ${side} ${step}`, ""].slice(0, added);
                    return lines.toSpliced(at, removed, ...news);
                }, base),
            );
            const merged = merge(...[base, ours, theirs].map((lines) => lines.join("|")));
            if (merged === null) return;
            merges += 1;
            const kept = (line) =>
                !base.includes(line) || [ours, theirs].every((s) => s.includes(line));
            const expected = [...new Set([...ours, ...theirs])].filter(
                (line) => line && kept(line),
            );
            assert.deepEqual(merged.split("|").filter(Boolean).sort(), expected.sort());
        },
    );
    fc.assert(property, { seed: 2027, numRuns: 2000 });
    assert.ok(merges > 1000);
});

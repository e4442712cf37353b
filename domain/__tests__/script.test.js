import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { countSlides, sectionsOf } from "../script/outline.js";
import { passagesOf } from "../script/passages.js";
import { createScriptReader, readScript } from "../script/reader.js";

const read = (body, hook = "") => readScript({ hook, body });
const words = (count) => "word ".repeat(count);

/** The prompter's lines, with what is not spoken in angle brackets. */
const shown = (body) =>
    passagesOf(read(body)).map(({ parts }) =>
        parts.map(({ text, spoken }) => (spoken ? text : `<${text}>`)).join(""),
    );

for (const [body, ...lines] of [
    ["Grab [my free guide](https://example.com/guide) today", "Grab my free guide today"],
    [
        "## Intro\nHi [wave]\n* * *\nhttps://example.com/x.",
        "<Intro>",
        "Hi <[wave]>",
        "",
        "<example.com>.",
    ],
    ["#ad\n#1 mistake", "#ad", "#1 mistake"],
    ["one\vtwo\r\nthree\u2028four", "one", "two", "three", "four"],
    ["\uF0B7\tWell\x1Elit\u00A0stu\x1Fdio\uFFFC", "• Well\u2011lit studio"],
    ["This is **the** one", "This is the one"],
    ["Hi [slow\npour] there", "Hi <[slow]>", "<[pour]> there"],
    ["an [unclosed\ncue", "an [unclosed", "cue"],
]) {
    test(`${JSON.stringify(body)} reads as it should`, () => assert.deepEqual(shown(body), lines));
}

test("sections have a start, which counts the hook, and a length", () => {
    const body = `${words(10)}\r\n# Intro\n${words(50)}\n#ad\n\n## The **test**\n[cue]\n# End\n${words(25)}`;
    const sections = sectionsOf(read(body, words(15)));
    assert.deepEqual(
        sections.map(({ title, start, seconds }) => [
            title,
            Math.round(start),
            Math.round(seconds),
        ]),
        [
            ["Intro", 10, 20],
            ["The test", 30, 0],
            ["End", 30, 10],
        ],
    );
    assert.deepEqual(
        sections.map(({ offset }) => offset),
        ["# Intro", "## The", "# End"].map((heading) => body.indexOf(heading)),
    );
});

test("blank lines separate slides", () => {
    assert.equal(countSlides(read("\nOne\nstill one\n\n \n\nTwo\n\n---\n\nThree\n\n")), 3);
    assert.equal(countSlides(read("")), 0);
});

test("a keystroke reads its own paragraph and no other", () => {
    const paragraphs = Array.from({ length: 50 }, (_, index) => `Part ${index} [a\ncue] goes on.`);
    const reader = createScriptReader();
    const body = paragraphs.join("\nSame line.\n");
    const before = new Set(reader({ hook: "", body }).body);
    const after = reader({ hook: "", body: body.replace("Part 20", "Part 20!") }).body;
    assert.deepEqual(
        after.filter((line) => !before.has(line)).map(({ source }) => source),
        ["Part 20! [a\n"],
    );
});

test("after any edits, a script reads as it would afresh", () => {
    const piece = fc.constantFrom("a", "b ", "\n", "\r", "\v", "# ", "[", "]", "灯");
    const edit = fc.tuple(fc.nat(40), fc.nat(3), fc.string({ unit: piece, maxLength: 8 }));
    fc.assert(
        fc.property(fc.array(edit, { maxLength: 30, size: "max" }), (edits) => {
            const reader = createScriptReader();
            let body = "";
            for (const [at, removed, added] of edits) {
                body = body.slice(0, at) + added + body.slice(at + removed);
                assert.deepEqual(reader({ hook: "", body }), read(body));
            }
        }),
        { seed: 3, numRuns: 200 },
    );
});

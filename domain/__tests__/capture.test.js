import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { ideaFrom, isPasted, listedIdeas, MAX_LIST_ITEMS, sharedText } from "../capture.js";
import { findLinks, linkLabel } from "../links.js";
import { fieldError } from "../records.js";

const REEL = `https://www.example.com/reel/${"Ab3".repeat(32)}?igsh=a%20b`;
const titlesIn = (text) => listedIdeas(text)?.map(({ title }) => title);

for (const [text, title, description] of [
    [`Watch this cut ${REEL}`, "Watch this cut", REEL],
    [`Watch this: ${REEL}`, "Watch this", REEL],
    [`${REEL} - great hook`, "great hook", REEL],
    [`Copy this (${REEL}), but shorter.`, "Copy this, but shorter.", REEL],
    [`[A fine cut](${REEL})`, "A fine cut", REEL],
    [REEL, "Link from example.com", REEL],
    [`${REEL}\nGreat hook\nand more`, "Great hook", `and more\n${REEL}`],
    [`Great hook\n${REEL}`, "Great hook", REEL],
    ["https://example.com/why-coffee-tastes-sour-3f9a1c.html", "Why coffee tastes sour"],
    ["https://youtu.be/a-B_c-9dEfG", "Link from youtu.be"],
]) {
    test(`${text.replace(REEL, "<link>")} is titled ${title}`, () => {
        assert.deepEqual(ideaFrom(text), { title, description: description ?? text });
    });
}

test("any words and links make a valid title, and no link is lost", () => {
    const piece = fc.constantFrom("word ", "x".repeat(130), " ", "\n", ` ${REEL} `, "- ", "🎬");
    fc.assert(
        fc.property(fc.string({ unit: piece }), (start) => {
            const { title, description } = ideaFrom(`${start} ${REEL}`, "Earlier");
            assert.equal(fieldError("ideas", "title", title), undefined);
            assert.deepEqual(findLinks(title), []);
            assert.equal(findLinks(description).length, findLinks(start).length + 1);
            assert.ok(description.endsWith("Earlier"));
        }),
        { seed: 5, numRuns: 300 },
    );
});

test("a link moves when it is pasted, and not while it is typed", () => {
    const typed = "See https://example.com/a";
    for (let end = 1; end <= typed.length; end++) {
        assert.equal(isPasted(typed.slice(0, end - 1), typed.slice(0, end)), false);
    }
    assert.equal(isPasted(typed, typed.replace("exa", "ea")), false);
    assert.equal(isPasted("See ", typed), true);
    assert.equal(isPasted("x".repeat(typed.length), typed), true);
});

test("a list typed in a hurry, or copied as Markdown, is as clean", () => {
    assert.deepEqual(
        titlesIn("-One\n2.Two\n3 - Three\n4: Four\n---\n**5. Five**\n6. **Six** – why\n✔️ Seven"),
        ["One", "Two", "Three", "Four", "Five", "Six – why", "Seven"],
    );
    const unmarked = ["5:30 routine", "9-5 life", "-$50 a month", "3... 2... 1"];
    assert.deepEqual(titlesIn(unmarked.join("\n")), unmarked);
});

test("a pasted list loses its bullets and numbers, and nothing else", () => {
    assert.deepEqual(titlesIn("- Sour coffee\n- Cheap grinder\n\n3) Milk art"), [
        "Sour coffee",
        "Cheap grinder",
        "Milk art",
    ]);
    assert.deepEqual(
        titlesIn(
            "•One\r\n* [x] Two\v10. Three\n\uF0B7\tFour\n1、五\n5 hooks\n1.5x speed\n-10% off\n-\u00A0",
        ),
        ["One", "Two", "Three", "Four", "五", "5 hooks", "1.5x speed", "-10% off"],
    );
});

test("headings, indented lines and links go into the descriptions", () => {
    assert.deepEqual(
        listedIdeas(`March:\n  - Lamp\n      - one light\n  - Mic ${REEL}\n  - Desk\n${REEL}`),
        [
            { title: "Lamp", description: "March:\n- one light" },
            { title: "Mic", description: REEL },
            { title: "Desk", description: REEL },
        ],
    );
    assert.equal(listedIdeas(`${REEL}\n${REEL}`).length, 2);
});

test("one item, or too many, is no list", () => {
    assert.equal(listedIdeas("- Lamp\n\n"), null);
    assert.equal(listedIdeas(`Lamp\n${REEL}`), null);
    assert.equal(listedIdeas("- a\n".repeat(MAX_LIST_ITEMS + 1)), null);
});

test("what an app shares twice is kept once", () => {
    assert.equal(sharedText(["A cut", `A cut ${REEL}`, REEL, ""]), `A cut ${REEL}`);
    assert.equal(sharedText(["A cut", REEL, REEL]), `A cut\n${REEL}`);
});

test("only web addresses are links, without the sentence's punctuation", () => {
    const text = `javascript:alert(1) file:///etc ftp://a.example https:// (see HTTP://a.example/b_(c)),
        www.b.example. 看https://c.example/灯。[https://d.example](https://e.example)`;
    assert.deepEqual(
        findLinks(text).map(({ url }) => url),
        [
            "http://a.example/b_(c)",
            "https://www.b.example",
            "https://c.example/灯",
            "https://d.example",
            "https://e.example",
        ],
    );
});

test("a link's label names the site that it really opens", () => {
    assert.equal(linkLabel(REEL), "example.com/reel/Ab3…");
    assert.equal(linkLabel("https://bank.example@other.example/"), "other.example");
});

import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { findExcerpt } from "../excerpt.js";
import { missingTerms, searchTerms } from "../search.js";

const finds = (text, query) => missingTerms([text], searchTerms(query)).length === 0;
const marked = (text, query) =>
    findExcerpt(text, searchTerms(query))
        .map((part) => (part.hit ? `<${part.text}>` : part.text))
        .join("");

for (const [text, ...queries] of [
    ["Café à noite", "cafe", "CAFÉ", "noite  cafe "],
    ["Café à noite".normalize("NFD"), "cafe", "CAFÉ"],
    ["Ёлка и СВЕТ", "елка", "свет"],
    ["ΦΩΤΙΣΜΌΣ", "φωτισμος", "ΦΩΤΙΣ"],
    ["İstanbul IŞIK", "istanbul", "ışık"],
    ["Straße in Łódź", "STRASSE", "lodz"],
    ["Đà Nẵng", "da nang"],
    ["שָׁלוֹם", "שלום"],
    ["إِضَاءَة", "اضاءة"],
    ["第3集：灯光技巧，vlog必看", "灯光", "光", "vlog", "ＶＬＯＧ"],
    ["조명 팁".normalize("NFD"), "조명"],
    ["ｶﾞｲﾄﾞ", "ガイド"],
    ["I ❤️ 🎬", "❤", "🎬"],
    ['Don’t "wing" it', "don't", '"', "“wing”"],
    ["A lantern made of paper.", "lantern,", "(lantern)", "¿paper?", "[paper]", '"paper lan'],
    ["The Paper\nlantern, trick", '"paper lantern"', "“PAPER  lantern”", "«lantern trick.»"],
]) {
    test(`${text} is found by ${queries.join(" / ")}`, () => {
        for (const query of queries) assert.ok(finds(text, query), query);
    });
}

test("marks that spell a different word are not ignored", () => {
    assert.ok(!finds("काम", "कम"));
    assert.ok(!finds("ガイド", "カイト"));
});

test("a phrase needs its words in order, within one text", () => {
    for (const query of ['"paper lantern"', "“paper lantern”", 'made "paper lantern"']) {
        assert.ok(!finds("A lantern made of paper.", query));
        assert.notDeepEqual(missingTerms(["made of paper", "lantern"], searchTerms(query)), []);
    }
});

test("symbols that belong to a word stay in it", () => {
    assert.deepEqual(searchTerms("50%, #ad $9. b_r b-roll"), ["50%", "#ad", "$9", "b_r", "b-roll"]);
});

test("an excerpt shows the phrase rather than its words, and a hit deep in a link", () => {
    assert.equal(
        marked("Paper first.\nThe paper,\nlantern trick", '"paper lantern"'),
        "The <paper, lantern> trick",
    );
    assert.equal(
        marked(`See it at https://example.com/${"a".repeat(300)}/lantern/x`, "lantern"),
        `…${"a".repeat(11)}/<lantern>/x`,
    );
});

test("an excerpt marks the hits in the text as it was typed", () => {
    assert.equal(marked("Intro\nUm Café à noite", "cafe NOITE"), "Um <Café> à <noite>");
    assert.equal(marked("Cafe\u0301 Straße", "café ss"), "<Cafe\u0301> Stra<ß>e");
    assert.equal(marked("a b c d e f g lamp", "lamp"), "…d e f g <lamp>");
    assert.equal(marked(`${"一".repeat(99)}灯光`, "灯光"), `…${"一".repeat(12)}<灯光>`);
    assert.equal(findExcerpt("nothing here", ["lamp"]), null);
});

test("any text is found by itself, with an excerpt", () => {
    fc.assert(
        fc.property(fc.string({ unit: "grapheme", minLength: 1 }), (text) => {
            const words = searchTerms(text);
            fc.pre(words.length > 0);
            assert.ok(finds(`before ${text} after`, text));
            assert.ok(findExcerpt(text, words).length > 0);
        }),
        { seed: 7, numRuns: 500 },
    );
});

import assert from "node:assert/strict";
import { test } from "node:test";
import { describeLength, formatDuration, judgeLength, measureScript } from "../readTime.js";

const measure = (body, hook = "") => measureScript({ hook, body });
const words = (count) => "word ".repeat(count);

test("hook and script count together, at 150 words a minute", () => {
    assert.equal(formatDuration(measure(words(140), words(10)).seconds), "1:00");
});

for (const [text, expected] of [
    ["Go now 🔥 — 👍", 2],
    ["[cut to b-roll] Look here [pause]", 2],
    ["don’t skip the b-roll: it's 50% of it", 8],
    ["wait—what…really", 3],
    ["1️⃣ light ℹ️ 👩‍👩‍👧 ... ! -", 1],
    ["an [unclosed cue", 3],
    ["안녕하세요 여러분", 2],
    ["مرحبا بكم جميعا", 3],
    ["नमस्ते दोस्तों", 2],
    ["one\r\ntwo\u00A0three", 3],
    ["Grab [my free lighting guide](https://example.com/guide) today", 6],
    ["See [the lamp](https://example.com/Lamp_(light)) ![a photo](https://example.com/a.png)", 3],
    ["[pause](really)", 1],
    ["## Intro\nHello there\n---\nhttps://example.com/x", 2],
    ["#ad for you", 3],
    ["Go to www.example.com/shop, now", 3],
    ["wait...what...really...now", 4],
    ["one\vtwo\fthree", 3],
    ["\uF0B7\tFirst\no\tSecond", 2],
    ["Say [a cue\non three\n\nlines] this [and\nmore] too", 3],
]) {
    test(`${JSON.stringify(text)} has ${expected} words`, () => {
        assert.equal(measure(text).words, expected);
    });
}

for (const [script, text] of [
    ["Chinese", "灯光，技巧。".repeat(60)],
    ["Japanese", "ひカー光".repeat(60)],
    ["Thai", "สวัสดี".repeat(120)],
    ["Lao", "ສະບາຍດ".repeat(120)],
    ["Khmer", "សួស្តី។".repeat(120)],
    ["Burmese", "မင်္ဂလ".repeat(120)],
]) {
    test(`${script} goes by characters`, () => {
        assert.equal(formatDuration(measure(text).seconds), "1:00");
    });
}

test("mixed scripts add up", () => {
    const measured = measure("vlog必看技巧 now");
    assert.equal(describeLength(measured), "2 words, 4 characters");
    assert.equal(measured.seconds, 1.8);
});

test("advice names how much to cut or add, in the script's own unit", () => {
    const advice = (text) => judgeLength(measure(text), "s15_20").advice;
    assert.equal(advice(words(65)), "Cut about 15 words");
    assert.equal(advice(words(51)), "On target");
    assert.equal(advice(words(10)), "Add about 28 words");
    assert.equal(advice("光".repeat(100)), "Cut about 20 characters");
});

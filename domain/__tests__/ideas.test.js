import assert from "node:assert/strict";
import { test } from "node:test";
import { nextDate, splitTitle, titleFrom, versionToRecord } from "../ideas.js";
import { cleanText, nameKey } from "../text.js";

test("pasted lines become a title and a description, whatever their line ends", () => {
    assert.deepEqual(splitTitle("\r\n  Lamp tricks \r\nOne lamp.\r\n\r\nThree looks.\r\n", ""), {
        title: "Lamp tricks",
        description: "One lamp.\n\nThree looks.",
    });
    assert.deepEqual(splitTitle("Title\nMore", "Already here"), {
        title: "Title",
        description: "More\n\nAlready here",
    });
});

test("a first line too long for a title stays whole in the description", () => {
    const line = "x".repeat(130);
    assert.deepEqual(splitTitle(`${line}\nrest`, ""), {
        title: "x".repeat(120),
        description: `${line}\nrest`,
    });
});

test("a title is never cut inside a character", () => {
    const start = "x".repeat(119);
    assert.equal(titleFrom(`${start}🎬🎬`), `${start}🎬`);
    for (const character of ["👩‍👩‍👧", "🇧🇷", "e\u0301", "👍🏽"]) {
        assert.equal(titleFrom(start + character), start);
    }
});

test("the next date is the one whose step is still to come", () => {
    const dates = { recordDate: "2027-03-10", publishDate: "2027-03-12" };
    assert.deepEqual(nextDate({ ...dates, stage: "ready" }), { step: "Record", day: "2027-03-10" });
    assert.deepEqual(nextDate({ ...dates, stage: "editing" }), {
        step: "Publish",
        day: "2027-03-12",
    });
    assert.equal(nextDate({ ...dates, stage: "published" }), null);
    assert.equal(nextDate({ stage: "recorded", recordDate: "2027-03-10" }), null);
});

test("the version to record is the chosen one, or else the newest", () => {
    const versions = [
        { id: "new", createdAt: "2027-01-02" },
        { id: "old", createdAt: "2027-01-01" },
    ];
    assert.equal(versionToRecord({ chosenVersionId: "old" }, versions).id, "old");
    assert.equal(versionToRecord({ chosenVersionId: "deleted" }, versions).id, "new");
    assert.equal(versionToRecord({ chosenVersionId: null }, []), null);
});

test("names compare without case, outer spaces or composition", () => {
    assert.equal(nameKey(" Été ".normalize("NFD")), nameKey("ÉTÉ"));
    assert.equal(nameKey("Straße"), nameKey("STRASSE"));
    assert.notEqual(nameKey("Ete"), nameKey("Été"));
});

test("cleaning drops NUL and mends lone surrogates, and nothing else", () => {
    assert.equal(cleanText(" a\0\uD83C🎬\uDFAC\r\n"), " a\uFFFD🎬\uFFFD\r\n");
});

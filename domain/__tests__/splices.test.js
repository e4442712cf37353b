import assert from "node:assert/strict";
import { hash } from "node:crypto";
import { test } from "node:test";
import fc from "fast-check";
import { withSplices, withWholeTexts } from "../splices.js";

const sha256 = (text) => hash("sha256", text);
const edit = (was, body) => ({ table: "versions", payload: { body }, was: { body: was } });
const overTheWire = (change) => JSON.parse(JSON.stringify(change));
const SCRIPT = "One window, one lamp. ".repeat(10);

test("a splice gives back both texts, wherever the edit falls", async () => {
    // These emoji share their first UTF-16 unit, or their second, so a range could end inside one.
    const text = fc.string({ unit: fc.constantFrom("a", "\n", "灯", "🎬", "🎥", "\u{1F7AC}") });
    const sides = fc.constantFrom([SCRIPT, ""], ["", SCRIPT], [SCRIPT, SCRIPT]);
    const property = fc.asyncProperty(sides, text, text, async ([start, end], before, after) => {
        const change = edit(start + before + end, start + after + end);
        const sent = overTheWire(await withSplices(change, sha256));
        assert.ok(sent.payload.body.text.length <= after.length);
        assert.ok(sent.payload.body.text.isWellFormed());
        assert.deepEqual(sent.was, {});
        assert.deepEqual(withWholeTexts(sent, change.was, sha256), change);
    });
    await fc.assert(property, { seed: 2027, numRuns: 500 });
});

test("short texts and rewritten ones travel whole", async () => {
    assert.equal(await withSplices(edit("Lamp", "Lamps"), sha256), null);
    assert.equal(await withSplices(edit(SCRIPT, SCRIPT.toUpperCase() + "!"), sha256), null);
    const payload = { hook: "Look up", body: `${SCRIPT}End` };
    const sent = await withSplices({ payload, was: { hook: "Look", body: SCRIPT } }, sha256);
    assert.deepEqual(sent, {
        payload: {
            hook: "Look up",
            body: { wasHash: sha256(SCRIPT), from: 220, to: 220, text: "End" },
        },
        was: { hook: "Look" },
    });
});

test("a splice fits no text but its own", async () => {
    const sent = await withSplices(edit(SCRIPT, `${SCRIPT}End`), sha256);
    for (const record of [{ body: SCRIPT.replace("lamp", "lump") }, { purged: true }, undefined]) {
        assert.equal(withWholeTexts(sent, record, sha256), null);
    }
});

import assert from "node:assert/strict";
import { hash } from "node:crypto";
import { test } from "node:test";
import { assertRefused, change, create } from "./support/client.js";
import { serverFor } from "./support/testServer.js";

async function scriptOn(t, body) {
    const { owner } = await serverFor(t);
    const idea = create("ideas", { title: "Lamp" });
    const version = create("versions", { ideaId: idea.recordId, format: "ad", body });
    await owner.apply(idea, version);
    return {
        owner,
        splice(was, [from, to], text, extra) {
            const payload = { body: { wasHash: hash("sha256", was), from, to, text } };
            return change("upsert", "versions", version.recordId, payload, extra);
        },
        texts: async () => [
            (await owner.find("versions", version.recordId)).body,
            ...(await owner.all("conflicts")).map((copy) => copy.text),
        ],
    };
}

test("splices apply in order, keep no copy, and can be sent again", async (t) => {
    const { owner, splice, texts } = await scriptOn(t, "🎬 one lamp");
    const edits = [splice("🎬 one lamp", [3, 6], "a"), splice("🎬 a lamp", [9, 9], "\0!")];
    await owner.apply(...edits);
    await owner.apply(...edits);
    assert.deepEqual(await texts(), ["🎬 a lamp!"]);
});

test("a splice that loses is kept as its whole text", async (t) => {
    const { owner, splice, texts } = await scriptOn(t, "one lamp");
    await owner.apply(splice("one lamp", [8, 8], "s", { updatedAt: "2020-01-01T00:00:00.000Z" }));
    assert.deepEqual(await texts(), ["one lamp", "one lamps"]);
});

test("a splice of another text stops the whole push", async (t) => {
    const { owner, splice, texts } = await scriptOn(t, "one lamp");
    for (const misfit of [splice("one lump", [0, 3], "a"), splice("one lamp", [0, 9], "a")]) {
        const changes = [create("notes", { text: "First" }), misfit];
        assertRefused(await owner.post("/sync/push", { changes }), 409, "text_changed", /whole/);
    }
    assert.deepEqual([await texts(), await owner.all("notes")], [["one lamp"], []]);
});

test("a malformed splice, or one that makes too long a text, is rejected alone", async (t) => {
    const { owner, splice, texts } = await scriptOn(t, "one lamp");
    const results = await owner.push(
        splice("one lamp", [3, 0], "a"),
        splice("one lamp", [0, 0], "a".repeat(199_993)),
        splice("one lamp", [0, 3], "a"),
    );
    assert.deepEqual(
        results.map(({ error }) => error?.message),
        [
            "Script must be text.",
            "Script is too long: 200,001 characters, and the limit is 200,000.",
            undefined,
        ],
    );
    assert.deepEqual(await texts(), ["a lamp"]);
});

test("splices cannot stand for more text than a push may carry", async (t) => {
    const body = "a".repeat(200_000);
    const { owner, splice, texts } = await scriptOn(t, body);
    const losers = (count) =>
        Array.from({ length: count }, (_, index) =>
            splice(body, [index, index + 1], "b", { updatedAt: "2020-01-01T00:00:00.000Z" }),
        );
    const refusal = await owner.post("/sync/push", { changes: losers(42) });
    assertRefused(refusal, 413, "too_large", /8 MiB/);
    assert.deepEqual(await texts(), [body]);
    assert.equal((await owner.push(...losers(41))).length, 41);
});

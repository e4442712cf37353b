import assert from "node:assert/strict";
import { test } from "node:test";
import { MAX_KEPT_COPIES } from "../../domain/limits.js";
import { readChange } from "../../domain/merge/change.js";
import { recordsOf } from "../app/database/records.js";
import { loadWorkingSet } from "../app/services/loadWorkingSet.js";
import { pushBatches } from "../app/services/pushBatches.js";
import { change, create } from "./support/client.js";
import { serverFor } from "./support/testServer.js";

const LONG_AGO = { updatedAt: "2020-01-01T00:00:00.000Z" };

/** An idea with a version, which has a kept copy. */
async function startWithCopy(t) {
    const { owner, services } = await serverFor(t);
    const idea = create("ideas", { title: "Lamp" });
    const version = create("versions", { ideaId: idea.recordId, format: "ad", body: "script" });
    const [ideaId, versionId] = [idea.recordId, version.recordId];
    const lose = (body, was) =>
        change("upsert", "versions", versionId, { body }, { ...LONG_AGO, was: { body: was } });
    await owner.apply(idea, version, lose("kept text"));
    const { db } = services;
    return { owner, db, ideaId, versionId, lose, records: recordsOf(db, owner.user.id) };
}

const liveCopies = async (owner) =>
    (await owner.all("conflicts")).filter((copy) => !copy.deletedAt).map((copy) => copy.text);

test("no change loads the text of a script or kept copy that it does not name", async (t) => {
    const { records, ideaId, versionId } = await startWithCopy(t);
    async function loadedBy(...sent) {
        const set = await loadWorkingSet(records, [readChange(change(...sent))]);
        const copies = set.childrenOf(versionId, "conflicts").map(({ record }) => record.text);
        return [set.get("versions", versionId).record.body, ...copies];
    }
    assert.deepEqual(await loadedBy("delete", "ideas", ideaId), [undefined, undefined]);
    assert.deepEqual(await loadedBy("purge", "ideas", ideaId), [undefined, undefined]);
    const choice = { chosenVersionId: versionId };
    assert.deepEqual(await loadedBy("upsert", "ideas", ideaId, choice), [undefined]);
    const edit = { body: "new" };
    assert.deepEqual(await loadedBy("upsert", "versions", versionId, edit), ["script", undefined]);
});

test("rows that were stored with no outline merge and purge the same", async (t) => {
    const { owner, db, ideaId, lose } = await startWithCopy(t);
    const forgetOutlines = () =>
        db.updateTable("records").set({ stamps: '{"body":2e12}' }).execute();
    await forgetOutlines();
    await owner.apply(lose("kept text goes on", "kept text"));
    assert.deepEqual(await liveCopies(owner), ["kept text goes on"]);

    await forgetOutlines();
    await owner.apply(change("delete", "ideas", ideaId), change("purge", "ideas", ideaId));
    assert.doesNotMatch(JSON.stringify(await owner.pull()), /script|kept text/);
});

test("losing texts beyond the bound are rejected by name, push after push", async (t) => {
    const { owner, lose } = await startWithCopy(t);
    for (const round of [1, 2]) {
        const losers = Array.from({ length: 20 }, (_, index) => lose(`${round} ${index}`));
        const results = await owner.push(...losers);
        const copies = await liveCopies(owner);
        assert.equal(copies.length, MAX_KEPT_COPIES);
        assert.deepEqual(
            results.map(({ error }) => error?.code),
            losers.map(({ payload }) =>
                copies.includes(payload.body) ? undefined : "too_many_copies",
            ),
        );
    }
});

test("small changes to many long scripts are merged a few scripts at a time", async (t) => {
    const { owner, records, ideaId } = await startWithCopy(t);
    const body = "光".repeat(200_000);
    const versions = Array.from({ length: 20 }, () =>
        create("versions", { ideaId, format: "ad", body }),
    );
    await owner.apply(...versions.slice(0, 10));
    await owner.apply(...versions.slice(10));
    const edits = versions.map(({ recordId }) =>
        readChange(change("upsert", "versions", recordId, { format: "story" })),
    );
    const lengths = [];
    for await (const batch of pushBatches(records, edits)) lengths.push(batch.length);
    assert.deepEqual(lengths, [14, 6]);
});

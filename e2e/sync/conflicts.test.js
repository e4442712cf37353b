import assert from "node:assert/strict";
import { test } from "node:test";
import { MAX_KEPT_COPIES } from "../../domain/limits.js";
import { rejections } from "../../frontend/src/services/database/keyedRows.js";
import { listConflicts, settleConflict } from "../../frontend/src/services/sync/conflicts.js";
import { startDevice, syncInTurn } from "./device.js";
import { serverForTests } from "./server.js";
import { assertEverywhere, copiesOn, historyOn, startWithScript } from "./texts.js";

const server = serverForTests();
const conflictsOn = (device) => device.read(listConflicts);
const settle = async (device, keep) =>
    settleConflict(device.workspace, (await conflictsOn(device))[0].copies[0], keep);
const versionsOn = async (device) =>
    (await device.list("versions")).map(({ hook, body }) => `${hook} / ${body}`).sort();

/** A wrote a hook and a script, and B wrote both later. */
async function startInConflict() {
    const story = await startWithScript(server.url, "start");
    await story.write(story.a, { hook: "hook A", body: "script A" });
    await story.write(story.b, { hook: "hook B", body: "script B" });
    await syncInTurn(story.a, story.b);
    return story;
}

test("a record is one entry, which says on each device whose text is whose, and when", async () => {
    const { a, b } = await startInConflict();
    for (const [device, wroteCurrent] of [
        [a, false],
        [b, true],
    ]) {
        const [{ copies, waiting }, ...rest] = await conflictsOn(device);
        assert.deepEqual(
            [copies.map(({ field }) => field), waiting, rest],
            [["hook", "body"], 0, []],
        );
        const { current, other } = copies[0].authors;
        assert.deepEqual([current.here, other.here], [wroteCurrent, !wroteCurrent]);
        assert.ok(current.at > other.at);
    }
});

test("keeping the current text puts the other in History, on its writer's device too", async () => {
    const { a, b, versionId } = await startInConflict();
    await settle(b, "current");
    await syncInTurn(b, a);
    await assertEverywhere([a, b], versionId, "script B", []);
    for (const device of [a, b]) {
        assert.equal((await historyOn(device, versionId))[0], "script A");
        assert.equal((await historyOn(device, versionId, "hook"))[0], "hook A");
    }
});

test("a note's text that is not kept goes to the note's History", async () => {
    const { a, b, write } = await startWithScript(server.url);
    const id = await a.create("notes", { text: "start" });
    await syncInTurn(a, b);
    await write(a, { text: "from A" }, "notes", id);
    await write(b, { text: "from B" }, "notes", id);
    await syncInTurn(a, b);
    await settle(b, "current");
    assert.deepEqual(await historyOn(b, id, "text"), ["from A"]);
});

for (const keep of ["current", "other", "both"]) {
    for (const when of ["before", "after"]) {
        test(`undoing "keep ${keep}" ${when} a sync brings the conflict back`, async () => {
            const { a, b, versionId } = await startInConflict();
            const undo = await settle(b, keep);
            assert.deepEqual(await conflictsOn(b), []);
            if (when === "after") await syncInTurn(b, a);
            await undo();
            assert.deepEqual(await copiesOn(b), ["hook A", "script A"]);
            await syncInTurn(b, a);
            await assertEverywhere([a, b], versionId, "script B", ["hook A", "script A"]);
            assert.deepEqual(await versionsOn(a), ["hook B / script B"]);

            await settle(b, "both");
            await syncInTurn(b, a);
            assert.deepEqual(await versionsOn(a), ["hook A / script A", "hook B / script B"]);
        });
    }
}

test("keeping both on two devices makes one more version, as the other device wrote it", async () => {
    const { a, b } = await startInConflict();
    for (const device of [a, b]) await settle(device, "both");
    await syncInTurn(a, b);
    for (const device of [a, b]) {
        assert.deepEqual(await versionsOn(device), ["hook A / script A", "hook B / script B"]);
        assert.deepEqual(await copiesOn(device), []);
    }
});

test("keeping both matches hooks to scripts when each device won one of them", async () => {
    const { a, b, write } = await startWithScript(server.url, "start");
    await write(a, { hook: "hook A" });
    await write(b, { hook: "hook B", body: "script B" });
    await write(a, { body: "script A" });
    await syncInTurn(a, b);
    assert.deepEqual(await versionsOn(a), ["hook B / script A"]);
    for (const device of [a, b]) await settle(device, "both");
    await syncInTurn(a, b);
    assert.deepEqual(await versionsOn(b), ["hook A / script A", "hook B / script B"]);
    assert.deepEqual(await copiesOn(b), []);
});

test("a third device's text waits its turn in the same entry", async () => {
    const { a, b, signIn, write } = await startWithScript(server.url, "start");
    const c = await startDevice(server.url, signIn);
    await c.sync();
    for (const [name, device] of Object.entries({ a, b, c })) await write(device, { body: name });
    await syncInTurn(a, b, c);
    for (const waiting of [1, 0]) {
        const [entry, ...rest] = await conflictsOn(c);
        assert.deepEqual([entry.waiting, entry.copies[0].authors.current.here], [waiting, true]);
        assert.deepEqual(rest, []);
        await settle(c, "both");
    }
    assert.deepEqual(await versionsOn(c), [" / a", " / b", " / c"]);
});

test("a text that would be one copy too many stays on its device, which says so", async () => {
    const { a, b, versionId, write } = await startWithScript(server.url, "start");
    await write(a, { body: "one too many" });
    await write(b, { body: "later" });
    for (let count = 0; count < MAX_KEPT_COPIES; count++) {
        const edit = { table: "versions", id: versionId, payload: { body: `text ${count}` } };
        await b.write([{ ...edit, was: { body: "unknown" } }]);
    }
    await syncInTurn(b, a);
    const [{ error, payload }] = await a.read(rejections.list);
    assert.equal(payload.body, "one too many");
    assert.match(error.message, /Script already has 10 other texts/);
});

test("a text that was chosen after a queued edit is kept if it loses again", async () => {
    const { a, b, versionId, write, inOrder } = await startWithScript(server.url, "start");
    await write(a, { body: "from A" });
    await write(b, { body: "from B" });
    await syncInTurn(a, b);
    await write(b, { body: "from B, queued" });
    await inOrder(() => settle(b, "other"));
    await write(a, { body: "the latest" });
    await syncInTurn(a, b);
    await assertEverywhere([a, b], versionId, "the latest", ["from A"]);
});

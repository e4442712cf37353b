import assert from "node:assert/strict";
import { test } from "node:test";
import { TEXTS_PER_VERSION } from "../../domain/history.js";
import { rejections } from "../../frontend/src/services/database/keyedRows.js";
import { restoreTexts } from "../../frontend/src/services/history/history.js";
import { addPosts } from "../../frontend/src/services/posts/posts.js";
import {
    rejectionName,
    savePurgedAsIdea,
    saveRejectionAsIdea,
} from "../../frontend/src/services/sync/rejections.js";
import { startDevices, syncInTurn } from "./device.js";
import { serverForTests } from "./server.js";
import { historyOn, SCRIPT, startWithScript } from "./texts.js";

const server = serverForTests();
const purge = (device, id) =>
    device.write(["delete", "purge"].map((op) => ({ table: "ideas", id, op })));

/** Autosaves each text in turn into an empty script, and gives what History then holds. */
async function historyAfter(texts) {
    const { devices, ideaId } = await startDevices(server.url, 1);
    const [device] = devices;
    const editor = await device.edit("versions", device.newId(), { ideaId, format: "ad" });
    for (const text of texts) {
        editor.type("body", text);
        await editor.flush();
    }
    await editor.close();
    return historyOn(device, editor.id);
}

/** The starts of SCRIPT from one length to another, 15 characters an autosave. */
const typing = (from, to) =>
    Array.from({ length: Math.abs(to - from) / 15 }, (_, index) =>
        SCRIPT.slice(0, from + Math.sign(to - from) * 15 * (index + 1)),
    );

test("a run of backspaces keeps the text from before it, once however long it is", async () => {
    for (const [written, left] of [
        [315, 165],
        [900, 0],
    ]) {
        const history = await historyAfter([...typing(0, written), ...typing(written, left)]);
        assert.deepEqual(history, [SCRIPT.slice(0, written)]);
    }
});

test("a run starts after the last writing, and small corrections keep nothing", async () => {
    const corrected = [...typing(0, 150), ...typing(150, 135), ...typing(135, 315)];
    assert.deepEqual(await historyAfter(corrected), []);
    assert.deepEqual(await historyAfter([...corrected, ...typing(315, 165)]), [
        SCRIPT.slice(0, 315),
    ]);
});

test("small deletions in many places add up", async () => {
    const texts = [SCRIPT];
    for (const line of [3, 20, 35, 50, 65])
        texts.push(texts.at(-1).replace(`Line ${line} of it.`, ""));
    assert.deepEqual(await historyAfter(texts), [SCRIPT]);
});

test("text that a sync replaces goes to History, and a burst of them pushes nothing out", async () => {
    const { a, b, versionId, write } = await startWithScript(server.url, "written here");
    for (let count = 0; count <= TEXTS_PER_VERSION + 2; count++) {
        await write(b, { body: `rewritten ${count}` });
        await b.sync();
        await a.sync();
    }
    const history = await historyOn(a, versionId);
    assert.equal(history.length, TEXTS_PER_VERSION);
    assert.equal(history[0], `rewritten ${TEXTS_PER_VERSION + 1}`);
    assert.ok(history.includes("written here"));
});

test("restoring one field leaves the others, on the other device too", async () => {
    const { a, b, versionId, write } = await startWithScript(server.url);
    await write(a, { hook: "New hook", body: "New script" });
    await restoreTexts(a.workspace, "versions", versionId, {
        body: (await historyOn(a, versionId))[0],
    });
    await syncInTurn(a, b);
    const { hook, body } = await b.find("versions", versionId);
    assert.deepEqual([hook, body], ["New hook", SCRIPT]);
    assert.equal((await historyOn(a, versionId))[0], "New script");
});

test("an idea's rejected pieces come back as one idea, with formats, hooks and the choice", async () => {
    const { a, b, ideaId, versionId, write } = await startWithScript(server.url);
    await write(a, { hook: "Old hook", format: "story", name: "Approved" });
    await write(a, { chosenVersionId: versionId }, "ideas", ideaId);
    await addPosts(a.workspace, ideaId, ["Reels"]);
    await syncInTurn(a, b);
    await write(b, { body: "On the train" });
    await write(b, { description: "Notes" }, "ideas", ideaId);
    await write(b, { caption: "Caption" }, "posts", (await b.list("posts"))[0].id);
    await b.create("versions", { ideaId, format: "ad", hook: "Second" });
    await purge(a, ideaId);
    await syncInTurn(a, b);

    const rejected = await b.read(rejections.list);
    const names = ["Lamp", "Lamp · Ad", "Lamp · Approved", "Lamp · Reels"];
    assert.deepEqual(rejected.map(rejectionName).sort(), names);
    await saveRejectionAsIdea(b.workspace, rejected[0]);
    await syncInTurn(b, a);
    const [idea, ...otherIdeas] = await a.list("ideas");
    assert.deepEqual([idea.title, idea.description, otherIdeas], ["Lamp", "Notes", []]);
    const versions = await a.list("versions");
    assert.deepEqual(
        versions.map((v) => [v.format, v.hook, v.body, v.id === idea.chosenVersionId]).sort(),
        [
            ["ad", "Second", "", false],
            ["story", "Old hook", "On the train", true],
        ],
    );
    const [{ platform, caption }] = await a.list("posts");
    assert.deepEqual([platform, caption], ["Reels", "Caption"]);
    assert.deepEqual(await b.read(rejections.list), []);
});

test("an editor whose idea was deleted forever keeps its format and hook with what follows", async () => {
    const { a, b, ideaId, versionId, write } = await startWithScript(server.url);
    await write(a, { hook: "Old hook", format: "story" });
    await syncInTurn(a, b);
    const editor = await b.edit("versions", versionId);
    await purge(a, ideaId);
    await syncInTurn(a, b);
    await editor.flush();
    editor.type("body", "Typed on");
    await editor.close();
    await b.sync();
    const [{ payload }] = await b.read(rejections.list);
    assert.deepEqual(payload, { ideaId, format: "story", hook: "Old hook", body: "Typed on" });

    await savePurgedAsIdea(b.workspace, "versions", versionId, editor.storable());
    await syncInTurn(b, a);
    const [{ format, hook, body }] = await a.list("versions");
    assert.deepEqual([format, hook, body], ["story", "Old hook", "Typed on"]);
    assert.deepEqual(await b.read(rejections.list), []);
});

test("a rejected text is replaced by what grew out of it, and by nothing else", async () => {
    const { a, b, ideaId, versionId } = await startWithScript(server.url, "start");
    await purge(a, ideaId);
    await a.sync();
    for (const [was, body] of [
        ["start", "first try"],
        ["first try", "first take"],
        ["", "unrelated"],
    ]) {
        await b.write([
            { table: "versions", id: versionId, payload: { body }, was: { body: was } },
        ]);
        await b.sync();
    }
    const kept = (await b.read(rejections.list)).map(({ payload }) => payload.body);
    assert.deepEqual(kept.sort(), ["first take", "unrelated"]);
});

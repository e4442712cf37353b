import assert from "node:assert/strict";
import { test } from "node:test";
import { rejections } from "../../frontend/src/services/database/keyedRows.js";
import { settleConflict } from "../../frontend/src/services/sync/conflicts.js";
import { saveRejectionAsIdea } from "../../frontend/src/services/sync/rejections.js";
import { startDevices, syncInTurn } from "./device.js";
import { serverForTests } from "./server.js";

const server = serverForTests();
const purge = (device, id) =>
    device.write(["delete", "purge"].map((op) => ({ table: "ideas", id, op })));

/** Makes every query fail, and returns the function that ends this. */
function breakStorage({ connection }) {
    const { getAllAsync } = connection;
    connection.getAllAsync = () => Promise.reject(new Error("disk I/O error"));
    return () => (connection.getAllAsync = getAllAsync);
}

test("an editor that could not read its record offers no blank one to type over", async () => {
    const { devices, versionId } = await startDevices(server.url, 1);
    const [device] = devices;
    const mend = breakStorage(device);
    const editor = await device.edit("versions", versionId);
    mend();
    assert.equal(editor.getState().values, null);
    assert.match(editor.getState().error.message, /storage/);

    await editor.close();
    const reopened = await device.edit("versions", versionId);
    assert.equal(reopened.text("body"), "start");
});

test("a rescue that could not read its record fails, so that its text is kept", async () => {
    const { devices, versionId } = await startDevices(server.url, 1);
    const [device] = devices;
    (await device.edit("versions", versionId)).type("body", "last words");
    const work = device.editors.unsavedWork();
    await device.restart();

    const mend = breakStorage(device);
    await assert.rejects(device.editors.rescue(work), /storage/);
    mend();
    await device.editors.rescue(work);
    assert.equal((await device.find("versions", versionId)).body, "last words");
});

test("typing on in a version whose create was refused is kept as rejected", async (t) => {
    const { devices, ideaId } = await startDevices(server.url, 2);
    const [a, b] = devices;
    t.after(b.editors.stop);
    const id = await b.create("versions", { ideaId, format: "ad", body: "one" });
    const editor = await b.edit("versions", id);
    await purge(a, ideaId);
    await syncInTurn(a, b);

    editor.type("body", "one two");
    assert.equal((await editor.flush()).error, null);
    await b.sync();
    const [{ payload }] = await b.read(rejections.list);
    assert.deepEqual([payload.body, payload.format], ["one two", "ad"]);
});

test("the draft of a version that was deleted forever still opens as that version", async () => {
    const { devices, ideaId, versionId } = await startDevices(server.url, 2);
    const [a, b] = devices;
    const hook = "x".repeat(20_001);
    const editor = await b.edit("versions", versionId);
    editor.type("hook", hook);
    await editor.close();
    await purge(a, ideaId);
    await syncInTurn(a, b);

    const reopened = await b.edit("versions", versionId);
    assert.deepEqual(["ideaId", "format", "hook"].map(reopened.text), [ideaId, "s60", hook]);
});

test("keeping two descriptions that do not fit in one makes a second idea", async () => {
    const { devices, ideaId } = await startDevices(server.url, 2);
    const texts = ["a", "b"].map((letter) => letter.repeat(15_000));
    for (const [index, device] of devices.entries())
        await device.update("ideas", ideaId, { description: texts[index] });
    await syncInTurn(...devices);

    const [device] = devices;
    await settleConflict(device.workspace, (await device.list("conflicts"))[0], "both");
    const ideas = await device.list("ideas");
    assert.deepEqual(ideas.map(({ description }) => description).sort(), texts);
    assert.deepEqual(await device.list("conflicts"), []);
});

test("a rejected idea is saved anew with the last title that was typed", async () => {
    const { devices, ideaId } = await startDevices(server.url, 2);
    const [a, b] = devices;
    await purge(a, ideaId);
    await a.sync();
    for (const title of ["Lamp looks", "Lamp looks for under 20"]) {
        await b.update("ideas", ideaId, { title });
        await b.sync();
    }

    const id = await saveRejectionAsIdea(b.workspace, (await b.read(rejections.list))[0]);
    assert.equal((await b.find("ideas", id)).title, "Lamp looks for under 20");
});

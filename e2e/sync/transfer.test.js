import assert from "node:assert/strict";
import { test } from "node:test";
import { change, create, signUp } from "../../backend/tests/support/client.js";
import { findPulled } from "../../frontend/src/services/database/keyedRows.js";
import { startDevice, startDevices, syncInTurn } from "./device.js";
import { serverForTests } from "./server.js";

const server = serverForTests();
const SCRIPT = "灯光 🎬 One window, one lamp.\n".repeat(2000);

async function withLongScript(deviceCount) {
    const story = await startDevices(server.url, deviceCount);
    await story.devices[0].update("versions", story.versionId, { body: SCRIPT });
    await syncInTurn(...story.devices);
    return story;
}

/** The requests that a device makes from now on, each with the size of its body and its reply. */
function watchTraffic(device) {
    const traffic = [];
    device.beforeReply = (_, [path, body], reply) =>
        traffic.push({ path, size: JSON.stringify([body, reply]).length });
    return traffic;
}

test("autosaves of a long script send only what changed, and get none of it back", async () => {
    const { devices, signIn, versionId } = await withLongScript(1);
    const [device] = devices;
    const traffic = watchTraffic(device);
    for (const end of ["The", "The end"])
        await device.update("versions", versionId, { body: SCRIPT + end });
    await device.sync();

    assert.equal((await signIn.find("versions", versionId)).body, `${SCRIPT}The end`);
    assert.equal(traffic.length, 1);
    assert.ok(traffic[0].size < 1050, `The push took ${traffic[0].size} characters.`);
});

test("a device that skips pulls after its own pushes stores just what a new device does", async () => {
    const { devices, signIn, ideaId, versionId } = await withLongScript(1);
    const [device] = devices;
    const traffic = watchTraffic(device);
    const categoryId = await device.create("categories", { name: "Lamps", color: "#112233" });
    for (const { pulls = 0, ...edit } of [
        { table: "versions", id: versionId, payload: { hook: SCRIPT.slice(0, 90), name: "A" } },
        { table: "ideas", id: ideaId, payload: { categoryId, stage: "ready" } },
        // The server also takes the category off the idea, and purges its version with it.
        { table: "categories", id: categoryId, op: "delete", pulls: 1 },
        { table: "ideas", id: ideaId, op: "delete" },
        { table: "ideas", id: ideaId, op: "purge", pulls: 1 },
    ]) {
        await device.write([edit]);
        await device.sync();
        assert.equal(traffic.splice(0).length, 1 + pulls, JSON.stringify(edit));
        const fresh = await startDevice(server.url, signIn);
        await fresh.sync();
        assert.deepEqual(await device.contents(), await fresh.contents());
        const pulled = (db) => findPulled(db, edit.table, [edit.id]);
        assert.deepEqual(await device.read(pulled), await fresh.read(pulled));
    }
});

test("typing on during a push is kept, and still needs no pull", async () => {
    const { devices, signIn, versionId } = await withLongScript(1);
    const [device] = devices;
    const paths = [];
    await device.update("versions", versionId, { body: `${SCRIPT}The` });
    device.beforeReply = async (_, [path]) => {
        if (paths.push(path) === 1)
            await device.update("versions", versionId, { body: `${SCRIPT}The end` });
    };
    await device.sync();
    assert.deepEqual(paths, ["/sync/push", "/sync/push"]);
    for (const holder of [device, signIn])
        assert.equal((await holder.find("versions", versionId)).body, `${SCRIPT}The end`);
});

test("a name that the server stores differently is pulled", async () => {
    const signIn = await signUp(server.url);
    const device = await startDevice(server.url, signIn);
    const category = { name: "Lamps", color: "#112233" };
    const id = await device.create("categories", category);
    await signIn.apply(create("categories", category));
    await device.sync();
    assert.equal((await device.find("categories", id)).name, `${category.name} (2)`);
});

test("an autosave that rewrites everything leaves no splice of the one before", async () => {
    const { devices, signIn, versionId } = await withLongScript(1);
    for (const body of [`${SCRIPT}The end`, "Start again"])
        await devices[0].update("versions", versionId, { body });
    await devices[0].sync();
    assert.equal((await signIn.find("versions", versionId)).body, "Start again");
});

test("two devices that edit one long script at its two ends both keep their edit", async () => {
    const { devices, versionId } = await withLongScript(2);
    const [a, b] = devices;
    await a.update("versions", versionId, { body: `From A. ${SCRIPT}` });
    await b.update("versions", versionId, { body: `${SCRIPT}From B.` });
    await syncInTurn(a, b);

    assert.equal((await a.find("versions", versionId)).body, `From A. ${SCRIPT}From B.`);
    assert.deepEqual(await a.list("conflicts"), []);
});

async function accountWithFourPages() {
    const signIn = await signUp(server.url);
    const notes = Array.from({ length: 5000 }, (_, index) =>
        create("notes", { text: `"},\n{"table":"notes","record":${index}}` }),
    );
    for (let start = 0; start < notes.length; start += 1000)
        await signIn.apply(...notes.slice(start, start + 1000));
    return { signIn, notes };
}

test("writes that move a page's end during a pull lose and repeat nothing", async () => {
    const { signIn, notes } = await accountWithFourPages();
    const device = await startDevice(server.url, signIn);
    const moved = [notes[10], notes[1000], notes[3000], notes[4900]];
    device.beforeReply = async () => {
        device.beforeReply = null;
        const edits = moved.map(({ recordId, payload }) =>
            change("upsert", "notes", recordId, { text: "Moved" }, { was: payload }),
        );
        await signIn.apply(...edits);
    };
    await device.sync();

    const byId = (a, b) => (a.id < b.id ? -1 : 1);
    assert.deepEqual((await device.contents()).notes, (await signIn.all("notes")).sort(byId));
});

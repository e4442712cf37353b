import assert from "node:assert/strict";
import { mkdtemp, readdir, readFile, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { test } from "node:test";
import { listHistory, TEXTS_PER_VERSION } from "../../frontend/src/services/database/history.js";
import { updateSearchIndex } from "../../frontend/src/services/search/searchIndex.js";
import { startDevice, startDevices, syncInTurn } from "./device.js";
import { serverForTests } from "./server.js";
import { connectToSqlite } from "./sqliteConnection.js";

const server = serverForTests();
const MINUTE = 60_000;

test("a purged idea's text leaves the disk of a device that never saw it deleted", async (t) => {
    const folder = await mkdtemp(join(tmpdir(), "planner-device-"));
    t.after(() => rm(folder, { recursive: true }));
    const { signIn, devices, ideaId, versionId } = await startDevices(server.url, 1);
    const away = await startDevice(server.url, signIn, connectToSqlite(join(folder, "device.db")));
    await away.sync();
    for (const body of [
        "unmistakable first draft",
        "unmistakable",
        "rewritten, and unmistakable",
    ]) {
        await away.update("versions", versionId, { body });
    }
    await syncInTurn(away, devices[0]);
    await updateSearchIndex(away.workspace);
    assert.notDeepEqual(await away.read((db) => listHistory(db, versionId)), []);

    await devices[0].write(["delete", "purge"].map((op) => ({ table: "ideas", id: ideaId, op })));
    await syncInTurn(devices[0], away);
    await updateSearchIndex(away.workspace);
    assert.deepEqual(await away.list("ideas"), []);
    await away.connection.closeAsync();
    for (const name of await readdir(folder)) {
        assert.ok(!(await readFile(join(folder, name))).includes("unmistakable"), name);
    }
});

test("history keeps a text every few minutes of writing, up to its limit", async () => {
    const { devices, versionId } = await startDevices(server.url, 1);
    const [device] = devices;
    const keptBodies = async () =>
        (await device.read((db) => listHistory(db, versionId))).map(({ texts }) => texts.body);
    let body = "start";
    async function writeAfter(minutes) {
        device.clockError += minutes * MINUTE;
        await device.update("versions", versionId, { body: (body += "+") });
    }

    for (const minutes of [1, 1, 4, 1, 1, 4]) await writeAfter(minutes);
    assert.deepEqual(await keptBodies(), ["start+++++", "start++"]);
    for (let count = 0; count < TEXTS_PER_VERSION; count += 1) await writeAfter(6);
    assert.equal((await keptBodies()).length, TEXTS_PER_VERSION);
    assert.equal((await keptBodies())[0], body.slice(0, -1));
});

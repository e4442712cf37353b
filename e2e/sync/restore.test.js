import assert from "node:assert/strict";
import { join } from "node:path";
import { test } from "node:test";
import Database from "better-sqlite3";
import { databaseFile } from "../../backend/app/database/connection.js";
import { logIn } from "../../backend/tests/support/client.js";
import { installationFor } from "../../backend/tests/support/installation.js";
import { rejections } from "../../frontend/src/services/database/keyedRows.js";
import { startDevice, startDevices, syncInTurn } from "./device.js";

const withoutStamps = (records) =>
    records.map(({ updatedAt, deletedAt, purgedAgain, ...rest }) => ({
        ...rest,
        deleted: Boolean(deletedAt),
    }));

test("devices that were ahead of a restored backup send back what it lacks", async (t) => {
    const installation = await installationFor(t, { embedded: true });
    const backup = join(installation.folder, "backup");
    const before = await installation.serve();
    const { signIn, devices, ideaId, versionId } = await startDevices(before.url, 2);
    const [ahead, behind] = devices;
    const [deletedId, purgedId] = [
        await ahead.create("notes", { text: "to delete" }),
        await ahead.create("ideas", { title: "To purge" }),
    ];
    await syncInTurn(ahead, behind);
    assert.equal((await installation.run(["backup", backup])).code, 0);

    const statusId = await ahead.create("statuses", { name: "Sponsored", color: "#EC4899" });
    const newIdeaId = await ahead.create("ideas", {
        title: "After the backup",
        statusIds: { [statusId]: true },
    });
    const newVersionId = await ahead.create("versions", {
        ideaId: newIdeaId,
        format: "ad",
        body: "synced",
    });
    await ahead.update("ideas", ideaId, { stage: "ready", chosenVersionId: versionId });
    await ahead.remove("notes", deletedId);
    await ahead.write(["delete", "purge"].map((op) => ({ table: "ideas", id: purgedId, op })));
    await ahead.sync();
    // Still queued when the server goes back, and on records that the backup lacks or has older.
    await ahead.update("versions", newVersionId, { body: "queued" });
    await ahead.update("ideas", ideaId, { recordDate: "2027-03-10" });
    const expected = await ahead.contents();

    await before.stop();
    assert.equal((await installation.run(["restore", backup])).code, 0);
    const { url } = await installation.serve();
    await ahead.restart({ url });
    assert.equal((await ahead.trySync()).status, 401);
    const again = await logIn(url, signIn.user.email);
    for (const device of devices) await device.restart({ url, signIn: again });
    // The pull that recovery starts with is cut short once.
    ahead.loseNextReply = true;
    assert.ok((await ahead.trySync()).offline);
    await ahead.restart();
    await syncInTurn(behind, ahead, behind);

    const newcomer = await startDevice(url, again);
    await newcomer.sync();
    for (const device of [ahead, behind, newcomer]) {
        const contents = await device.contents();
        for (const table of Object.keys(expected)) {
            assert.deepEqual(withoutStamps(contents[table]), withoutStamps(expected[table]), table);
        }
        assert.deepEqual(await device.read(rejections.list), []);
    }
});

/** Two synced devices, a backup of that moment, and `restore`, which signs both in again after it. */
async function backedUpDevices(t, beforeBackup) {
    const installation = await installationFor(t, { embedded: true });
    const backup = join(installation.folder, "backup");
    let serving = await installation.serve();
    const { signIn, devices, ...ids } = await startDevices(serving.url, 2);
    await beforeBackup?.(devices[0], ids);
    assert.equal((await installation.run(["backup", backup])).code, 0);

    async function restore() {
        await serving.stop();
        assert.equal((await installation.run(["restore", backup])).code, 0);
        serving = await installation.serve();
        const { url } = serving;
        const again = await logIn(url, signIn.user.email);
        for (const device of devices) await device.restart({ url, signIn: again });
    }
    return { devices, backup, restore, ...ids };
}

test("text that a backup lacks survives another device's later edit of its record", async (t) => {
    const { devices, restore, versionId } = await backedUpDevices(t);
    const [ahead, behind] = devices;
    await ahead.update("versions", versionId, { body: "a day's work", hook: "first hook" });
    await ahead.sync();
    await restore();
    await behind.update("versions", versionId, { hook: "second hook" });
    await syncInTurn(behind, ahead);

    const { hook, body } = await behind.find("versions", versionId);
    assert.deepEqual([hook, body], ["second hook", "a day's work"]);
    const copies = await behind.list("conflicts");
    assert.ok(copies.some(({ text }) => text === "first hook"));
});

test("a second restore in the middle of a recovery starts it again", async (t) => {
    const { devices, restore } = await backedUpDevices(t);
    const [device, other] = devices;
    const note = () => ({ table: "notes", id: device.newId(), payload: { text: "note" } });
    await device.write(Array.from({ length: 600 }, note));
    await syncInTurn(device, other);
    await restore();
    await other.sync();
    // The first of two pages arrives.
    device.beforeReply = () => (device.offline = true);
    await device.trySync();
    assert.ok(device.getSyncState().recovering && device.getSyncState().cursor);

    await restore();
    Object.assign(device, { beforeReply: null, offline: false });
    await syncInTurn(device, other);
    assert.equal((await device.list("notes")).length, 600);
});

test("an old backup does not purge an idea that has since been brought back", async (t) => {
    const { devices, backup, restore, ideaId, versionId } = await backedUpDevices(
        t,
        (device, ids) => device.remove("ideas", ids.ideaId).then(device.sync),
    );
    const [device] = devices;
    await device.update("ideas", ideaId, {});
    await device.sync();
    const copy = new Database(databaseFile(backup));
    copy.exec("update records set purge_at = 1 where purge_at is not null").close();

    await restore();
    await device.sync();
    assert.equal((await device.find("ideas", ideaId)).deletedAt, null);
    assert.equal((await device.find("versions", versionId)).body, "start");
});

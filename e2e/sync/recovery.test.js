import assert from "node:assert/strict";
import { test } from "node:test";
import { rejections } from "../../frontend/src/services/database/keyedRows.js";
import { countUnconfirmed } from "../../frontend/src/services/sync/recovery.js";
import { startDevice, startDevices, syncInTurn } from "./device.js";
import { serverForTests } from "./server.js";
import { takeSnapshot } from "./snapshot.js";

const server = serverForTests();

/** Synced devices, and a backup of that moment. `settle` syncs them, and checks that they agree. */
async function backedUp(count, beforeBackup) {
    const { signIn, devices, ...ids } = await startDevices(server.url, count);
    const extra = await beforeBackup?.(devices[0], ids);
    await syncInTurn(...devices);
    async function settle(...order) {
        await syncInTurn(...order, ...devices);
        const newcomer = await startDevice(server.url, signIn);
        await newcomer.sync();
        for (const device of devices)
            assert.deepEqual(await device.contents(), await newcomer.contents());
        return newcomer;
    }
    return { signIn, devices, settle, extra, putBack: await takeSnapshot(server, signIn), ...ids };
}

/** Makes the device's next change later than every other so far. */
const later = (device) => (device.clockError += 500);

const edit = (device, ...change) => device.update(...change).then(device.sync);

const purge = (device, table, id) =>
    device.write(["delete", "purge"].map((op) => ({ table, id, op }))).then(device.sync);

const copiesOn = async (device) => (await device.list("conflicts")).map(({ text }) => text);

test("100 scripts that one device edited since the backup come back with no conflict", async () => {
    const {
        devices,
        settle,
        putBack,
        extra: ids,
    } = await backedUp(2, async (device, { ideaId }) => {
        const payload = { ideaId, format: "ad", body: "first" };
        const edits = Array.from({ length: 100 }, () => ({
            table: "versions",
            id: device.newId(),
            payload,
        }));
        await device.write(edits);
        return edits.map(({ id }) => id);
    });
    const [a, b] = devices;
    await a.write(ids.map((id) => ({ table: "versions", id, payload: { body: "second" } })));
    await a.sync();
    await putBack();

    const newcomer = await settle(b, a);
    assert.deepEqual(await copiesOn(newcomer), []);
    const bodies = (await newcomer.list("versions")).filter(({ body }) => body === "second");
    assert.equal(bodies.length, 100);
});

for (const order of ["012", "021", "102", "120", "201", "210"]) {
    test(`devices at three points of one script's history agree, in the order ${order}`, async () => {
        const { devices, settle, putBack, versionId } = await backedUp(3);
        await edit(devices[1], "versions", versionId, { body: "second" });
        await devices[2].sync();
        await edit(devices[2], "versions", versionId, { body: "third" });
        await putBack();
        await devices[2].update("versions", versionId, { body: "fourth" });

        const newcomer = await settle(...[...order].map((index) => devices[index]));
        assert.equal((await newcomer.find("versions", versionId)).body, "fourth");
        assert.deepEqual(await copiesOn(newcomer), []);
    });
}

test("a device that is behind the backup brings nothing old back", async () => {
    const { signIn, devices, settle, versionId } = await backedUp(2);
    const [a, b] = devices;
    await edit(a, "versions", versionId, { hook: "old", format: "story" });
    await b.sync();
    await edit(a, "versions", versionId, { hook: "new", format: "ad" });
    await (
        await takeSnapshot(server, signIn)
    )();

    const newcomer = await settle(b, a);
    const { hook, format } = await newcomer.find("versions", versionId);
    assert.deepEqual([hook, format, await copiesOn(newcomer)], ["new", "ad", []]);
});

test("each field keeps its latest value when another device edits after the restore", async () => {
    const { devices, settle, putBack, ideaId } = await backedUp(2);
    const [a, b] = devices;
    const [first, second] = await a.list("statuses");
    const tracked = {
        stage: "published",
        publishUrl: "https://example.com/v",
        publishDate: "2027-03-10",
    };
    await edit(a, "ideas", ideaId, {
        ...tracked,
        recordDate: "2027-03-01",
        statusIds: { [first.id]: true },
    });
    later(b);
    await b.update("ideas", ideaId, { recordDate: "2027-03-02" });
    a.clockError = 900;
    await edit(a, "ideas", ideaId, { description: "After the other device's date" });
    const { stageSince } = await a.find("ideas", ideaId);
    await putBack();
    await edit(b, "ideas", ideaId, { title: "Window", statusIds: { [second.id]: true } });

    const newcomer = await settle(a);
    const idea = await newcomer.find("ideas", ideaId);
    const description = "After the other device's date";
    assert.deepEqual(idea, {
        ...idea,
        ...tracked,
        description,
        title: "Window",
        recordDate: "2027-03-02",
    });
    assert.deepEqual(idea.statusIds.toSorted(), [first.id, second.id].sort());
    assert.ok(Math.abs(Date.parse(idea.stageSince) - Date.parse(stageSince)) < 400);
    assert.deepEqual(await copiesOn(newcomer), []);
});

test("an idea deleted forever stays so, and what was written into it since is kept", async () => {
    const { devices, settle, putBack, ideaId, versionId } = await backedUp(2);
    const [a, b] = devices;
    await purge(a, "ideas", ideaId);
    await putBack();
    later(b);
    await edit(b, "ideas", ideaId, { title: "Window" });
    await edit(b, "versions", versionId, { hook: "Written since" });

    const newcomer = await settle(a);
    assert.ok((await newcomer.find("ideas", ideaId)).purged);
    assert.ok((await newcomer.find("versions", versionId)).purged);
    const kept = (await b.read(rejections.list)).map(({ payload }) => payload);
    assert.deepEqual(Object.assign({}, ...kept), { title: "Window", hook: "Written since" });
});

for (const first of ["purging", "other"]) {
    test(`an idea made and purged after the backup stays gone, the ${first} device first`, async () => {
        const { devices, settle, putBack } = await backedUp(2);
        const [a, b] = devices;
        const id = await a.create("ideas", { title: "Secret" });
        await syncInTurn(a, b);
        await purge(a, "ideas", id);
        await putBack();

        const newcomer = await settle(first === "purging" ? a : b);
        assert.ok((await newcomer.find("ideas", id)).purged);
        assert.deepEqual(await b.read(rejections.list), []);
    });
}

test("a version that was brought back and chosen after the backup is chosen again", async () => {
    const { devices, settle, putBack, ideaId, versionId } = await backedUp(2, (device, ids) =>
        device.remove("versions", ids.versionId),
    );
    await edit(devices[0], "versions", versionId, {});
    await edit(devices[0], "ideas", ideaId, { chosenVersionId: versionId });
    await putBack();
    const newcomer = await settle();
    assert.equal((await newcomer.find("ideas", ideaId)).chosenVersionId, versionId);
});

test("an idea deleted after the backup comes back deleted, and alarms nobody", async () => {
    const { devices, settle, putBack } = await backedUp(2);
    const [a] = devices;
    const ideaId = await a.create("ideas", { title: "Later" });
    await a.create("versions", { ideaId, format: "ad", body: "words" });
    await a.remove("ideas", ideaId);
    await a.sync();
    await putBack();
    const { deletedAt, unseenTextAt } = await (await settle(a)).find("ideas", ideaId);
    assert.deepEqual([Boolean(deletedAt), unseenTextAt], [true, undefined]);
});

test("a snapshot put back with no command is noticed, though another device writes first", async () => {
    const { devices, settle, putBack, versionId } = await backedUp(2);
    const [a, b] = devices;
    await edit(a, "versions", versionId, { body: "after the snapshot" });
    await putBack({ announced: false });
    for (const text of ["one", "two", "three"]) await b.create("notes", { text }).then(b.sync);

    const newcomer = await settle(a);
    assert.equal((await newcomer.find("versions", versionId)).body, "after the snapshot");
    assert.deepEqual([(await a.list("notes")).length, await copiesOn(a)], [3, []]);
});

test("a push that was acknowledged, but not pulled before a snapshot went back, is sent again", async () => {
    const { devices, settle, putBack, versionId } = await backedUp(2);
    const [a, b] = devices;
    await b.create("notes", { text: "To be pulled" }).then(b.sync);
    await a.update("versions", versionId, { body: "acknowledged" });
    a.beforeReply = () => (a.offline = true);
    await a.trySync();
    Object.assign(a, { beforeReply: null, offline: false });
    await putBack({ announced: false });
    await b.create("notes", { text: "first" }).then(b.sync);

    assert.equal((await (await settle(a)).find("versions", versionId)).body, "acknowledged");
});

for (const first of [0, 1]) {
    test(`two restores keep both devices' lost texts, device ${first} first`, async () => {
        const { devices, settle, putBack, versionId } = await backedUp(2);
        for (const [index, device] of devices.entries()) {
            await edit(device, "versions", versionId, { body: `history ${index}` });
            await putBack();
        }
        const newcomer = await settle(devices[first]);
        const texts = [
            (await newcomer.find("versions", versionId)).body,
            ...(await copiesOn(newcomer)),
        ];
        assert.deepEqual(texts.sort(), ["history 0", "history 1"]);
    });
}

test("until the resend ends, what the server lacks counts as not synced", async () => {
    const { devices, putBack } = await backedUp(1);
    const [device] = devices;
    await device.create("notes", { text: "after the backup" }).then(device.sync);
    await putBack();
    const unsynced = async () => (await device.pending()) + (await device.read(countUnconfirmed));
    device.loseNextReply = true;
    await device.trySync();
    assert.ok((await unsynced()) > 1);
    device.beforeReply = (_, [path]) => (device.offline = path === "/sync/pull");
    await device.trySync();
    assert.equal(await unsynced(), 1);
    Object.assign(device, { beforeReply: null, offline: false });
    await device.sync();
    assert.equal(await unsynced(), 0);
});

import assert from "node:assert/strict";
import { test } from "node:test";
import { signUp } from "../../backend/tests/support/client.js";
import { rejections } from "../../frontend/src/services/database/keyedRows.js";
import { startDevice, startDevices, syncInTurn } from "./device.js";
import { serverForTests } from "./server.js";

const server = serverForTests();
const copiesOn = async (device) => (await device.list("conflicts")).map((copy) => copy.text);

async function typeOn(device, versionId, texts) {
    const editor = await device.edit("versions", versionId);
    for (const [field, text] of Object.entries(texts)) editor.type(field, text);
    await editor.close();
}

for (const order of ["earlier", "later"]) {
    test(`offline edits on two devices, the ${order} one syncing first`, async () => {
        const { devices, versionId } = await startDevices(server.url, 2);
        const [a, b] = devices;
        await typeOn(a, versionId, { hook: "hook from A", body: "script from A" });
        b.clockError = 5;
        await typeOn(b, versionId, { body: "script from B" });
        await new Promise((resolve) => setTimeout(resolve, 10));
        await syncInTurn(...(order === "earlier" ? [a, b] : [b, a]));

        for (const device of devices) {
            const { hook, body } = await device.find("versions", versionId);
            assert.deepEqual([hook, body], ["hook from A", "script from B"]);
            assert.deepEqual(await copiesOn(device), ["script from A"]);
        }
    });
}

test("a device an hour slow still replaces what it has seen", async () => {
    const { devices, versionId, ideaId } = await startDevices(server.url, 2);
    const [a, b] = devices;
    await typeOn(a, versionId, { body: "v1" });
    await syncInTurn(a, b);
    b.clockError = -3_600_000;
    await typeOn(b, versionId, { body: "v2" });
    await b.remove("ideas", ideaId);
    await syncInTurn(b, a);

    assert.equal((await a.find("versions", versionId)).body, "v2");
    assert.deepEqual(await copiesOn(a), []);
    assert.deepEqual(await a.list("ideas"), []);
});

test("starter items come once, from the server", async () => {
    const { signIn, devices } = await startDevices(server.url, 1);
    const [general] = await devices[0].list("categories");
    await devices[0].update("categories", general.id, { name: "Vlogs" });
    await devices[0].sync();
    const second = await startDevice(server.url, signIn);
    await second.sync();

    assert.deepEqual(
        (await second.list("categories")).map(({ name }) => name),
        ["Vlogs"],
    );
    assert.equal((await second.list("statuses")).length, 4);
});

test("text typed during a pull stays in the editor and stays pending", async () => {
    const { devices, versionId } = await startDevices(server.url, 2);
    const [device, other] = devices;
    await other.create("notes", { text: "To be pulled" }).then(other.sync);
    const editor = await device.edit("versions", versionId);
    editor.type("hook", "one");
    await editor.flush();
    device.beforeReply = async (method) => {
        if (method !== "get") return;
        editor.type("hook", "one two");
        await editor.flush();
    };
    await device.sync();
    await editor.close();

    assert.equal(editor.text("hook"), "one two");
    assert.equal((await device.find("versions", versionId)).hook, "one two");
    assert.equal(await device.pending(), 1);
});

test("pulled text shows in an idle field, and waits for one that is being typed in", async () => {
    const { devices, versionId } = await startDevices(server.url, 2);
    const [a, b] = devices;
    const editor = await a.edit("versions", versionId);
    editor.type("body", "ni hao", { composing: true });
    await editor.flush();
    await syncInTurn(a, b);
    await typeOn(b, versionId, { hook: "hook from B", body: "script from B" });
    await syncInTurn(b, a);
    await editor.flush();
    assert.deepEqual([editor.text("hook"), editor.text("body")], ["hook from B", "ni hao"]);

    editor.release("body");
    await editor.flush();
    editor.type("body", `${editor.text("body")}!`);
    await editor.close();
    await syncInTurn(a, b);
    assert.equal((await b.find("versions", versionId)).body, "script from B!");
    assert.deepEqual(await copiesOn(b), []);
});

test("a run of offline autosaves is one change, and a move sends only the stage", async () => {
    const { devices, versionId, ideaId } = await startDevices(server.url, 1);
    const [device] = devices;
    for (const body of ["a", "ab", "abc"]) await typeOn(device, versionId, { body });
    await device.update("ideas", ideaId, { stage: "ready" });

    const rows = await device.read((db) => db.all("SELECT change FROM changeBodies"));
    assert.deepEqual(
        rows.map((row) => JSON.parse(row.change)).map(({ payload, was }) => ({ payload, was })),
        [
            { payload: { body: "abc" }, was: { body: "start" } },
            { payload: { stage: "ready" }, was: {} },
        ],
    );
});

test("an acknowledged change shows until a pull has brought it back, restarts included", async () => {
    const { devices, ideaId } = await startDevices(server.url, 2);
    const [device, other] = devices;
    await other.create("notes", { text: "To be pulled" }).then(other.sync);
    await device.update("ideas", ideaId, { stage: "editing" });
    device.beforeReply = () => (device.offline = true);
    assert.ok((await device.trySync()).offline);
    await device.restart();

    assert.equal(await device.pending(), 0);
    assert.equal((await device.find("ideas", ideaId)).stage, "editing");
});

test("a queue larger than one push is split and arrives whole", async () => {
    const { devices, ideaId } = await startDevices(server.url, 2);
    const [a, b] = devices;
    const edits = (count, table, payload) =>
        Array.from({ length: count }, () => ({ table, id: a.newId(), payload }));
    await a.write([
        ...edits(1100, "notes", { text: "note" }),
        ...edits(16, "versions", { ideaId, format: "youtube", body: "光".repeat(200_000) }),
    ]);
    await syncInTurn(a, b);

    assert.equal((await b.list("notes")).length, 1100);
    assert.equal((await b.list("versions")).length, 17);
});

test("text written for an idea that was deleted forever is kept as rejected", async () => {
    const { devices, ideaId, versionId } = await startDevices(server.url, 2);
    const [a, b] = devices;
    await typeOn(b, versionId, { body: "written on the train" });
    const newId = await b.create("versions", { ideaId, format: "ad", hook: "new" });
    await typeOn(b, newId, { body: "waited behind the create" });
    await a.write(["delete", "purge"].map((op) => ({ table: "ideas", id: ideaId, op })));
    await syncInTurn(a, b);

    const kept = await b.read(rejections.list);
    assert.deepEqual(
        kept.map(({ title, error, payload }) => [title, error.code, payload.body]).sort(),
        [
            ["Lamp", "purged", "waited behind the create"],
            ["Lamp", "purged", "written on the train"],
        ],
    );
    assert.equal(await b.pending(), 0);
    assert.deepEqual(await b.contents(), await a.contents());
});

test("another account on the same device sees and sends none of the first one's work", async () => {
    const { signIn, devices } = await startDevices(server.url, 1);
    const [device] = devices;
    await device.create("notes", { text: "private" });
    await device.restart({ signIn: await signUp(server.url) });
    await device.sync();
    assert.deepEqual([await device.list("notes"), await device.list("ideas")], [[], []]);
    await device.erase();

    await device.restart({ signIn });
    assert.equal(await device.pending(), 1);
    await device.erase();
    const tables = await device.connection.getAllAsync(
        "SELECT name FROM sqlite_master WHERE type = 'table' AND name != 'sqlite_sequence'",
    );
    for (const { name } of tables) {
        assert.deepEqual(await device.connection.getAllAsync(`SELECT * FROM ${name}`), [], name);
    }
});

test("adding a removed campaign item again revives it, and a drag does not", async () => {
    const { devices, ideaId } = await startDevices(server.url, 2);
    const [a, b] = devices;
    const campaignId = await a.create("campaigns", { name: "Launch", color: "#FF0000" });
    const id = await a.create("campaignItems", { campaignId, ideaId, priority: 1 });
    await a.remove("campaignItems", id);
    await a.update("campaignItems", id, { priority: 2 });
    await syncInTurn(a, b);
    assert.deepEqual(await b.list("campaignItems"), []);

    await a.update("campaignItems", id, { campaignId, ideaId, priority: 1 });
    assert.equal((await a.list("campaignItems")).length, 1);
    await syncInTurn(a, b);
    assert.equal((await b.list("campaignItems")).length, 1);
});

test("the queue does not grow with each sync that is tried offline", async () => {
    const { devices, versionId } = await startDevices(server.url, 1);
    const [device] = devices;
    device.offline = true;
    for (let words = 1; words <= 10; words += 1) {
        await typeOn(device, versionId, { body: "word ".repeat(words) });
        await device.trySync();
    }
    // The first may have reached the server. The other nine are one.
    assert.equal((await device.read((db) => db.all("SELECT 1 FROM changes"))).length, 2);
});

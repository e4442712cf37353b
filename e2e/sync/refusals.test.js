import assert from "node:assert/strict";
import { test } from "node:test";
import { startTestServer } from "../../backend/tests/support/testServer.js";
import { rejections } from "../../frontend/src/services/database/keyedRows.js";
import { readLog } from "../../frontend/src/services/logger.js";
import { startDevices, syncInTurn } from "./device.js";
import { startProxy } from "./proxy.js";
import { serverForTests } from "./server.js";

const server = serverForTests();
const HOUR = 3_600_000;

/** Two devices, of which `a` is behind a proxy. */
async function behindProxy(t, refuse) {
    const proxy = await startProxy(t, server.url);
    const { devices, ...ids } = await startDevices(server.url, 2);
    const [a, b] = devices;
    await a.restart({ url: proxy.url });
    return { a, b, proxy: Object.assign(proxy, { refuse }), ...ids };
}

const writeNotes = (device, count) =>
    device.write(
        Array.from({ length: count }, () => ({
            table: "notes",
            id: device.newId(),
            payload: { text: "note ".repeat(100) },
        })),
    );

test("a reply that arrives two hours late does not make the next move lose", async (t) => {
    let ahead = 0;
    const { url, close } = await startTestServer({ now: () => Date.now() + ahead });
    t.after(close);
    const { devices, ideaId } = await startDevices(url, 2);
    const [phone, laptop] = devices;
    const pass = (time) => (phone.clockError = laptop.clockError = ahead += time);
    phone.beforeReply = async () => {
        pass(HOUR);
        await laptop.update("ideas", ideaId, { stage: "scripting" });
        await laptop.sync();
        pass(HOUR);
    };
    await phone.sync();
    phone.beforeReply = null;

    await phone.update("ideas", ideaId, { stage: "ready" });
    await syncInTurn(phone, laptop);
    assert.equal((await laptop.find("ideas", ideaId)).stage, "ready");
});

for (const [status, code] of [
    [507, "storage_full"],
    [403, "quota_exceeded"],
]) {
    test(`while edits are refused with ${code}, pulls and deletes go on`, async (t) => {
        const error = { code, message: "There is no room." };
        const { a, b, proxy, ideaId, versionId } = await behindProxy(
            t,
            (body, response) =>
                body.includes('"op":"upsert"') &&
                response.writeHead(status).end(JSON.stringify({ error })),
        );
        const [oldId, undoneId] = [
            await b.create("ideas", { title: "Old" }),
            await b.create("ideas", { title: "Undone" }),
        ];
        await syncInTurn(b, a);
        await a.update("versions", versionId, { body: "waits" });
        const unsentId = await a.create("notes", { text: "Never sent" });
        await a.remove("notes", unsentId);
        await a.remove("ideas", undoneId);
        await a.update("ideas", undoneId, {});
        await a.write(["delete", "purge"].map((op) => ({ table: "ideas", id: oldId, op })));
        await b.update("ideas", ideaId, { title: "Window" });
        await b.sync();

        assert.equal((await a.trySync()).message, error.message);
        await b.sync();
        assert.equal((await a.find("ideas", ideaId)).title, "Window");
        assert.ok((await b.find("ideas", oldId)).purged);
        assert.equal((await b.find("ideas", undoneId)).deletedAt, null);

        proxy.refuse = null;
        await syncInTurn(a, b);
        assert.equal((await b.find("versions", versionId)).body, "waits");
        assert.deepEqual(await b.list("notes"), []);
        assert.deepEqual(await a.contents(), await b.contents());
    });
}

test("a push over a proxy's limit is split, and one change over it holds up only its own", async (t) => {
    const { a, b, proxy, ideaId } = await behindProxy(
        t,
        (body, response) => body.length > 5000 && response.writeHead(413).end("<h1>Too large</h1>"),
    );
    const longId = await a.create("ideas", { title: "Long", description: "word ".repeat(2000) });
    await a.create("versions", { ideaId: longId, format: "ad", body: "needs its idea" });
    await writeNotes(a, 30);
    await a.update("ideas", ideaId, { stage: "ready" });

    assert.match((await a.trySync()).message, /larger than the server's proxy accepts/);
    await b.sync();
    assert.equal((await b.list("notes")).length, 30);
    assert.equal((await b.find("ideas", ideaId)).stage, "ready");
    assert.deepEqual([await a.pending(), await a.read(rejections.list)], [2, []]);

    proxy.refuse = null;
    await syncInTurn(a, b);
    assert.deepEqual(await a.contents(), await b.contents());
});

test("a proxy that hangs up on a large push gets smaller ones", async (t) => {
    const { a, b } = await behindProxy(
        t,
        (body, response) => body.length > 5000 && response.destroy(),
    );
    await writeNotes(a, 20);
    assert.ok((await a.trySync()).offline);
    assert.ok((await a.trySync()).offline);
    await syncInTurn(a, b);
    assert.equal((await b.list("notes")).length, 20);
});

test("only a full disk is called full, and the log holds no text", async () => {
    const [device] = (await startDevices(server.url, 1)).devices;
    const run = (sql) => device.read((db) => db.all(sql));
    await assert.rejects(run("SELECT secretPlan FROM ideas"), {
        message: "A fault in the app stopped this, and nothing was changed.",
    });
    await run("PRAGMA max_page_count = 1");
    const long = { title: "Secret plan", description: "Secret ".repeat(2800) };
    await assert.rejects(device.create("ideas", long), {
        message: "This device's storage is full.",
    });

    const log = readLog().join("\n");
    assert.match(log, /query_failed[^]*storage_full.*SQLITE_FULL/);
    assert.doesNotMatch(log, /secret/i);
});

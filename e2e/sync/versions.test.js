import assert from "node:assert/strict";
import { test } from "node:test";
import { assertRefused, change, create } from "../../backend/tests/support/client.js";
import { compareSchemas, SCHEMA_TERMS } from "../../domain/schema.js";
import { startDevices, syncInTurn } from "./device.js";
import { startProxy } from "./proxy.js";
import { serverForTests } from "./server.js";

const server = serverForTests();

const OLDER_SERVERS = {
    "states no version": (reply) => delete reply.schema,
    "lacks one field": (reply) => {
        const terms = SCHEMA_TERMS.filter((term) => term !== "versions.whyItWorks");
        reply.schema &&= { id: "older", version: "0.9.0", terms };
    },
};

for (const [fault, rewrite] of Object.entries(OLDER_SERVERS)) {
    test(`a server that ${fault} is sent nothing until it is updated`, async (t) => {
        const proxy = await startProxy(t, server.url);
        const { devices, ideaId, versionId } = await startDevices(server.url, 2);
        const [a, b] = devices;
        proxy.rewrite = rewrite;
        await a.restart({ url: proxy.url });
        await a.sync();
        await a.update("versions", versionId, { whyItWorks: "It is short" });
        await b.update("ideas", ideaId, { title: "Window" });
        await b.sync();

        assert.match((await a.trySync()).message, /until the server is updated/);
        assert.deepEqual([proxy.pushed, await a.pending()], [[], 1]);
        assert.equal((await a.find("ideas", ideaId)).title, "Window");

        proxy.rewrite = null;
        await syncInTurn(a, b);
        assert.equal((await b.find("versions", versionId)).whyItWorks, "It is short");
    });
}

test("the side to update is the one with the older release", () => {
    const [, ...fewer] = SCHEMA_TERMS;
    const verdict = (version, terms) => compareSchemas("1.9.0", { version, terms });
    assert.deepEqual(verdict("1.9.1", SCHEMA_TERMS), { holds: false, update: null });
    assert.deepEqual(verdict("1.2.0", fewer), { holds: true, update: "server" });
    assert.deepEqual(verdict("1.10.0", fewer), { holds: true, update: "app" });
    assert.deepEqual(verdict("2.0.0", [...SCHEMA_TERMS, "a.b"]), { holds: false, update: "app" });
});

test("a push that was meant for another release applies nothing", async () => {
    const { signIn, devices } = await startDevices(server.url, 2);
    const changes = [create("notes", { text: "Refused" })];
    const push = (stated) => signIn.post("/sync/push", { changes, ...stated });
    assertRefused(await push({ schema: "another" }), 409, "schema_changed");
    assertRefused(await push({ app: "0.9.0" }), 409, "update_app", /Update it/);
    assert.deepEqual(await signIn.all("notes"), []);

    const [a, b] = devices;
    const known = { ...a.getSyncState().server, id: "before the server's update" };
    await a.transact((db) => db.saveSyncState({ server: known }));
    await a.create("notes", { text: "Sent" });
    await syncInTurn(a, b);
    assert.equal((await b.list("notes")).length, 1);
});

test("an unknown field is rejected by name, and a pulled record can be sent back whole", async () => {
    const { signIn, versionId } = await startDevices(server.url, 1);
    const pulled = await signIn.find("versions", versionId);
    const edit = (payload) => change("upsert", "versions", versionId, payload);
    const whole = edit({ ...pulled, ownerId: "someone", hook: "New" });
    const [refused, applied] = await signIn.push(edit({ bRoll: "Desk" }), whole);
    assert.match(refused.error.message, /the version has no field “bRoll”/);
    assert.equal(applied.status, "applied");
});

test("a cursor from release 1.0 still works", async () => {
    const { signIn } = await startDevices(server.url, 1);
    const cursor = (await signIn.pull()).cursor.replace(/\.\d+/, "");
    await signIn.apply(create("notes", { text: "New" }));
    assert.equal((await signIn.pull(cursor)).records.length, 1);
});

test("an updated app fetches the table that it skipped, and only once", async (t) => {
    const proxy = await startProxy(t, server.url);
    const { devices, versionId } = await startDevices(server.url, 2);
    const [older, newer] = devices;
    await newer.create("notes", { text: "Skipped" });
    await newer.sync();
    proxy.rewrite = (reply) =>
        (reply.records = reply.records.filter(({ table }) => table !== "notes"));
    await older.restart({ url: proxy.url });
    await older.sync();
    await older.transact((db) => db.saveSyncState({ tablesId: undefined }));
    assert.deepEqual(await older.list("notes"), []);

    await older.restart({ url: server.url });
    await older.update("versions", versionId, { body: "queued" });
    await syncInTurn(older, newer);
    assert.deepEqual(await older.contents(), await newer.contents());
    assert.deepEqual(await older.list("conflicts"), []);
    const asked = [];
    older.beforeReply = (_, [, { params }]) => asked.push(params.since);
    await older.sync();
    assert.deepEqual(asked, [older.getSyncState().cursor]);
});

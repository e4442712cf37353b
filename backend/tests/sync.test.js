import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { assertRefused, change, create, signUp } from "./support/client.js";
import { serverFor } from "./support/testServer.js";

const color = "#FF0000";
const notes = (count) =>
    Array.from({ length: count }, (_, index) => create("notes", { text: `${index}` }));

test("a record of every table comes back as it was sent", async (t) => {
    const { owner } = await serverFor(t);
    const { cursor } = await owner.pull();
    const idea = create("ideas", { title: ` 第3集 "Q&A" 🎬 `, recordDate: "2027-03-10" });
    const campaign = create("campaigns", { name: "Spring", color, deadline: null });
    const ideaId = idea.recordId;
    const changes = [
        create("categories", { name: "Tutorials", color }),
        create("statuses", { name: "Sponsored", color, icon: "cash" }),
        idea,
        create("versions", { ideaId, format: "s60", body: "one\r\ntwo\u2028\\" }),
        campaign,
        create("campaignItems", { campaignId: campaign.recordId, ideaId, priority: 1 }),
        create("notes", { text: "'; drop table records; --" }),
        create("todos", { title: "Charge", remindAt: "2020-01-01T09:00:00.000Z" }),
        create("files", { title: "Brief", mimeType: "text/plain", sizeBytes: 3, ideaId }),
    ];
    await owner.apply(...changes);
    const { records } = await owner.pull(cursor);
    assert.equal(records.length, changes.length);
    changes.forEach(({ table, recordId, updatedAt, payload }, index) => {
        const record = { ...records[index].record, ...payload, id: recordId, updatedAt };
        assert.deepEqual(records[index], { table, record });
    });
});

test("accounts share nothing, even with the same ids and cursors", async (t) => {
    const { owner, url } = await serverFor(t);
    const stranger = await signUp(url);
    const idea = create("ideas", { title: "Secret" });
    await owner.apply(idea);
    const [version] = await stranger.push(
        create("versions", { ideaId: idea.recordId, format: "ad" }),
    );
    assert.equal(version.status, "rejected");
    await stranger.apply({ ...idea, payload: { title: "Mine", ownerId: owner.user.id } });
    await stranger.apply(change("delete", "ideas", idea.recordId));
    const summary = async (client) =>
        (await client.all("ideas")).map((i) => [i.title, !i.deletedAt]);
    assert.deepEqual(await summary(owner), [["Secret", true]]);
    assert.deepEqual(await summary(stranger), [["Mine", false]]);
});

test("a change that is sent again does nothing", async (t) => {
    const { owner } = await serverFor(t);
    const note = create("notes", { text: "one" });
    const edit = change(
        "upsert",
        "notes",
        note.recordId,
        { text: "two" },
        { was: { text: "one" } },
    );
    await owner.apply(note, edit, note);
    const { cursor } = await owner.pull();
    await owner.apply(note, edit);
    assert.deepEqual((await owner.pull(cursor)).records, []);
    assert.deepEqual(await owner.all("conflicts"), []);
});

test("a bad change is rejected alone, with its reason", async (t) => {
    const { owner } = await serverFor(t);
    const [builtIn] = await owner.all("statuses");
    const bad = [
        [null, /must be an object/],
        [create("users", {}), /table must be/],
        [{ ...create("notes", { text: "a" }), updatedAt: "today" }, /updatedAt must be/],
        [create("ideas", { title: " \n" }), /Title is required/],
        [create("ideas", JSON.parse(`{"__proto__":{"title":"a"}}`)), /needs its title/],
        [create("ideas", { title: "🎬".repeat(121) }), /121 characters/],
        [create("categories", { name: "Red", color: "red" }), /hex/],
        [change("delete", "statuses", builtIn.id), /built-in/],
    ];
    const good = create("ideas", { title: "🎬".repeat(120) });
    const results = await owner.push(...bad.map(([sent]) => sent), good);
    bad.forEach(([sent, message], index) => {
        const { id, status, error } = results[index];
        assert.deepEqual([id, status, error.code], [sent?.id ?? null, "rejected", "invalid"]);
        assert.match(error.message, message);
    });
    assert.deepEqual(results.at(-1), { id: good.id, status: "applied" });
});

test("a change that loses sends the record again, with a kept copy", async (t) => {
    const { owner } = await serverFor(t);
    const note = create("notes", { text: "later" });
    await owner.apply(note);
    const { cursor } = await owner.pull();
    const old = { updatedAt: "2020-01-01T00:00:00.000Z" };
    await owner.apply(change("upsert", "notes", note.recordId, { text: "earlier" }, old));
    const { records } = await owner.pull(cursor);
    assert.deepEqual(records.map(({ table, record }) => `${table} ${record.text}`).sort(), [
        "conflicts earlier",
        "notes later",
    ]);
});

test("pages hold every record once, start small and report progress", async (t) => {
    const { owner } = await serverFor(t);
    for (let round = 0; round < 3; round++) await owner.apply(...notes(1000));
    const { pages, records, cursor } = await owner.pull();
    assert.deepEqual(
        pages.map((page) => page.records.length),
        [500, 2000, 505],
    );
    assert.deepEqual(
        pages.map((page) => page.progress),
        [500 / 3005, 2500 / 3005, 1],
    );
    assert.equal(new Set(records.map(({ record }) => record.id)).size, 3005);
    const after = await owner.pull(cursor);
    assert.deepEqual([after.records, after.cursor], [[], cursor]);
});

test("a pull does not end without a record that is written while its page is read", async (t) => {
    const { owner, app } = await serverFor(t);
    const { cursor } = await owner.pull();
    const note = create("notes", { text: "one" });
    await owner.apply(note);
    const changes = [change("upsert", "notes", note.recordId, { text: "two" })];
    const [page] = await Promise.all([
        app.services.pull(owner.user.id, { since: cursor }).then(JSON.parse),
        app.services.push(owner.user.id, { changes }),
    ]);
    assert.ok(page.hasMore || page.records.some(({ record }) => record.id === note.recordId));
});

test("long scripts make short pages, and one longer than a page still arrives", async (t) => {
    const { owner } = await serverFor(t);
    const idea = create("ideas", { title: "Long" });
    const body = "🎬".repeat(200_000);
    const versions = [1, 2, 3].map(() =>
        create("versions", { ideaId: idea.recordId, format: "ad", body }),
    );
    await owner.apply(idea, ...versions);
    const { pages, records } = await owner.pull();
    assert.deepEqual(
        pages.map((page) => page.records.length),
        [6, 2, 1],
    );
    assert.equal(records.at(-1).record.body, body);
    assert.equal((await owner.get("/sync/pull")).headers.get("content-encoding"), "gzip");
});

test("a cursor from another epoch, or ahead of the server, stops a pull and a push", async (t) => {
    const { owner } = await serverFor(t);
    const { cursor } = await owner.pull();
    for (const stale of [`${randomUUID()}.1`, `${cursor}0`]) {
        assertRefused(await owner.get(`/sync/pull?since=${stale}`), 409, "stale_cursor");
        const reply = await owner.post("/sync/push", { changes: notes(1), cursor: stale });
        assertRefused(reply, 409, "stale_cursor");
    }
    assert.deepEqual(await owner.all("notes"), []);
    assert.equal((await owner.post("/sync/push", { changes: notes(1), cursor })).status, 200);
    assertRefused(await owner.get("/sync/pull?since=2027-01-06"), 400, "invalid", /cursor/);
});

test("the stand-in can go offline and be slow", async (t) => {
    const { guest, setOffline, setLatency, url } = await serverFor(t);
    setOffline(true);
    await assert.rejects(guest.get("/health"));
    setOffline(false);
    assert.equal((await guest.get("/health")).status, 200);
    setLatency(2000);
    const impatient = fetch(`${url}/health`, { signal: AbortSignal.timeout(100) });
    await assert.rejects(impatient, { name: "TimeoutError" });
});

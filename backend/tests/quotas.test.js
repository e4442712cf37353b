import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { readdir } from "node:fs/promises";
import { join } from "node:path";
import { PassThrough } from "node:stream";
import { test } from "node:test";
import { sql } from "kysely";
import { rememberApplied } from "../app/database/syncState.js";
import {
    assertRefused,
    change,
    create,
    signUp,
    startOfUpload,
    UPLOAD_TYPE,
} from "./support/client.js";
import { serverFor } from "./support/testServer.js";

const KIB = 1024;

const times = (count, make) => Array.from({ length: count }, (_, index) => make(index));
const assertOverQuota = (reply, message) => assertRefused(reply, 403, "quota_exceeded", message);
const tryPush = (client, ...changes) => client.post("/sync/push", { changes });

function ideaOf(kibibytes) {
    const idea = create("ideas", { title: "Long" });
    const body = "字".repeat((kibibytes * KIB) / 3);
    return [idea, create("versions", { ideaId: idea.recordId, format: "ad", body })];
}

/** A file record that declares one byte. */
async function addRecord(owner) {
    const file = create("files", { title: "Brief", mimeType: "text/plain", sizeBytes: 1 });
    await owner.apply(file);
    return file.recordId;
}

test("text over the quota is refused whole, and is taken once there is room", async (t) => {
    const { owner, url } = await serverFor(t, { textQuotaMb: 1 });
    const [old, waiting] = [ideaOf(450), ideaOf(450)];
    await owner.apply(...old, ...ideaOf(450));
    assertOverQuota(await tryPush(owner, ...waiting), /its 1 MB for text.*delete them forever/);
    assert.equal((await owner.all("ideas")).length, 2);
    await (await signUp(url)).apply(...waiting);
    await owner.addFile("Files have room of their own");

    await owner.apply(change("delete", "ideas", old[0].recordId));
    await owner.apply(change("purge", "ideas", old[0].recordId));
    await owner.apply(...waiting);
    assert.equal((await owner.find("versions", waiting[1].recordId)).body, waiting[1].payload.body);
});

test("an account over a lowered quota can still shorten and delete", async (t) => {
    const { owner, services } = await serverFor(t);
    const [idea, version] = ideaOf(90);
    await owner.apply(idea, version);
    await sql`update users set text_bytes = text_bytes + 1073741824`.execute(services.db);
    const edit = (body) =>
        change("upsert", "versions", version.recordId, { body }, { was: version.payload });
    assertOverQuota(await tryPush(owner, edit(`${version.payload.body}!`)));
    await owner.apply(edit("Short"));
    await owner.apply(change("delete", "ideas", idea.recordId));
});

test("the count of text follows what is stored, through every kind of write", async (t) => {
    const { owner, services } = await serverFor(t);
    const category = create("categories", { name: "Tips", color: "#112233" });
    const [[idea, version], [other]] = [ideaOf(3), ideaOf(3)];
    await owner.apply(category, idea, version, other);
    await owner.apply(
        change("upsert", "ideas", other.recordId, { categoryId: category.recordId }),
        change("upsert", "versions", version.recordId, { body: "Unseen" }),
        change("delete", "categories", category.recordId),
    );
    await owner.addFile("bytes");
    await owner.apply(...["delete", "purge"].map((op) => change(op, "ideas", idea.recordId)));

    const rows = await services.db.selectFrom("records").selectAll().execute();
    const bytes = rows.reduce(
        (sum, row) => sum + Buffer.byteLength(row.json + row.stamps + (row.changed_at ?? "")) + 256,
        0,
    );
    const counted = await services.db.selectFrom("users").select("text_bytes").execute();
    assert.deepEqual(counted, [{ text_bytes: bytes }]);
});

test("files count by their real bytes, and deleting one makes room", async (t) => {
    const { owner, services } = await serverFor(t, { fileQuotaMb: 1 });
    const bytes = Buffer.alloc(400 * KIB);
    const ids = await Promise.all(times(5, () => addRecord(owner)));
    const replies = await Promise.all(ids.map((id) => owner.upload(id, bytes)));
    const [stored, refused] = [201, 403].map((status) =>
        ids.filter((_, index) => replies[index].status === status),
    );
    assert.deepEqual([stored.length, refused.length], [2, 3]);
    assertOverQuota(await owner.upload(refused[0], bytes), /1 MB for files.*Delete other files/);
    assert.deepEqual(await readdir(join(services.settings.dataDir, "files/incoming")), []);

    assert.equal((await owner.upload(stored[0], bytes)).status, 201);
    assert.deepEqual((await owner.get(`/files/${stored[0]}`)).body, bytes);
    await owner.apply(...ideaOf(30), change("delete", "files", stored[0]));
    assert.equal((await owner.upload(refused[0], bytes)).status, 201);
    assertOverQuota(await owner.upload(refused[1], bytes));
});

test("files from before there was a quota count too", async (t) => {
    const { owner, services } = await serverFor(t, { fileQuotaMb: 1 });
    await owner.addFile(Buffer.alloc(900 * KIB), { sizeBytes: 1 });
    await services.db.updateTable("users").set({ file_bytes: null }).execute();
    assertOverQuota(await owner.upload(await addRecord(owner), Buffer.alloc(200 * KIB)));
});

test("uploads that never end cannot pile up", async (t) => {
    const { owner } = await serverFor(t);
    const id = await addRecord(owner);
    const bodies = times(9, () => new PassThrough());
    const replies = bodies.map((body) => {
        body.write(`${startOfUpload(id)}bytes`);
        return owner.post("/files", body, UPLOAD_TYPE);
    });
    assertRefused(await Promise.race(replies), 429, "too_many_attempts", /8 files at once/);
    for (const body of bodies) body.end("\r\n--edge--\r\n");
    const statuses = (await Promise.all(replies)).map(({ status }) => status);
    assert.equal(statuses.filter((status) => status === 201).length, 8);
    assert.equal((await owner.upload(id, "bytes")).status, 201);
});

test("categories and an idea's versions stop at their stated counts", async (t) => {
    const { owner } = await serverFor(t);
    const category = () => create("categories", { name: randomUUID(), color: "#112233" });
    const [general] = await owner.all("categories");
    for (const count of [999, 1000, 1000, 1000, 1000]) await owner.apply(...times(count, category));
    assertOverQuota(await tryPush(owner, category()), /at most 5,000 categories/);
    await owner.apply(change("upsert", "categories", general.id, { name: "Vlogs" }));
    await owner.apply(change("delete", "categories", general.id), category());

    const [idea] = ideaOf(0);
    const version = () => create("versions", { ideaId: idea.recordId, format: "ad" });
    await owner.apply(idea);
    for (const count of [1000, 1000]) await owner.apply(...times(count, version));
    assertOverQuota(await tryPush(owner, version()), /at most 2,000 versions/);
    await owner.apply(...ideaOf(3));
});

test("changes that store nothing leave a bounded trace, which keeps the latest", async (t) => {
    const { owner, services, url } = await serverFor(t);
    const { db } = services;
    const other = await signUp(url);
    const start = Date.now();
    await rememberApplied(db, other.user.id, ["kept"], start);
    for (let round = 0; round < 12; round++) {
        const ids = times(10_000, (index) => `${round}.${index}`);
        await rememberApplied(db, owner.user.id, ids, start + round);
    }
    const ids = new Set(
        (await db.selectFrom("applied_changes").select("id").execute()).map(({ id }) => id),
    );
    assert.equal(ids.size, 100_001);
    assert.deepEqual(
        ["kept", "1.0", "2.0"].map((id) => ids.has(id)),
        [true, false, true],
    );
});

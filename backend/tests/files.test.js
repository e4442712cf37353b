import assert from "node:assert/strict";
import { randomBytes, randomUUID } from "node:crypto";
import fs from "node:fs";
import { join } from "node:path";
import { test } from "node:test";
import contentDisposition from "content-disposition";
import { MAX_FILE_BYTES } from "../../domain/limits.js";
import {
    assertRefused,
    change,
    create,
    signUp,
    startOfUpload,
    UPLOAD_TYPE,
} from "./support/client.js";
import { serverFor } from "./support/testServer.js";

const storedFiles = ({ settings }) =>
    fs
        .readdirSync(join(settings.dataDir, "files"), { recursive: true, withFileTypes: true })
        .filter((entry) => entry.isFile())
        .map(({ name }) => name);

async function addRecord(owner) {
    const file = create("files", { title: "Brief", mimeType: "application/pdf", sizeBytes: 5 });
    await owner.apply(file);
    return file.recordId;
}

test("an upload reaches other devices, and a second one changes nothing", async (t) => {
    const { owner } = await serverFor(t);
    const id = await addRecord(owner);
    assertRefused(await owner.get(`/files/${id}`), 404, "not_found", /not uploaded/);
    const { cursor } = await owner.pull();

    const bytes = randomBytes(300_000);
    const first = await owner.upload(id, bytes);
    const second = await owner.upload(id, "other");
    assert.deepEqual([first.status, second.status, second.body], [201, 201, first.body]);
    const { records } = await owner.pull(cursor);
    assert.equal(records[0].record.remoteStorageId, first.body.remoteStorageId);
    const { body, headers } = await owner.get(`/files/${id}`);
    assert.ok(body.equals(bytes));
    assert.equal(headers.get("content-type"), "application/pdf");
});

test("someone else's file answers as a missing one does", async (t) => {
    const { owner, url } = await serverFor(t);
    const stranger = await signUp(url);
    const id = await owner.addFile("private");
    const missing = await stranger.get(`/files/${randomUUID()}`);
    assertRefused(missing, 404, "not_found");
    for (const path of [id, "..%2F..%2Fplanner.sqlite", "%00"]) {
        assert.deepEqual((await stranger.get(`/files/${path}`)).body, missing.body);
    }
    assert.deepEqual((await stranger.upload(id, randomBytes(3_000_000))).body, missing.body);
});

test("any name and type download safely, as an attachment", async (t) => {
    const { owner } = await serverFor(t);
    for (const [fileName, filename] of [
        ['脚本 #2 50% "final".pdf', '脚本 #2 50% "final".pdf'],
        ["café 🎬%41.txt", "café 🎬%41.txt"],
        ["../a\\b\r\nSet-Cookie: x", ".._a_b__Set-Cookie: x"],
        [null, "Brief"],
    ]) {
        const id = await owner.addFile("<script>", { fileName, mimeType: "text/html\r\nx: y" });
        const { headers } = await owner.get(`/files/${id}`);
        const { type, parameters } = contentDisposition.parse(headers.get("content-disposition"));
        assert.deepEqual([type, parameters.filename], ["attachment", filename]);
        assert.equal(headers.get("content-type"), "application/octet-stream");
    }
});

test("25 MiB fits, and one byte more is refused and not kept", async (t) => {
    const { owner, services } = await serverFor(t);
    const id = await addRecord(owner);
    assertRefused(
        await owner.upload(id, Buffer.alloc(MAX_FILE_BYTES + 1)),
        413,
        "too_large",
        /25 MB/,
    );
    assert.deepEqual(storedFiles(services), []);
    assert.equal((await owner.upload(id, Buffer.alloc(MAX_FILE_BYTES))).status, 201);
    assert.equal((await owner.get(`/files/${id}`)).body.length, MAX_FILE_BYTES);
});

test("a form that is wrong or cut short is refused and not kept", async (t) => {
    const { owner, services } = await serverFor(t);
    const id = await addRecord(owner);
    assertRefused(await owner.post("/files", { id }), 400, "invalid", /multipart/);
    assertRefused(await owner.upload("../x", "bytes"), 400, "invalid", /multipart/);
    for (const size of [5, 500_000]) {
        assertRefused(
            await owner.post("/files", startOfUpload(id) + "x".repeat(size), UPLOAD_TYPE),
            400,
            "invalid",
        );
    }
    assert.deepEqual(storedFiles(services), []);
});

test("deleting the record deletes its bytes", async (t) => {
    const { owner, services } = await serverFor(t);
    const [id, kept] = [await owner.addFile("one"), await owner.addFile("")];
    await owner.apply(change("delete", "files", id));
    assert.equal((await owner.get(`/files/${id}`)).status, 404);
    assert.equal((await owner.upload(id, "one")).status, 404);
    assert.deepEqual(storedFiles(services), [kept]);
});

test("what a crash in mid-upload left is cleared after a day", async (t) => {
    const { services, advance } = await serverFor(t);
    await services.storage.receive([Buffer.from("half")]);
    await services.housekeeping.run();
    assert.equal(storedFiles(services).length, 1);
    advance(25 * 60 * 60 * 1000);
    await services.housekeeping.run();
    assert.deepEqual(storedFiles(services), []);
});

test("a full disk refuses an upload with 507, and a later try works", async (t) => {
    const { owner, services } = await serverFor(t);
    const id = await addRecord(owner);
    const full = Object.assign(new Error("no space"), { code: "ENOSPC", syscall: "write" });
    for (const name of ["write", "writev"]) t.mock.method(fs, name, (...args) => args.at(-1)(full));
    assertRefused(
        await owner.upload(id, randomBytes(3_000_000)),
        507,
        "storage_full",
        /disk is full/,
    );
    t.mock.restoreAll();
    assert.deepEqual(storedFiles(services), []);
    assert.equal((await owner.find("files", id)).remoteStorageId, null);
    assert.equal((await owner.upload(id, "bytes")).status, 201);
});

import assert from "node:assert/strict";
import { mkdir, readdir, rm, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { test } from "node:test";
import { databaseFile } from "../app/database/connection.js";
import { assertRefused, change, clientOf, create, logIn, signUp } from "./support/client.js";
import { installationFor } from "./support/installation.js";

async function succeed(command) {
    const { code, output } = await command;
    assert.equal(code, 0, output);
}

async function fail(command, message) {
    const { code, output } = await command;
    assert.match(output, message);
    assert.equal(code, 1);
}

/** Checks that the old token and cursor no longer work, and signs in again. */
async function signInToNewEpoch(url, owner, cursor) {
    assertRefused(await clientOf(url, owner.token).get("/sync/pull"), 401, "signed_out");
    const again = await logIn(url, owner.user.email);
    assertRefused(await again.get(`/sync/pull?since=${cursor}`), 409, "stale_cursor");
    return again;
}

test("a backup taken during writes restores whole, in a new epoch", async (t) => {
    const { run, serve, dataDir } = await installationFor(t, { embedded: true });
    const server = await serve();
    const owner = await signUp(server.url);
    const fileId = await owner.addFile("bytes");
    const { cursor } = await owner.pull();

    const pair = () => [create("notes", { text: "a" }), create("todos", { title: "a" })];
    await owner.apply(...pair());
    let copying = true;
    const backup = succeed(run(["backup", "copy"])).finally(() => (copying = false));
    while (copying) await owner.apply(...pair());
    await backup;
    const late = create("ideas", { title: "After the backup" });
    await owner.apply(late, change("delete", "files", fileId));

    await fail(run(["restore", "copy"]), /Stop the server/);
    await server.stop("SIGKILL");
    await succeed(run(["restore", "copy"]));
    assert.equal((await readdir(dataDir)).filter((name) => name.startsWith("replaced-")).length, 1);

    const again = await signInToNewEpoch((await serve()).url, owner, cursor);
    const notes = await again.all("notes");
    assert.ok(notes.length > 0);
    assert.equal((await again.all("todos")).length, notes.length);
    assert.equal(`${(await again.get(`/files/${fileId}`)).body}`, "bytes");
    assert.deepEqual(await again.all("ideas"), []);
    await again.apply(late);
    assert.equal((await again.all("ideas")).length, 1);
});

test("a damaged database is replaced, and bytes missing from the backup are asked for again", async (t) => {
    const { run, serve, dataDir } = await installationFor(t, { embedded: true });
    const server = await serve();
    const owner = await signUp(server.url);
    const id = await owner.addFile("bytes");
    await rm(join(dataDir, "files", owner.user.id, id));
    await succeed(run(["backup", "copy"]));
    await server.stop("SIGKILL");
    for (const suffix of ["", "-wal"])
        await writeFile(databaseFile(dataDir) + suffix, "damaged".repeat(1000));
    await fail(run([]), /^Cannot open the database/);
    await succeed(run(["restore", "copy"]));

    const again = await logIn((await serve()).url, owner.user.email);
    assert.equal((await again.find("files", id)).remoteStorageId, null);
});

test("a backup overwrites nothing, and a bad one changes nothing", async (t) => {
    const { run, serve, folder } = await installationFor(t, { embedded: true });
    await fail(run(["backup", "copy"]), /no database/);
    const server = await serve();
    const { token } = await signUp(server.url);
    await server.stop();

    await mkdir(join(folder, "copy"));
    await fail(run(["restore", "copy"]), /no finished backup/);
    for (const content of ["", "damaged".repeat(1000)]) {
        await writeFile(databaseFile(join(folder, "copy")), content);
        await fail(run(["restore", "copy"]), /nothing was changed/);
    }
    await fail(run(["backup", "copy"]), /not empty/);
    await fail(run(["backup", "other"], { DATABASE_URL: "postgres://unused" }), /pg_dump/);
    assert.equal((await clientOf((await serve()).url, token).get("/sync/pull")).status, 200);
});

test("new-epoch signs everyone out and makes devices sync from the start", async (t) => {
    const { run, serve } = await installationFor(t);
    const { url } = await serve();
    const owner = await signUp(url);
    const { cursor } = await owner.pull();
    await succeed(run(["new-epoch"]));
    await signInToNewEpoch(url, owner, cursor);
});

import assert from "node:assert/strict";
import { spawn, spawnSync } from "node:child_process";
import { once } from "node:events";
import { readFile } from "node:fs/promises";
import { join } from "node:path";
import { test } from "node:test";
import { setTimeout as delay } from "node:timers/promises";
import { sql } from "kysely";
import { MAX_FILE_BYTES, MAX_PUSH_BYTES } from "../../domain/limits.js";
import { IN_MEMORY } from "../app/database/connection.js";
import {
    assertRefused,
    clientOf,
    create,
    signUp,
    startOfUpload,
    UPLOAD_TYPE,
} from "./support/client.js";
import { installationFor } from "./support/installation.js";
import { serverFor } from "./support/testServer.js";

const notes = (count, text) => Array.from({ length: count }, () => create("notes", { text }));

test("50 kills during writes lose no acknowledged change and leave no half push", async (t) => {
    const { serve } = await installationFor(t);
    let server = await serve();
    const { token } = await signUp(server.url);
    const acknowledged = [];
    let pushes = 0;

    for (let round = 0; round < 50; round++) {
        const client = clientOf(server.url, token);
        async function write() {
            const label = `push ${pushes++}`;
            await client.apply(...notes(20, label));
            acknowledged.push(label);
        }
        async function writeUntilKilled() {
            for (;;) await write();
        }
        await write();
        const writers = Promise.allSettled([writeUntilKilled(), writeUntilKilled()]);
        await delay(round);
        await server.stop("SIGKILL");
        for (const { reason } of await writers) assert.equal(reason.name, "TypeError");
        server = await serve();
    }

    const counts = new Map();
    for (const { text } of await clientOf(server.url, token).all("notes")) {
        counts.set(text, (counts.get(text) ?? 0) + 1);
    }
    assert.deepEqual(
        acknowledged.filter((label) => !counts.has(label)),
        [],
    );
    assert.deepEqual(new Set(counts.values()), new Set([20]));
});

const skip = spawnSync("strace", ["true"]).status !== 0 && "needs strace";

test("a reply waits until the commit, and an upload's bytes, are synced", { skip }, async (t) => {
    const { serve, folder } = await installationFor(t, { embedded: true });
    const { url, pid } = await serve();
    const owner = await signUp(url);
    const log = join(folder, "trace");
    const calls = "trace=fsync,fdatasync,write,writev";
    const tracer = spawn("strace", ["-f", "-y", "-e", calls, "-o", log, "-p", pid]);
    const [greeting] = await once(tracer.stderr, "data");
    if (!greeting.includes("attached")) return t.skip("strace may not attach to a process");
    await owner.addFile("bytes");
    await owner.get("/health");
    tracer.kill();
    await once(tracer, "close");

    const EVENTS = {
        commit: /sync\(.*-wal>/,
        bytes: /sync\(.*incoming\//,
        name: new RegExp(`sync\\(.*${owner.user.id}>`),
        reply: /HTTP\/1.1 20/,
    };
    const events = (await readFile(log, "utf8"))
        .split("\n")
        .flatMap((line) => Object.keys(EVENTS).filter((name) => EVENTS[name].test(line)));
    assert.deepEqual(events.slice(0, 6), ["commit", "reply", "bytes", "name", "commit", "reply"]);
});

test("a full database answers 507, keeps serving, and takes the same push later", async (t) => {
    const { owner, services } = await serverFor(t, { databaseUrl: IN_MEMORY });
    await owner.apply(...notes(1, "before"));
    await sql`pragma max_page_count = 150`.execute(services.db);
    const changes = notes(1000, "x".repeat(1000));
    assertRefused(await owner.post("/sync/push", { changes }), 507, "storage_full", /disk is full/);
    assert.equal((await owner.all("notes")).length, 1);
    assertRefused(await owner.get("/health"), 503, "storage_full");

    await sql`pragma max_page_count = 100000`.execute(services.db);
    await owner.apply(...changes);
    assert.equal((await owner.all("notes")).length, 1001);
    assert.equal((await owner.get("/health")).status, 200);
});

/** A body that announces no length. */
async function* streamed(start, mebibytes) {
    yield Buffer.from(start);
    for (let count = 0; count < mebibytes; count++) yield Buffer.alloc(2 ** 20, "x");
}

test("past each limit, a server with 128 MiB of heap refuses and goes on", async (t) => {
    const { serve } = await installationFor(t);
    const { url } = await serve({ NODE_OPTIONS: "--max-old-space-size=128" });
    const owner = await signUp(url);
    const push = (body) => owner.post("/sync/push", body, { "content-type": "application/json" });

    assertRefused(await push({ changes: notes(1001, "a") }), 400, "invalid", /at most 1,000/);
    const swarm = `{"changes":[${"{},".repeat(MAX_PUSH_BYTES / 3 - 10)}{}]}`;
    assertRefused(await push(swarm), 400, "invalid", /at most 1,000/);
    assertRefused(await push(" ".repeat(MAX_PUSH_BYTES + 1)), 413, "too_large", /8 MiB/);
    assertRefused(await push(streamed(`{"changes":"`, 200)), 413, "too_large", /8 MiB/);

    const idea = create("ideas", { title: "Long" });
    const version = (fields) =>
        create("versions", { ideaId: idea.recordId, format: "ad", ...fields });
    const results = await owner.push(
        idea,
        version({ body: "x".repeat(200_000), hook: "x".repeat(20_000) }),
        version({ hook: "x".repeat(20_001) }),
        version({ body: "x".repeat(200_001) }),
        version({ body: "🎬".repeat(1_500_000) }),
    );
    assert.deepEqual(
        results.map(({ error }) => /too long: ([\d,]+) /.exec(error?.message)?.[1]),
        [undefined, undefined, "20,001", "200,001", "1,500,000"],
    );

    const id = await owner.addFile("small");
    assertRefused(await owner.upload(id, Buffer.alloc(2 * MAX_FILE_BYTES)), 413, "too_large");
    const form = streamed(startOfUpload(id), 200);
    assertRefused(await owner.post("/files", form, UPLOAD_TYPE), 413, "too_large");
    assert.equal((await owner.get("/health")).status, 200);
});

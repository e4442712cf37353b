import assert from "node:assert/strict";
import { spawnSync } from "node:child_process";
import { once } from "node:events";
import { existsSync } from "node:fs";
import { createServer } from "node:net";
import path from "node:path";
import { test } from "node:test";
import { startServer } from "../../backend/app/server.js";
import { createAccount } from "../../e2e/support/account.js";
import { npm } from "../lib/commands.js";
import { ROOT } from "../lib/paths.js";
import { temporaryFolder } from "./folders.js";

function runNpm(args, cwd, settings) {
    const [program, ...words] = npm("--silent", "--prefix", ROOT, ...args);
    const env = { ...process.env, HOST: "127.0.0.1", DATABASE_URL: "", DATA_DIR: cwd, ...settings };
    return spawnSync(program, words, { cwd, env, encoding: "utf8", timeout: 120_000 });
}

// A setting that no build was made with, so that a build is due.
const STALE = { EXPO_PUBLIC_UNBUILT: "1" };

test("a wrong setting gets one line, before the build", (t) => {
    const { status, stderr } = runNpm(["start"], temporaryFolder(t), { ...STALE, PORT: "eighty" });
    assert.equal(status, 1);
    assert.match(stderr, /^PORT must be a number.*\n$/);
});

test("a busy port gets one line, before the build", async (t) => {
    const other = createServer().listen(0, "127.0.0.1");
    await once(other, "listening");
    t.after(() => other.close());

    const PORT = String(other.address().port);
    const { status, stderr } = runNpm(["start"], temporaryFolder(t), { ...STALE, PORT });
    assert.equal(status, 1);
    assert.match(stderr, new RegExp(`^Port ${PORT} is already in use.*\n$`));
});

test("backup and restore take their folder from where the user stands", async (t) => {
    const here = temporaryFolder(t);
    const [original, restored] = ["original", "restored"].map((name) => path.join(here, name));
    const server = await startServer({ port: 0, dataDir: original });
    const { email, password } = await createAccount(server.url);
    const backup = runNpm(["run", "backup", "copy"], here, { DATA_DIR: original });
    await server.close();
    assert.equal(backup.status, 0, backup.stderr);
    assert.ok(existsSync(path.join(here, "copy")));

    const restore = runNpm(["run", "restore", "copy"], here, { DATA_DIR: restored });
    assert.equal(restore.status, 0, restore.stderr);
    const { app, close } = await startServer({ port: 0, dataDir: restored });
    const login = await app.inject({
        method: "POST",
        url: "/auth/login",
        body: { email, password },
    });
    await close();
    assert.equal(login.statusCode, 200);
});

import assert from "node:assert/strict";
import { writeFile } from "node:fs/promises";
import { join } from "node:path";
import { test } from "node:test";
import { PRODUCT } from "../app/product.js";
import { clientOf, create, PASSWORD, signUp } from "./support/client.js";
import { installationFor } from "./support/installation.js";

function assertOneLine({ code, output }, message) {
    assert.match(output, message);
    assert.deepEqual([code, output.trim().split("\n").length], [1, 1], output);
}

test("--help and --version answer, and wrong words get one line", async (t) => {
    const { run } = await installationFor(t, { embedded: true });
    assert.match((await run(["--help"])).output, /backup <folder>/);
    assert.deepEqual(await run(["--version"]), { code: 0, output: `${PRODUCT.version}\n` });
    assertOneLine(await run(["sreve"]), /Unknown command "sreve"/);
    assertOneLine(await run(["backup"]), /takes one folder/);
});

test("a wrong setting or a busy port gets one line", async (t) => {
    const { run, serve, folder } = await installationFor(t, { embedded: true });
    const file = join(folder, "file");
    await writeFile(file, "");
    for (const [name, value] of [
        ["PORT", "65536"],
        ["HOST", "http://localhost"],
        ["DATA_DIR", file],
        ["DATABASE_URL", "mysql://localhost"],
        ["TRUST_PROXY", "yes please"],
    ]) {
        assertOneLine(await run([], { [name]: value }), new RegExp(`^${name} must be`));
    }
    const { port } = new URL((await serve()).url);
    assertOneLine(await run([], { PORT: port }), /already in use/);
    const noDatabase = await run([], { DATABASE_URL: `postgres://me:hunter2@/db?host=${folder}` });
    assertOneLine(noDatabase, /^Cannot open the database at DATABASE_URL/);
    assert.doesNotMatch(noDatabase.output, /hunter2/);
});

test("a .env file is read, and the environment outranks it", async (t) => {
    const { run, serve, folder } = await installationFor(t, { embedded: true });
    await writeFile(join(folder, ".env"), "# Settings\r\nLOG_LEVEL=loud\r\n");
    assertOneLine(await run([]), /^LOG_LEVEL must be/);
    const { url } = await serve({ LOG_LEVEL: "warn" });
    assert.equal((await clientOf(url).get("/health")).status, 200);
});

test("the fullest log holds no password, token, query or script, and a stop is clean", async (t) => {
    const { serve } = await installationFor(t);
    const { url, stop } = await serve({ LOG_LEVEL: "info" });
    const owner = await signUp(url);
    await owner.push(create("notes", { text: "secret" }), create("notes", { text: ["secret"] }));
    await owner.post("/sync/push", `{"secret`, { "content-type": "application/json" });
    for (const path of ["/sync/pull?since=secret", "/join/secret?code=secret", "/secret%E0"]) {
        await owner.get(path, { accept: "text/html" });
    }
    const { code, output } = await stop("SIGTERM");
    assert.equal(code, 0);
    assert.match(output, /"route":"\/sync\/push"/);
    for (const secret of ["secret", PASSWORD, owner.token, owner.user.email]) {
        assert.ok(!output.includes(secret), output);
    }
});

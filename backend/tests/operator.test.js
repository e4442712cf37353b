import assert from "node:assert/strict";
import { existsSync } from "node:fs";
import { mkdir, readdir, readFile, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { test } from "node:test";
import { openData } from "../app/openData.js";
import { createServices } from "../app/services/index.js";
import { DEFAULT_SETTINGS, VARIABLES } from "../app/settings.js";
import { assertRefused, clientOf, logIn, PASSWORD, signUp } from "./support/client.js";
import { installationFor } from "./support/installation.js";
import { POSTGRES_URL } from "./support/testServer.js";

const EMAIL = "owner@example.com";

async function succeed(command, message) {
    const { code, output } = await command;
    assert.equal(code, 0, output);
    assert.match(output, message);
    return output;
}

async function fail(command, message) {
    const { code, output } = await command;
    assert.match(output, message);
    assert.equal(code, 1);
}

const setPassword = (url, output, password) =>
    clientOf(url).post("/auth/reset", { token: /#token=(\S+)/.exec(output)[1], password });

test("every command names its data, and refuses when there is none", async (t) => {
    const { run, serve, dataDir, folder } = await installationFor(t);
    const commands = [
        ...(POSTGRES_URL ? [] : [["backup", "copy"]]),
        ["new-epoch"],
        ["accounts", "list"],
        ["accounts", "reset-link", EMAIL],
        ["accounts", "remove", EMAIL],
    ];
    const place = `${POSTGRES_URL ? "PostgreSQL \\(test_\\w+ at .+\\) and " : ""}${dataDir}`;
    for (const words of [...commands, ["accounts", "add", EMAIL]]) {
        await fail(run(words), new RegExp(`^There is no database in ${place}`));
    }
    assert.deepEqual(await readdir(folder), []);

    const { url } = await serve();
    for (const words of commands.slice(0, 2)) {
        await fail(run(words), new RegExp(`^There are no accounts in ${place}`));
    }
    await signUp(url, EMAIL);
    for (const words of commands) {
        await succeed(run(words), new RegExp(`^Using the data in ${place} \\(1 account\\)`));
    }
});

test("the operator adds an account to a closed server, resets its password and removes it", async (t) => {
    const { run, serve, dataDir } = await installationFor(t);
    const closed = { PUBLIC_URL: "https://planner.example.com" };
    const accounts = (...words) => run(["accounts", ...words], closed);
    const { url } = await serve(closed);
    const staying = await signUp(url);

    const added = await succeed(
        accounts("add", " Owner@Example.com"),
        /^https:\/\/planner.example.com\/reset-password#token=/m,
    );
    const tryPassword = (password) => clientOf(url).post("/auth/login", { email: EMAIL, password });
    assertRefused(await tryPassword("undefined"), 401, "wrong_credentials");
    assert.equal((await setPassword(url, added, "the first password")).status, 204);
    assert.equal((await tryPassword("the first password")).status, 200);
    await fail(accounts("add", EMAIL), /already has an account/);
    await fail(accounts("add", "owner"), /such as name@example.com/);

    await setPassword(url, await succeed(accounts("reset-link", EMAIL), /24 hours/), PASSWORD);
    const owner = await logIn(url, EMAIL);
    await owner.addFile(Buffer.alloc(2 ** 20));
    const row = `^${EMAIL} +password +[\\d-]{10} +0.0 +1.0 +${owner.user.id}$`;
    await succeed(accounts("list"), new RegExp(row, "m"));

    await succeed(accounts("remove", EMAIL), /Removed owner@example.com/);
    assert.equal((await owner.get("/sync/pull")).status, 401);
    assert.ok(!existsSync(join(dataDir, "files", owner.user.id)));
    assert.equal((await staying.get("/sync/pull")).status, 200);
    await fail(accounts("remove", EMAIL), /There is no account owner@example.com/);
});

test("an address that two accounts share removes neither", async (t) => {
    const { run, serve, dataDir } = await installationFor(t, { embedded: true });
    const owner = await signUp((await serve()).url, EMAIL);
    const settings = { ...DEFAULT_SETTINGS, dataDir };
    const db = await openData(settings);
    const { accounts } = createServices(db, settings, console);
    const viaGoogle = await accounts.create({ provider: "google", subject: "1" }, owner.user);
    await db.destroy();

    await fail(run(["accounts", "remove", EMAIL]), new RegExp(`${viaGoogle.id} \\(google\\)`));
    await succeed(run(["accounts", "remove", owner.user.id]), /\(2 accounts\)\nRemoved/);
    await fail(run(["accounts", "reset-link", EMAIL]), /signs in with google, not a password/);
});

test("data that release 1.0 put in a folder named ~ is not left behind silently", async (t) => {
    const { run, folder } = await installationFor(t, { embedded: true });
    await mkdir(join(folder, "~/planner"), { recursive: true });
    await writeFile(join(folder, "~/planner/planner.sqlite"), "");
    const home = { HOME: join(folder, "home"), DATA_DIR: "~/planner" };
    await fail(run([], home), /^DATA_DIR now means .*home.planner\. Move .*~.planner there/);
});

test("--help, the example file and the docs each name every setting", async (t) => {
    const { run } = await installationFor(t, { embedded: true });
    const read = (path) => readFile(new URL(path, import.meta.url), "utf8");
    const texts = {
        help: (await run(["--help"])).output,
        example: await read("../.env.example"),
        docs: (await read("../../docs/self-hosting.md")) + (await read("../../docs/sign-in.md")),
    };
    for (const [place, text] of Object.entries(texts)) {
        const missing = Object.keys(VARIABLES).filter((name) => !text.includes(name));
        assert.deepEqual(missing, [], place);
    }
});

import assert from "node:assert/strict";
import { existsSync, rmSync } from "node:fs";
import path from "node:path";
import { test } from "node:test";
import { npm, readJson, succeeds, TaskError } from "../lib/commands.js";
import { installPackages, installSqlite } from "../lib/dependencies.js";
import { ROOT } from "../lib/paths.js";
import { temporaryFolder, writeFiles } from "./folders.js";

process.env.npm_config_loglevel = "silent";

/** Gives the project these local packages as dependencies, with a lockfile but no install. */
async function dependOn(folder, ...names) {
    const dependencies = Object.fromEntries(names.map((name) => [name, `file:${name}`]));
    writeFiles(folder, { "package.json": JSON.stringify({ dependencies }) });
    for (const name of names) {
        writeFiles(folder, {
            [`${name}/package.json`]: JSON.stringify({ name, version: "1.0.0" }),
        });
    }
    const lock = npm("install", "--package-lock-only", "--offline", "--no-audit");
    assert.ok(await succeeds(lock, { cwd: folder, stdio: "ignore" }));
}

test("packages are installed when missing or stale, and only then", async (t) => {
    const folder = temporaryFolder(t);
    const installed = (name) => existsSync(path.join(folder, "node_modules", name));
    const progress = t.mock.method(console, "error", () => {}).mock;

    await dependOn(folder, "first");
    await installPackages(folder, "Installing");
    assert.ok(installed("first"));

    await installPackages(folder, "Installing");
    assert.equal(progress.callCount(), 1);

    await dependOn(folder, "first", "second");
    await installPackages(folder, "Installing");
    assert.ok(installed("second"));

    rmSync(path.join(folder, "node_modules"), { recursive: true });
    await installPackages(folder, "Installing");
    assert.ok(installed("first") && installed("second"));
});

test("packages installed for another version of Node are installed afresh", async (t) => {
    const folder = temporaryFolder(t);
    await dependOn(folder, "first");
    await installPackages(folder, "Installing");
    writeFiles(folder, { "node_modules/.installed": "other", "node_modules/.addon": "stale" });

    await installPackages(folder, "Installing");
    assert.ok(!existsSync(path.join(folder, "node_modules/.addon")));
});

test("a failed install is reported, and is tried again the next time", async (t) => {
    const folder = temporaryFolder(t, { "package.json": "{", "package-lock.json": "{}" });
    await assert.rejects(installPackages(folder, "Installing"), TaskError);
    await assert.rejects(installPackages(folder, "Installing"), /Installing failed/);
});

test("a missing SQLite binding is built by the next run, and only once", async (t) => {
    const folder = temporaryFolder(t, {
        "package.json": JSON.stringify({
            dependencies: { "better-sqlite3": "1.0.0" },
            allowScripts: readJson(path.join(ROOT, "package.json")).allowScripts,
        }),
        "node_modules/better-sqlite3/package.json": JSON.stringify({
            name: "better-sqlite3",
            version: "1.0.0",
            scripts: { install: "node build.js" },
        }),
        "node_modules/better-sqlite3/build.js":
            "require('fs').writeFileSync('index.js', 'module.exports = class {};');",
    });
    const progress = t.mock.method(console, "error", () => {}).mock;

    await installSqlite(folder);
    await installSqlite(folder);
    assert.ok(existsSync(path.join(folder, "node_modules/better-sqlite3/index.js")));
    assert.equal(progress.callCount(), 1);
});

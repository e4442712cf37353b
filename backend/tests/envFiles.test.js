import assert from "node:assert/strict";
import { homedir } from "node:os";
import { join } from "node:path";
import { test } from "node:test";
import { temporaryFolder } from "../../scripts/__tests__/folders.js";
import { readEnvFile } from "../app/envFiles.js";
import { readSettings } from "../app/settings.js";

const read = (t, content) => readEnvFile(join(temporaryFolder(t, { ".env": content }), ".env"));

test("a .env file is read as editors save it and as people type it", (t) => {
    const DATABASE_URL = "postgres://planner:p#ss@localhost/planner";
    for (const content of [
        `\uFEFFDATABASE_URL="${DATABASE_URL}"\nPORT=81`,
        `PORT=81\n   \nDATABASE_URL='${DATABASE_URL}'\n\t\n`,
        `# Café\r\n  # Indented\r\nPORT = 81 # Not 80\r\n\r\nexport DATABASE_URL="${DATABASE_URL}"\r\n`,
        `PORT=80\rPORT=81\rDATABASE_URL="${DATABASE_URL}"\r`,
    ]) {
        assert.deepEqual(read(t, content), { DATABASE_URL, PORT: "81" }, content);
    }
});

test("a quoted value can run over several lines, and hold quotes", (t) => {
    const key = "-----BEGIN PRIVATE KEY-----\nAAAA\nAAAA\nAA==\n-----END PRIVATE KEY-----";
    const sender = '"Planner" <planner@example.com>';
    assert.deepEqual(read(t, `APPLE_PRIVATE_KEY="${key}"\nMAIL_FROM=${sender}\n`), {
        APPLE_PRIVATE_KEY: key,
        MAIL_FROM: sender,
    });
});

test("what would be lost or misread is refused by its line, and never quoted", (t) => {
    for (const [content, message] of [
        ["PORT=81\nDATABASE_URL postgres://me:hunter2@db", /line 2 of .*NAME=value/],
        ["set DATABASE_URL=postgres://me:hunter2@db", /line 1 of .*NAME=value/],
        ["DATABASE_URL=postgres://me:\nhunter2@db", /line 2 of .*NAME=value/],
        ["DATABASE_URL=postgres://me:hunter2#1@db", /Put the value of DATABASE_URL in quotes/],
        ["database_url=postgres://me:hunter2@db", /Write database_url as DATABASE_URL/],
        ['DATA_DIR="/srv/planner\nPORT=81', /line 1 of .*quote after DATA_DIR= is not closed/],
        ['MAIL_FROM="a@example.com\nDATA_DIR=/srv"', /line 2 of .*opens before DATA_DIR/],
        ["DATA_DIR=“/srv/planner”", /straight quotes/],
        [Buffer.from("\uFEFFPORT=81", "utf16le"), /save it as UTF-8/],
        [Buffer.from("DATA_DIR=/srv/café", "latin1"), /save it as UTF-8/],
    ]) {
        assert.throws(() => read(t, content), { name: "SetupError", message }, String(content));
        assert.throws(
            () => read(t, content),
            (error) => !error.message.includes("hunter2"),
        );
    }
});

test("a path can start with ~, and other shell syntax is refused", () => {
    const dataDirOf = (DATA_DIR) => readSettings({ DATA_DIR }).dataDir;
    assert.equal(dataDirOf("~/planner"), join(homedir(), "planner"));
    assert.equal(dataDirOf("~"), homedir());
    assert.equal(dataDirOf("old~copy"), join(process.cwd(), "old~copy"));
    for (const path of ["$HOME/a", "${HOME}/a", "%APPDATA%\\a", "~other/a", "C:\new"]) {
        assert.throws(() => dataDirOf(path), { message: /^DATA_DIR must be a folder's path/ });
    }
});

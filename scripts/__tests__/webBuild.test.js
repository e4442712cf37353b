import assert from "node:assert/strict";
import { renameSync, utimesSync } from "node:fs";
import path from "node:path";
import { test } from "node:test";
import { screenAddresses } from "../lib/serviceWorker.js";
import { sourceFingerprint } from "../lib/webBuild.js";
import { temporaryFolder, writeFiles } from "./folders.js";

const SOURCES = {
    "package-lock.json": "{}",
    "domain/tables.js": "tables",
    "frontend/app/index.js": "screen",
    "scripts/lib/webBuild.js": "build",
};

function rebuildsAfter(t, change, env = {}) {
    const root = temporaryFolder(t, SOURCES);
    const before = sourceFingerprint(root, {});
    change(root);
    return sourceFingerprint(root, env) !== before;
}

const writing = (file) => (root) => writeFiles(root, { [file]: "changed" });

test("the web app is built again when anything that goes into it changes", (t) => {
    for (const file of [...Object.keys(SOURCES), "frontend/.env", "frontend/src/new.js"]) {
        assert.ok(rebuildsAfter(t, writing(file)), file);
    }
    const screen = (root, name) => path.join(root, "frontend/app", name);
    assert.ok(
        rebuildsAfter(t, (root) => renameSync(screen(root, "index.js"), screen(root, "a.js"))),
    );
    assert.ok(rebuildsAfter(t, () => {}, { EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: "id" }));
});

test("the web app is not built again for what it does not contain", (t) => {
    for (const file of [
        "backend/app/server.js",
        "domain/__tests__/tables.test.js",
        "frontend/.expo/state.json",
        "frontend/dist/index.html",
        "frontend/node_modules/.cache/styles.css",
    ]) {
        assert.ok(!rebuildsAfter(t, writing(file)), file);
    }
    assert.ok(!rebuildsAfter(t, (root) => utimesSync(path.join(root, "domain/tables.js"), 1, 1)));
    assert.ok(!rebuildsAfter(t, () => {}, { PORT: "1" }));
});

test("the service worker answers for screens and for nothing else", () => {
    const screens = screenAddresses([
        "_layout.js",
        "+not-found.js",
        "(owner)/(tabs)/index.js",
        "(owner)/(tabs)/board.js",
        "(owner)/idea/[id].js",
        "(owner)/file.web.js",
    ]);
    for (const address of ["/", "/?from=home", "/board", "/board?x=1", "/idea/42", "/file"]) {
        assert.match(address, screens);
    }
    for (const address of ["/health", "/sync/pull?since=1", "/files/42", "/team", "/boards"]) {
        assert.doesNotMatch(address, screens);
    }
});

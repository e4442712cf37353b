import assert from "node:assert/strict";
import { execFile } from "node:child_process";
import { existsSync, readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { promisify } from "node:util";
import { temporaryFolder } from "../../scripts/__tests__/folders.js";
import { npm, readJson } from "../../scripts/lib/commands.js";
import { COMPILING } from "../../scripts/lib/dependencies.js";
import { listFiles, ROOT } from "../../scripts/lib/paths.js";
import { createAccount } from "../support/account.js";
import { startServerProcess } from "../support/serverProcess.js";

const { name, version, bin } = readJson(path.join(ROOT, "package.json"));

// Where SQLite has no ready-made binary, compiling it unoptimised saves minutes.
const QUICK_COMPILE = { CFLAGS: "-O0", CXXFLAGS: "-O0", ...COMPILING };

export async function output([program, ...args], cwd, settings) {
    const env = { ...process.env, ...QUICK_COMPILE, ...settings };
    return (await promisify(execFile)(program, args, { cwd, env, maxBuffer: 2 ** 26 })).stdout;
}

/** Packs a folder or a git URL and installs the file as the README does, under a new prefix. */
export async function packAndInstall(t, packArgs, installArgs) {
    const folder = temporaryFolder(t);
    await output(npm("pack", ...packArgs), folder);
    const prefix = temporaryFolder(t);
    const global = ["--global", "--prefix", prefix];
    const file = `./${readdirSync(folder)[0]}`;
    await output(npm("install", ...global, "--prefer-offline", ...installArgs, file), folder);
    const installed = path.join((await output(npm("root", ...global))).trim(), name);
    return { installed, script: path.join(installed, bin[name]) };
}

async function assertServesWholeApp(url) {
    const text = async (address) => (await fetch(new URL(address, url))).text();
    const page = await text("/");
    assert.match(page, /<title>Video Script Planner<\/title>/);

    const script = await text(page.match(/<script src="([^"]+)"/)[1]);
    const kept = [...(await text("/sw.js")).matchAll(/url:"([^"]+)"/g)].map(([, file]) => file);
    assert.ok(script.length > 100_000);
    assert.ok(kept.some((file) => file.endsWith(".wasm")));
    for (const file of kept.filter((file) => file !== "index.html")) {
        const response = await fetch(new URL(file, url));
        assert.equal(response.status, 200, file);
        assert.notEqual(await response.text(), page, file);
    }
}

export async function assertRunsCoreJob(t, { installed, script }) {
    const cwd = temporaryFolder(t);
    const command = (...args) => output([process.execPath, script, ...args], cwd);
    assert.equal((await command("--version")).trim(), version);
    assert.match(await command("--help"), /DATA_DIR/);

    const filesBefore = listFiles(installed);
    assert.deepEqual(
        filesBefore.filter((file) => /tests?(?:__)?\/|\.env$|^frontend\/(?!dist\/)/.test(file)),
        [],
    );

    const readme = readFileSync(path.join(installed, "README.md"), "utf8");
    const linked = [...readme.matchAll(/\]\(([\w./-]+)[#)]/g)].map(([, file]) => file);
    assert.ok(linked.includes("docs/self-hosting.md"));
    for (const file of linked) assert.ok(existsSync(path.join(installed, file)), file);

    const home = temporaryFolder(t);
    const server = await startServerProcess(script, {
        cwd,
        env: { HOME: home, LOCALAPPDATA: home, XDG_DATA_HOME: home, DATA_DIR: "" },
    });
    try {
        const account = await createAccount(server.url);
        const ideaId = await account.add("ideas", { title: "Lighting tips" });
        const versionId = await account.add("versions", {
            ideaId,
            format: "s60",
            hook: "One lamp",
        });
        await account.update("ideas", ideaId, { chosenVersionId: versionId, stage: "published" });

        const idea = await account.record("ideas", ideaId);
        assert.equal(idea.stage, "published");
        assert.equal((await account.record("versions", idea.chosenVersionId)).hook, "One lamp");
        await assertServesWholeApp(server.url);
    } finally {
        await server.close();
    }

    const holdsIdea = (file) => readFileSync(path.join(home, file)).includes("Lighting tips");
    assert.ok(listFiles(home).some(holdsIdea), "the data is in the user's data folder");
    assert.deepEqual(listFiles(installed), filesBefore);
}

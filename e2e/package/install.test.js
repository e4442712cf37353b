import assert from "node:assert/strict";
import { execFile } from "node:child_process";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { describe, test } from "node:test";
import { pathToFileURL } from "node:url";
import { promisify } from "node:util";
import { temporaryFolder } from "../../scripts/__tests__/folders.js";
import { npm, readJson } from "../../scripts/lib/commands.js";
import { listFiles, ROOT } from "../../scripts/lib/paths.js";
import { createAccount } from "../support/account.js";
import { startServerProcess } from "../support/serverProcess.js";

const { name, version } = readJson(path.join(ROOT, "package.json"));

// Where SQLite has no ready-made binary, compiling it unoptimised saves minutes.
const QUICK_COMPILE = { CFLAGS: "-O0", CXXFLAGS: "-O0", JOBS: "max" };

async function output([program, ...args], cwd) {
    const env = { ...process.env, ...QUICK_COMPILE };
    return (await promisify(execFile)(program, args, { cwd, env, maxBuffer: 2 ** 26 })).stdout;
}

async function install(t, source) {
    const project = temporaryFolder(t, { "package.json": "{}" });
    await output(npm("install", "--no-audit", "--prefer-offline", source), project);
    return project;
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

async function assertRunsCoreJob(t, project) {
    const command = (...args) => output(npm("exec", "--no", "--", name, ...args), project);
    assert.equal((await command("--version")).trim(), version);
    assert.match(await command("--help"), /DATA_DIR/);

    const installed = path.join(project, "node_modules", name);
    const filesBefore = listFiles(installed);
    assert.deepEqual(
        filesBefore.filter((file) => /tests?(?:__)?\/|\.env$|^frontend\/(?!dist\/)/.test(file)),
        [],
    );

    const home = temporaryFolder(t);
    const script = path.join(installed, readJson(path.join(installed, "package.json")).bin[name]);
    const server = await startServerProcess(script, {
        cwd: project,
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

describe("installed outside the checkout", { concurrency: true }, () => {
    test("from the packed tarball, it runs the core job", async (t) => {
        const folder = temporaryFolder(t);
        await output(npm("pack", "--pack-destination", folder), ROOT);
        await assertRunsCoreJob(t, await install(t, path.join(folder, readdirSync(folder)[0])));
    });

    test("from a git URL, it runs the core job", async (t) => {
        // A repository of its own, so that uncommitted work is what gets tested.
        const repository = temporaryFolder(t);
        const git = (...args) =>
            output(["git", `--git-dir=${repository}`, `--work-tree=${ROOT}`, ...args], ROOT);
        await output(["git", "init", "--bare"], repository);
        await git("add", "--all");
        await git(
            ...["-c", "user.name=Test", "-c", "user.email=test@example.com"],
            ...["commit", "--no-gpg-sign", "--no-verify", "--message=Snapshot"],
        );
        await assertRunsCoreJob(t, await install(t, `git+${pathToFileURL(repository)}`));
    });
});

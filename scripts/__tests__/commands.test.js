import { once } from "node:events";
import { test } from "node:test";
import { launch, npm } from "../lib/commands.js";
import { temporaryFolder } from "./folders.js";

const SCRIPT = `
    import { succeeds } from "${new URL("../lib/commands.js", import.meta.url)}";
    await succeeds([process.execPath, "-e", "console.log('up'); setTimeout(() => {}, 90_000)"]);
`;

test("stopping npm stops the script and what it started", { timeout: 60_000 }, async (t) => {
    const cwd = temporaryFolder(t, {
        "package.json": '{ "scripts": { "start": "node start.mjs" } }',
        "start.mjs": SCRIPT,
    });
    const child = launch(npm("start", "--silent"), { cwd, stdio: ["ignore", "pipe", "ignore"] });
    await once(child.stdout, "data");

    child.kill();
    // The pipe ends only when the last process that holds it has gone.
    await once(child.stdout, "end");
});

import assert from "node:assert/strict";
import { test } from "node:test";
import { temporaryFolder } from "../../scripts/__tests__/folders.js";
import { npm } from "../../scripts/lib/commands.js";
import { ROOT } from "../../scripts/lib/paths.js";
import { assertRunsCoreJob, output, packAndInstall } from "./installed.js";

test("installed without its scripts, the package names the cure, and then runs", async (t) => {
    const product = await packAndInstall(t, [ROOT], ["--ignore-scripts"]);

    const folder = temporaryFolder(t);
    const settings = { PORT: "0", DATA_DIR: folder, DATABASE_URL: "" };
    const { stderr } = await output([process.execPath, product.script], folder, settings).then(
        () => assert.fail("It started with no binding."),
        (error) => error,
    );
    const [, home] = stderr.match(/^.*SQLite .* npm run install --prefix "(.+)"\n$/) ?? [];
    assert.ok(home, stderr);

    await output(npm("run", "install", "--prefix", home), folder);
    await assertRunsCoreJob(t, product);
});

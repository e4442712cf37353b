import { test } from "node:test";
import { pathToFileURL } from "node:url";
import { temporaryFolder } from "../../scripts/__tests__/folders.js";
import { ROOT } from "../../scripts/lib/paths.js";
import { assertRunsCoreJob, output, packAndInstall } from "./installed.js";

test("installed from a git URL as the README says, it runs the core job", async (t) => {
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

    const product = await packAndInstall(
        t,
        ["--allow-git=all", `git+${pathToFileURL(repository)}`],
        ["--allow-scripts=better-sqlite3"],
    );
    await assertRunsCoreJob(t, product);
});

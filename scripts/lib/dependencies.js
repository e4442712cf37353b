import { existsSync, writeFileSync } from "node:fs";
import path from "node:path";
import { npm, runStep, succeeds, TaskError } from "./commands.js";
import { FRONTEND, ROOT } from "./paths.js";
import { fingerprint, readStamp } from "./stamps.js";

const RUNTIME = `${process.platform}-${process.arch}-${process.versions.modules}`;

// An outer npm hands its own flags down through the environment. These undo the harmful ones.
const FLAGS = ["--include=dev", "--no-global", "--no-dry-run", "--no-audit", "--no-fund"];

/** Makes a folder's node_modules match its lockfile and this version of Node. */
export async function installPackages(folder, description, ...flags) {
    const modules = path.join(folder, "node_modules");
    const stampFile = path.join(modules, ".installed");
    const stamp = fingerprint([], [path.join(folder, "package-lock.json")]) + RUNTIME;
    const previous = readStamp(stampFile);
    if (previous === stamp) return;

    // npm writes its own list last, so that one is missing after an interrupted install.
    const complete = existsSync(path.join(modules, ".package-lock.json"));
    const reusable = complete && (!previous || previous.endsWith(RUNTIME));
    const command = reusable ? ["install", "--no-save"] : ["ci"];
    await runStep(description, npm(...command, ...FLAGS, ...flags), { cwd: folder });
    writeFileSync(stampFile, stamp);
}

/** The server's packages, but for SQLite's compiled part, which can take minutes. */
export const installServer = () =>
    installPackages(ROOT, "Installing the server's packages", "--ignore-scripts");

export const installApp = () => installPackages(FRONTEND, "Installing the app's packages");

const OPEN_SQLITE = [process.execPath, "--eval", "new (require('better-sqlite3'))(':memory:')"];

const NODE_HOME = path.resolve(process.execPath, "../..");

/** Settings for node-gyp. This Node's own headers need no download, and are of the right version. */
export const COMPILING = {
    JOBS: "max",
    ...(existsSync(path.join(NODE_HOME, "include/node")) && { npm_config_nodedir: NODE_HOME }),
};

/** Fetches or compiles SQLite's binding unless it loads, so a rerun repairs a broken install. */
export async function installSqlite(folder = ROOT) {
    const loads = () => succeeds(OPEN_SQLITE, { cwd: folder, stdio: "ignore" });
    if (await loads()) return;
    await runStep(
        "Fetching or compiling SQLite",
        npm("rebuild", "better-sqlite3", "--no-global", "--no-dry-run"),
        { cwd: folder, env: COMPILING },
    );
    if (!(await loads())) {
        throw new TaskError(
            "npm did not run better-sqlite3's install script. Run this again with " +
                "npm_config_ignore_scripts=false in the environment.",
        );
    }
}

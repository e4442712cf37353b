import { existsSync, writeFileSync } from "node:fs";
import path from "node:path";
import { npm, runStep } from "./commands.js";
import { FRONTEND, ROOT } from "./paths.js";
import { fingerprint, readStamp } from "./stamps.js";

const RUNTIME = `${process.platform}-${process.arch}-${process.versions.modules}`;

// An outer npm hands its own flags down through the environment. These undo the harmful ones.
const FLAGS = ["--include=dev", "--no-global", "--no-dry-run", "--no-audit", "--no-fund"];

/** Makes a folder's node_modules match its lockfile and this version of Node. */
export async function installPackages(folder, description) {
    const modules = path.join(folder, "node_modules");
    const stampFile = path.join(modules, ".installed");
    const stamp = fingerprint([], [path.join(folder, "package-lock.json")]) + RUNTIME;
    const previous = readStamp(stampFile);
    if (previous === stamp) return;

    // npm writes its own list last, so that one is missing after an interrupted install.
    const complete = existsSync(path.join(modules, ".package-lock.json"));
    const reusable = complete && (!previous || previous.endsWith(RUNTIME));
    const command = reusable ? ["install", "--no-save"] : ["ci"];
    await runStep(description, npm(...command, ...FLAGS), { cwd: folder });
    writeFileSync(stampFile, stamp);
}

export const installServer = () => installPackages(ROOT, "Installing the server's packages");

export const installApp = () => installPackages(FRONTEND, "Installing the app's packages");

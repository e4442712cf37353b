import { mkdirSync, renameSync, rmSync, writeFileSync } from "node:fs";
import path from "node:path";
import { expo, expoOptions, runStep } from "./commands.js";
import { installApp, installServer } from "./dependencies.js";
import { FRONTEND, listFiles, ROOT, WEB_BUILD } from "./paths.js";
import { writeServiceWorker } from "./serviceWorker.js";
import { fingerprint, readStamp } from "./stamps.js";

const STAMP = ".built-from";
const SOURCE_FOLDERS = ["frontend", "domain", "scripts/lib"];
const NOT_SOURCE = /^(?:dist|\.expo|android|ios|testing|coverage)$|__tests__$|\.d\.ts$|\.DS_Store$/;

/** Changes when, and only when, something that goes into the web build does. */
export function sourceFingerprint(root, env) {
    const files = SOURCE_FOLDERS.flatMap((folder) =>
        listFiles(path.join(root, folder), (file) => NOT_SOURCE.test(file)).map(
            (file) => `${folder}/${file}`,
        ),
    );
    const settings = Object.entries(env)
        .filter(([name]) => name.startsWith("EXPO_PUBLIC_"))
        .sort();
    return fingerprint(
        [files, settings],
        [...files, "package-lock.json"].map((file) => path.join(root, file)),
    );
}

export const isWebBuilt = () =>
    readStamp(path.join(WEB_BUILD, STAMP)) === sourceFingerprint(ROOT, process.env);

/** Builds frontend/dist unless it is current. A failed build leaves the last good one in place. */
export async function buildWeb() {
    if (isWebBuilt()) return;
    const stamp = sourceFingerprint(ROOT, process.env);

    await installServer();
    await installApp();
    const staging = path.join(FRONTEND, ".expo", "web-build");
    mkdirSync(staging, { recursive: true });
    await runStep(
        "Building the web app",
        expo("export", "--platform", "web", "--output-dir", staging),
        expoOptions({ NODE_ENV: "production" }),
    );
    await writeServiceWorker(staging);
    writeFileSync(path.join(staging, STAMP), stamp);
    rmSync(WEB_BUILD, { recursive: true, force: true });
    renameSync(staging, WEB_BUILD);
}

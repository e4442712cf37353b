import { mkdirSync, renameSync, rmSync, writeFileSync } from "node:fs";
import { readFile, writeFile } from "node:fs/promises";
import path from "node:path";
import { promisify } from "node:util";
import { brotliCompress, constants, gzip } from "node:zlib";
import { expo, expoOptions, runStep } from "./commands.js";
import { installApp, installServer } from "./dependencies.js";
import { FRONTEND, listFiles, ROOT, WEB_BUILD } from "./paths.js";
import { writeServiceWorker } from "./serviceWorker.js";
import { fingerprint, readStamp } from "./stamps.js";

const STAMP = ".built-from";
const SOURCE_FOLDERS = ["frontend", "domain", "scripts/lib"];
const NOT_SOURCE = /^(?:dist|\.expo|android|ios|testing|coverage)$|__tests__$|\.d\.ts$|\.DS_Store$/;
const COMPRESSIBLE = /\.(?:css|html|js|json|ttf|wasm)$/;

// Blank values win over .env, so that the page always calls the server that it came from.
const OWN_ORIGIN = { EXPO_PUBLIC_API_URL: "", EXPO_PUBLIC_API_PORT: "" };

/** Changes when, and only when, something that goes into the web build does. */
export function sourceFingerprint(root, env) {
    const files = SOURCE_FOLDERS.flatMap((folder) =>
        listFiles(path.join(root, folder), (file) => NOT_SOURCE.test(file)).map(
            (file) => `${folder}/${file}`,
        ),
    );
    const settings = Object.entries({ ...env, ...OWN_ORIGIN })
        .filter(([name]) => name.startsWith("EXPO_PUBLIC_"))
        .sort();
    return fingerprint(
        [files, settings],
        [...files, "package-lock.json"].map((file) => path.join(root, file)),
    );
}

async function compress(file) {
    const bytes = await readFile(file);
    const params = { [constants.BROTLI_PARAM_QUALITY]: 9 };
    await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes, { params }));
    await writeFile(`${file}.gz`, await promisify(gzip)(bytes, { level: 9 }));
}

/** Builds frontend/dist unless it is current. A failed build leaves the last good one in place. */
export async function buildWeb() {
    const stamp = sourceFingerprint(ROOT, process.env);
    if (readStamp(path.join(WEB_BUILD, STAMP)) === stamp) return;

    await installServer();
    await installApp();
    const staging = path.join(FRONTEND, ".expo", "web-build");
    mkdirSync(staging, { recursive: true });
    await runStep(
        "Building the web app",
        expo("export", "--platform", "web", "--output-dir", staging),
        expoOptions({ ...OWN_ORIGIN, NODE_ENV: "production" }),
    );
    await writeServiceWorker(staging);
    const compressible = listFiles(staging).filter((file) => COMPRESSIBLE.test(file));
    await Promise.all(compressible.map((file) => compress(path.join(staging, file))));
    writeFileSync(path.join(staging, STAMP), stamp);
    rmSync(WEB_BUILD, { recursive: true, force: true });
    renameSync(staging, WEB_BUILD);
}

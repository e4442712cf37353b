import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

export function writeFiles(folder, files) {
    for (const [name, text] of Object.entries(files)) {
        mkdirSync(path.dirname(path.join(folder, name)), { recursive: true });
        writeFileSync(path.join(folder, name), text);
    }
}

/** A folder that holds the given files until the test ends. */
export function temporaryFolder(t, files = {}) {
    const folder = mkdtempSync(path.join(tmpdir(), "video script planner "));
    t.after(() => rmSync(folder, { recursive: true, force: true }));
    writeFiles(folder, files);
    return folder;
}

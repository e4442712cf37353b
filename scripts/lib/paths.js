import { readdirSync } from "node:fs";
import path from "node:path";

export const ROOT = path.resolve(import.meta.dirname, "../..");
export const FRONTEND = path.join(ROOT, "frontend");
export const WEB_BUILD = path.join(FRONTEND, "dist");

/** Every file under a folder, sorted, as relative paths with forward slashes. */
export function listFiles(folder, skip = () => false, prefix = "") {
    return readdirSync(path.join(folder, prefix), { withFileTypes: true })
        .flatMap((entry) => {
            const file = prefix + entry.name;
            if (entry.name === "node_modules" || skip(file)) return [];
            return entry.isDirectory() ? listFiles(folder, skip, `${file}/`) : [file];
        })
        .sort();
}

import { createHash } from "node:crypto";
import { existsSync, readFileSync } from "node:fs";

/** A short digest of values and of the bytes of files. Modification times play no part. */
export function fingerprint(values, files = []) {
    const hash = createHash("sha256").update(JSON.stringify(values));
    for (const file of files) hash.update(readFileSync(file)).update("\0");
    return hash.digest("hex").slice(0, 16);
}

export const readStamp = (file) => (existsSync(file) ? readFileSync(file, "utf8") : "");

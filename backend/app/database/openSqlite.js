import { createRequire } from "node:module";
import { dirname } from "node:path";
import Database from "better-sqlite3";
import { SetupError } from "../errors.js";

const home = dirname(createRequire(import.meta.url).resolve("better-sqlite3/package.json"));

// npm 12 skips install scripts unless told otherwise, and a binding fits one version of Node.
const lacksBinding = (error) => Boolean(error.tries) || error.code === "ERR_DLOPEN_FAILED";

/** Opens a SQLite file, or says how to repair an install that cannot. */
export function openSqlite(file, options) {
    try {
        return new Database(file, options);
    } catch (error) {
        if (!lacksBinding(error)) throw error;
        throw new SetupError(
            `SQLite is not built for this Node. To repair it: npm run install --prefix "${home}"`,
        );
    }
}

import { access, constants, mkdir } from "node:fs/promises";
import { openDatabase } from "./database/connection.js";
import { SetupError } from "./errors.js";

/** Prepares the data folder and opens the database, or says which setting is at fault. */
export async function openData(settings) {
    const { dataDir, databaseUrl } = settings;
    try {
        await mkdir(dataDir, { recursive: true, mode: 0o700 });
        await access(dataDir, constants.W_OK);
    } catch (error) {
        throw new SetupError(`DATA_DIR must be a folder that can be written to: ${error.message}`);
    }
    try {
        return await openDatabase(settings);
    } catch (error) {
        const place = databaseUrl ? "at DATABASE_URL" : `in ${dataDir}`;
        throw new SetupError(`Cannot open the database ${place}: ${error.message || error.code}`);
    }
}

import { existsSync } from "node:fs";
import { access, constants, mkdir } from "node:fs/promises";
import { homedir } from "node:os";
import { relative, resolve } from "node:path";
import pg from "pg";
import { countUsers } from "./database/accounts.js";
import { connectDatabase, databaseFile, openDatabase } from "./database/connection.js";
import { makeRoom } from "./diskSpace.js";
import { SetupError } from "./errors.js";
import { filesFolder } from "./services/storage.js";

/** Where the data is, in words that hold no password. */
export function placeOfData({ dataDir, databaseUrl }) {
    if (!databaseUrl) return dataDir;
    const { database, host, port } = new pg.Client(databaseUrl);
    return `PostgreSQL (${database} at ${host}:${port}) and ${dataDir}`;
}

async function explainFailure({ dataDir, databaseUrl }, open) {
    try {
        return await open();
    } catch (error) {
        const place = databaseUrl ? "at DATABASE_URL" : `in ${dataDir}`;
        const cure = error.code === "42501" ? ". Its user must own the database." : "";
        throw new SetupError(
            `Cannot open the database ${place}: ${error.message || error.code}${cure}`,
        );
    }
}

// Release 1.0 took the ~ in DATA_DIR=~/planner for a folder's name.
function refuseStrandedData({ dataDir }) {
    const stranded = resolve(`~/${relative(homedir(), dataDir)}`);
    const isStranded = (path) => existsSync(path(stranded)) && !existsSync(path(dataDir));
    if (dataDir.startsWith(homedir()) && [databaseFile, filesFolder].some(isStranded)) {
        throw new SetupError(`DATA_DIR now means ${dataDir}. Move ${stranded} there first.`);
    }
}

/** Prepares the data folder and opens the database, or says which setting is at fault. */
export async function openData(settings) {
    const { dataDir } = settings;
    refuseStrandedData(settings);
    try {
        await mkdir(dataDir, { recursive: true, mode: 0o700 });
        await access(dataDir, constants.W_OK);
    } catch (error) {
        throw new SetupError(`DATA_DIR must be a folder that can be written to: ${error.message}`);
    }
    makeRoom(settings);
    return explainFailure(settings, () => openDatabase(settings));
}

/** Undefined where no server has run. It makes no database, and upgrades none. */
async function countAccounts(settings) {
    if (!settings.databaseUrl && !existsSync(databaseFile(settings.dataDir))) return undefined;
    const db = connectDatabase(settings);
    try {
        const tables = await db.introspection.getTables();
        return tables.some(({ name }) => name === "users") ? await countUsers(db) : undefined;
    } finally {
        await db.destroy();
    }
}

/** Gives the number of accounts, and refuses data that is not there. */
export async function requireData(settings, { mayBeEmpty } = {}) {
    if (existsSync(settings.dataDir)) makeRoom(settings);
    const accounts = await explainFailure(settings, () => countAccounts(settings));
    if (accounts > 0 || (accounts === 0 && mayBeEmpty)) return accounts;
    throw new SetupError(
        `There ${accounts === 0 ? "are no accounts" : "is no database"} in ${placeOfData(settings)}. Run this with the server's settings: in the folder of its .env, or with its DATA_DIR and DATABASE_URL.`,
    );
}

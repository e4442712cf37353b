import { existsSync } from "node:fs";
import { chmod, copyFile, mkdir, readdir, rename, rm } from "node:fs/promises";
import { basename, dirname, join } from "node:path";
import { databaseFile } from "./database/connection.js";
import { openSqlite } from "./database/openSqlite.js";
import { startNewEpoch } from "./epoch.js";
import { SetupError } from "./errors.js";
import { filesFolder, syncToDisk, unlessMissing } from "./services/storage.js";

export function requireEmbedded({ databaseUrl }) {
    if (databaseUrl) {
        throw new SetupError(
            "DATABASE_URL is set: use pg_dump and pg_restore, and run new-epoch after a restore.",
        );
    }
}

async function withDatabase(file, options, work) {
    const database = openSqlite(file, { timeout: 10_000, ...options });
    try {
        return await work(database);
    } finally {
        database.close();
    }
}

// In one step, because a copy made in several starts again whenever the server writes.
const copyDatabase = (from, to) =>
    withDatabase(from, { fileMustExist: true }, (database) =>
        database.backup(to, { progress: () => 2 ** 31 - 1 }),
    );

const UPLOADED = `from records where table_name = 'files'
    and json ->> 'remoteStorageId' is not null and json ->> 'deletedAt' is null`;

/** Copies the bytes that the database file knows of. Those deleted since count as not uploaded. */
const copyUploads = (file, fromFolder, toFolder) =>
    withDatabase(file, {}, async (database) => {
        const forget = database.prepare(
            `update records set json = json_set(json, '$.remoteStorageId', null)
             where owner_id = ? and table_name = 'files' and id = ?`,
        );
        for (const [ownerId, id] of database
            .prepare(`select owner_id, id ${UPLOADED}`)
            .raw()
            .all()) {
            const target = join(filesFolder(toFolder), ownerId, id);
            await mkdir(dirname(target), { recursive: true, mode: 0o700 });
            const source = join(filesFolder(fromFolder), ownerId, id);
            const copied = await copyFile(source, target).then(() => true, unlessMissing);
            if (copied) await syncToDisk(target);
            else forget.run(ownerId, id);
        }
    });

/** Copies the embedded database and the uploaded files into an empty folder, while serving. */
export async function backUp(settings, folder) {
    const source = databaseFile(settings.dataDir);
    await mkdir(folder, { recursive: true, mode: 0o700 });
    if ((await readdir(folder)).length > 0) {
        throw new SetupError(`${folder} is not empty. Give each backup a new folder.`);
    }
    // The database takes its name last, so that an interrupted backup cannot be restored.
    const unfinished = join(folder, "unfinished.sqlite");
    await copyDatabase(source, unfinished);
    await chmod(unfinished, 0o600);
    await copyUploads(unfinished, settings.dataDir, folder);
    await rename(unfinished, databaseFile(folder));
    await syncToDisk(folder);
}

/** A running server holds a shared lock on its database, which rules out an exclusive one. */
async function requireStopped(file) {
    try {
        await withDatabase(file, { fileMustExist: true, timeout: 0 }, (database) =>
            database.exec("pragma locking_mode = exclusive; begin exclusive"),
        );
    } catch (error) {
        // Any other failure is a missing or damaged database, the reason to restore.
        if (error.code === "SQLITE_BUSY")
            throw new SetupError("Stop the server before you restore.");
    }
}

/** Moves the files and the database, with any log that a crash left, and says if there were any. */
async function moveData(from, to) {
    const file = databaseFile(from);
    const paths = [filesFolder(from), `${file}-wal`, `${file}-shm`, file].filter((path) =>
        existsSync(path),
    );
    for (const path of paths) {
        await mkdir(to, { recursive: true });
        await rename(path, join(to, basename(path)));
    }
    return paths.length > 0;
}

/** Puts a backup in place, and answers with the folder that now holds what it replaced, if any. */
export async function restore(settings, folder) {
    requireEmbedded(settings);
    const { dataDir } = settings;
    if (!existsSync(databaseFile(folder)))
        throw new SetupError(`${folder} holds no finished backup.`);
    await requireStopped(databaseFile(dataDir));

    const staging = join(dataDir, "restoring");
    await rm(staging, { recursive: true, force: true });
    await mkdir(filesFolder(staging), { recursive: true, mode: 0o700 });
    await copyFile(databaseFile(folder), databaseFile(staging));
    try {
        await withDatabase(databaseFile(staging), {}, (database) => {
            const verdict = database.pragma("quick_check", { simple: true });
            if (verdict !== "ok") throw new Error(verdict.replaceAll("\n", " "));
        });
        await copyUploads(databaseFile(staging), folder, staging);
        await startNewEpoch({ ...settings, dataDir: staging });
    } catch (error) {
        await rm(staging, { recursive: true });
        throw new SetupError(`Cannot restore ${folder}, and nothing was changed: ${error.message}`);
    }

    const replaced = join(dataDir, `replaced-${new Date().toISOString().replaceAll(":", "-")}`);
    const hadData = await moveData(dataDir, replaced);
    await moveData(staging, dataDir);
    await rm(staging, { recursive: true });
    await syncToDisk(dataDir);
    return hadData ? replaced : undefined;
}

import { isEmbedded, withEmbedded } from "./connection.js";

const PAGES_PER_STEP = 256;

const read = (database, name) => database.pragma(name, { simple: true });

/** The bytes that the embedded database's rows and indexes take. */
export const bytesInUse = (db) =>
    withEmbedded(db, (database) => {
        const pages = read(database, "page_count") - read(database, "freelist_count");
        return pages * read(database, "page_size");
    });

/** Lets the log start again, and hands some free pages back to the disk. Says if there were any. */
export async function returnFreePages(db) {
    if (!isEmbedded(db)) return false;
    return withEmbedded(db, (database) => {
        const before = read(database, "freelist_count");
        database.pragma("wal_checkpoint(passive)");
        if (before === 0) return false;
        database.exec(`pragma incremental_vacuum(${PAGES_PER_STEP})`);
        database.pragma("wal_checkpoint(passive)");
        return read(database, "freelist_count") < before;
    });
}

export const emptyLog = (db) =>
    withEmbedded(db, (database) => {
        const [{ busy }] = database.pragma("wal_checkpoint(truncate)");
        if (busy) throw new Error("The database is being read, so its log was not emptied.");
    });

/** secure_delete alone misses the copies that a row leaves when it moves between pages. */
export async function rewriteWithoutDeletedBytes(db) {
    await withEmbedded(db, (database) => database.exec("vacuum"));
    await emptyLog(db);
}

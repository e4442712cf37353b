import { sql } from "kysely";
import { batchesOf } from "./batches.js";

// About what a row's other columns and its index entries take.
const ROW_OVERHEAD = 256;

// The same sum, of a stored row and of one that is about to be stored.
const STORED_BYTES = sql`size + octet_length(stamps) + coalesce(octet_length(changed_at), 0)`;
const bytesOf = (row) => row.size + Buffer.byteLength(row.stamps + (row.changed_at ?? ""));

const userRow = (db, ownerId) => db.updateTable("users").where("id", "=", ownerId);
const inTable = (db, ownerId, table) =>
    db.selectFrom("records").where("owner_id", "=", ownerId).where("table_name", "=", table);

export const readUsage = (db, ownerId) =>
    db
        .selectFrom("users")
        .select(["text_bytes as textBytes", "file_bytes as fileBytes"])
        .where("id", "=", ownerId)
        .executeTakeFirst();

async function storedBytes(db, ownerId, table, ids) {
    const { bytes } = await inTable(db, ownerId, table)
        .select(sql`sum(${STORED_BYTES} + ${sql.lit(ROW_OVERHEAD)})`.as("bytes"))
        .where("id", "in", ids)
        .executeTakeFirst();
    return bytes ?? 0;
}

/** Call it just before these rows of `records` are stored, in place of any with their keys. */
export async function countTextBytes(db, ownerId, rows) {
    let growth = rows.reduce((sum, row) => sum + bytesOf(row) + ROW_OVERHEAD, 0);
    for (const table of new Set(rows.map((row) => row.table_name))) {
        const ids = rows.filter((row) => row.table_name === table).map(({ id }) => id);
        for (const batch of batchesOf(ids)) growth -= await storedBytes(db, ownerId, table, batch);
    }
    if (growth === 0) return;
    await userRow(db, ownerId)
        .set((eb) => ({ text_bytes: eb("text_bytes", "+", growth) }))
        .execute();
}

/** Answers false, and counts nothing, when the sum would be over `most`. */
export const addFileBytes = (db, ownerId, bytes, most) =>
    userRow(db, ownerId)
        .set((eb) => ({ file_bytes: eb("file_bytes", "+", bytes) }))
        .where("file_bytes", "<=", most - bytes)
        .returning("id")
        .executeTakeFirst()
        .then(Boolean);

/** Does nothing if an upload was counted since the count was `before`. */
export const correctFileBytes = (db, ownerId, before, measured) =>
    userRow(db, ownerId)
        .set({ file_bytes: measured })
        .where("file_bytes", before === null ? "is" : "=", before)
        .execute();

/** Whether the owner has more than `most` records in the table, not counting deleted ones. */
export async function hasMoreThan(db, ownerId, table, most) {
    const exceeds = (query) =>
        query.select("id").limit(1).offset(most).executeTakeFirst().then(Boolean);
    const all = inTable(db, ownerId, table);
    // The first question reads only an index.
    return (await exceeds(all)) && exceeds(all.where("json", "like", '%"deletedAt":null%'));
}

/** Whether any of these parents has more than `most` children in the table. */
export async function hasCrowdedParent(db, ownerId, table, parentIds, most) {
    for (const batch of batchesOf(parentIds)) {
        const crowded = await inTable(db, ownerId, table)
            .select("parent_id")
            .where("parent_id", "in", batch)
            .groupBy("parent_id")
            .having((eb) => eb.fn.countAll(), ">", most)
            .executeTakeFirst();
        if (crowded) return true;
    }
    return false;
}

import { sql } from "kysely";
import { parentIdOf } from "../../../domain/merge/entries.js";
import { withInitials } from "../../../domain/records.js";
import { TABLES } from "../../../domain/tables.js";
import { batchesOf } from "./batches.js";
import { isEmbedded } from "./connection.js";
import { insertRows } from "./insertRows.js";

const PAGE_SIZE = 500;
const ENTRY_COLUMNS = ["table_name", "json", "stamps", "edited_at", "purge_at"];
const REPLACED_COLUMNS = [
    "number",
    "size",
    "assignee_id",
    "purge_at",
    "edited_at",
    "stamps",
    "json",
];

const toEntry = (row) => ({
    table: row.table_name,
    record: withInitials(row.table_name, JSON.parse(row.json)),
    stamps: JSON.parse(row.stamps),
    editedAt: row.edited_at,
    purgeAt: row.purge_at,
});

/** One owner's stored records, read and written as the entries of domain/merge. */
export function recordsOf(db, ownerId) {
    const owned = db.selectFrom("records").where("owner_id", "=", ownerId);
    const inTable = (table) => owned.where("table_name", "=", table).select(ENTRY_COLUMNS);
    const entriesOf = async (query) => (await query.execute()).map(toEntry);

    async function matching(table, column, values) {
        const found = [];
        for (const batch of batchesOf([...values])) {
            found.push(await entriesOf(inTable(table).where(column, "in", batch)));
        }
        return found.flat();
    }

    return {
        all: (table) => entriesOf(inTable(table)),
        find: async (table, id) => (await matching(table, "id", [id]))[0],
        withIds: (table, ids) => matching(table, "id", ids),
        withParents: (table, parentIds) => matching(table, "parent_id", parentIds),
        assignedTo: (userId) =>
            entriesOf(owned.where("assignee_id", "=", userId).select(ENTRY_COLUMNS)),

        /** A table page by page; with a UUID, only the records that mention it. */
        async *pages(table, uuid) {
            let query = inTable(table).orderBy("id").limit(PAGE_SIZE);
            if (uuid) query = query.where("json", "like", `%"${uuid}"%`);
            let page = await entriesOf(query);
            while (page.length > 0) {
                yield page;
                page = await entriesOf(query.where("id", ">", page.at(-1).record.id));
            }
        },

        /** Stores entries under the numbers that follow `lastNumber`. */
        async store(entries, lastNumber) {
            const rows = entries.map((entry, index) => {
                const json = JSON.stringify(entry.record);
                return {
                    owner_id: ownerId,
                    table_name: entry.table,
                    id: entry.record.id,
                    number: lastNumber + index + 1,
                    size: Buffer.byteLength(json),
                    parent_id: parentIdOf(entry),
                    assignee_id: entry.record.assigneeId ?? null,
                    purge_at: entry.purgeAt,
                    edited_at: entry.editedAt,
                    stamps: JSON.stringify(entry.stamps),
                    json,
                };
            });
            // A parent changes only to or from a tombstone, and setting it rewrites its index entry.
            const moves = entries.some(
                ({ table, record }) => record.purged || TABLES[table].derivedId,
            );
            const replaced = [...REPLACED_COLUMNS, ...(moves ? ["parent_id"] : [])];
            await insertRows(
                db,
                "records",
                rows,
                `on conflict (owner_id, table_name, id)
                do update set ${replaced.map((name) => `${name} = excluded.${name}`)}`,
            );
        },

        sizesAfter: (number, limit) =>
            owned
                .select(["number", "size"])
                .where("number", ">", number)
                .orderBy("number")
                .limit(limit)
                .execute(),

        /** The bytes of a pull's list of records, one to a line. */
        async listBetween(after, upTo) {
            const rows = owned
                .select(["table_name", "json"])
                .where("number", ">", after)
                .where("number", "<=", upTo)
                .orderBy("number");
            const item = sql`'{"table":"' || table_name || '","record":' || json || '}'`;
            const items = sql`string_agg(${item}, ${",\n"})`;
            // As text, SQLite's reply would be decoded only to be encoded again.
            const { list } = await db
                .selectFrom(rows.as("page"))
                .select((isEmbedded(db) ? sql`cast(${items} as blob)` : items).as("list"))
                .executeTakeFirst();
            return Buffer.from(list ?? "");
        },
    };
}

/** Deleted records of any owner whose time is up. */
export const findDueForPurge = (db, now, limit) =>
    db
        .selectFrom("records")
        .select(["owner_id as ownerId", "table_name as table", "id"])
        .where("purge_at", "<=", now)
        .limit(limit)
        .execute();

export const postponePurges = (db, until) =>
    db.updateTable("records").set({ purge_at: until }).where("purge_at", "is not", null).execute();

export async function ownersAssigningTo(db, userId) {
    const rows = await db
        .selectFrom("records")
        .select("owner_id")
        .distinct()
        .where("assignee_id", "=", userId)
        .execute();
    return rows.map((row) => row.owner_id);
}

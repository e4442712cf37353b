import { sql } from "kysely";
import { parentIdOf } from "../../../domain/merge/entries.js";
import { timesAfterCommit, timesOf } from "../../../domain/changeTimes.js";
import { withInitials } from "../../../domain/records.js";
import { TABLES } from "../../../domain/tables.js";
import { batchesOf } from "./batches.js";
import { isEmbedded } from "./connection.js";
import { insertRows } from "./insertRows.js";
import { hasOutline, outlineOf } from "./outlines.js";
import { countTextBytes } from "./usage.js";

const PAGE_SIZE = 500;
const ENTRY_COLUMNS = ["table_name", "json", "changed_at", "stamps", "edited_at", "purge_at"];
const OUTLINE_COLUMNS = ["id", "table_name", "stamps", "edited_at", "purge_at"];
const REPLACED_COLUMNS = [
    "number",
    "size",
    "assignee_id",
    "purge_at",
    "edited_at",
    "stamps",
    "json",
    "changed_at",
];

// Rows from before outlines were stored have to be read whole, so only a few at a time.
const WHOLE_ROWS_AT_ONCE = 8;

/** What the server alone knows of a record shares one column. No field's name starts with $. */
function packStamps(entry) {
    const lacksText = "fingerprint" in entry && entry.record.text !== "" && !entry.record.purged;
    if (lacksText) throw new Error(`An outline from ${entry.table} cannot be stored.`);
    const $outline = hasOutline(entry.table) ? outlineOf(entry) : undefined;
    return JSON.stringify({ ...entry.stamps, $writers: entry.writers, $outline });
}

function wholeRecord({ table_name: table, json, changed_at: changedAt }, stamps) {
    const record = withInitials(table, JSON.parse(json));
    const times = changedAt ? JSON.parse(changedAt) : timesOf(record);
    // Release 1.0 logged no commits, so only this says how much of its history the record holds.
    if (!changedAt) stamps.$knownUpTo ??= times["*"];
    return { record, stored: { record: { ...record }, times } };
}

/** The entry of a row; without its `json`, the outline, if one is stored. */
function toEntry(row) {
    const { $writers = {}, $outline, ...stamps } = JSON.parse(row.stamps);
    const table = row.table_name;
    return {
        table,
        ...(row.json ? wholeRecord(row, stamps) : $outline),
        stamps,
        writers: $writers,
        editedAt: row.edited_at,
        purgeAt: row.purge_at,
    };
}

/** One owner's stored records, read and written as the entries of domain/merge. */
export function recordsOf(db, ownerId) {
    const owned = db.selectFrom("records").where("owner_id", "=", ownerId);
    const rowsOf = (table) => owned.where("table_name", "=", table);
    const inTable = (table) => rowsOf(table).select(ENTRY_COLUMNS);
    const entriesOf = async (query) => (await query.execute()).map(toEntry);

    async function rowsMatching(query, column, values) {
        const found = [];
        for (const batch of batchesOf([...values])) {
            found.push(await query.where(column, "in", batch).execute());
        }
        return found.flat();
    }
    const matching = async (table, column, values) =>
        (await rowsMatching(inTable(table), column, values)).map(toEntry);

    async function outlinesMatching(table, column, values, { liveOnly } = {}) {
        if (!hasOutline(table)) return matching(table, column, values);
        let query = rowsOf(table).select(OUTLINE_COLUMNS);
        if (liveOnly) query = query.where("purge_at", "is", null);
        const outlines = [];
        const lacking = [];
        for (const row of await rowsMatching(query, column, values)) {
            const entry = toEntry(row);
            if (entry.record) outlines.push(entry);
            else lacking.push(row.id);
        }
        for (const ids of batchesOf(lacking, WHOLE_ROWS_AT_ONCE)) {
            for (const entry of await matching(table, "id", ids)) {
                outlines.push({ ...entry, ...outlineOf(entry) });
            }
        }
        return outlines;
    }

    return {
        all: (table) => entriesOf(inTable(table)),
        /** The records of a table that is purged 30 days after a delete, less the deleted ones. */
        live: (table) =>
            entriesOf(
                inTable(table)
                    .where("purge_at", "is", null)
                    .where("json", "not like", '%"purged":true}'),
            ),
        find: async (table, id) => (await matching(table, "id", [id]))[0],
        withIds: (table, ids) => matching(table, "id", ids),
        outlinesWithIds: (table, ids) => outlinesMatching(table, "id", ids),
        outlinesWithParents: (table, parentIds, options) =>
            outlinesMatching(table, "parent_id", parentIds, options),

        /** The stored bytes of the records that some changes name, as a Map by id. */
        async sizesOf(changes) {
            const sizes = new Map();
            for (const table of new Set(changes.map((change) => change.table))) {
                const ids = changes.filter((c) => c.table === table).map((c) => c.recordId);
                const rows = await rowsMatching(rowsOf(table).select(["id", "size"]), "id", ids);
                for (const { id, size } of rows) sizes.set(id, (sizes.get(id) ?? 0) + size);
            }
            return sizes;
        },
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

        /** Stores entries under the numbers that follow `lastNumber`, in the commit of time `at`. */
        async store(entries, lastNumber, at) {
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
                    stamps: packStamps(entry),
                    json,
                    changed_at: JSON.stringify(timesAfterCommit(entry, at)),
                };
            });
            // A parent changes only to or from a tombstone, and setting it rewrites its index entry.
            const moves = entries.some(
                ({ table, record }) => record.purged || TABLES[table].derivedId,
            );
            const replaced = [...REPLACED_COLUMNS, ...(moves ? ["parent_id"] : [])];
            await countTextBytes(db, ownerId, rows);
            await insertRows(
                db,
                "records",
                rows,
                `on conflict (owner_id, table_name, id)
                do update set ${replaced.map((name) => `${name} = excluded.${name}`)}`,
            );
        },

        after: (number) => entriesOf(owned.select(ENTRY_COLUMNS).where("number", ">", number)),

        sizesAfter: (number, limit) =>
            owned
                .select(["number", "size"])
                .where("number", ">", number)
                .orderBy("number")
                .limit(limit)
                .execute(),

        /** The bytes of a pull's list of records. */
        async listBetween(after, upTo, { withTimes } = {}) {
            const rows = owned
                .select(["table_name", "json", "changed_at"])
                .where("number", ">", after)
                .where("number", "<=", upTo)
                .orderBy("number");
            const times = withTimes ? sql`',"changedAt":' || changed_at` : sql`''`;
            const item = sql`concat('{"table":"', table_name, '"', ${times}, ',"record":', json, '}')`;
            const items = sql`string_agg(${item}, ',')`;
            // As text, SQLite's reply would be decoded only to be encoded again.
            const { list } = await db
                .selectFrom(rows.as("page"))
                .select((isEmbedded(db) ? sql`cast(${items} as blob)` : items).as("list"))
                .executeTakeFirst();
            return Buffer.isBuffer(list) ? list : Buffer.from(list ?? "");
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

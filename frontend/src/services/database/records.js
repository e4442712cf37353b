import { nextDate } from "../../../../domain/ideas.js";
import { withInitials } from "../../../../domain/records.js";
import { TABLES } from "../../../../domain/tables.js";
import { IN_LIST } from "./database.js";
import { ideasWithPosts, refreshPostDays } from "./postDays.js";
import { markForIndexing } from "./searchBacklog.js";

/** What queries filter or sort by, each in a column beside the record's JSON, as is its parent. */
const QUERY_COLUMNS = {
    ideas: {
        categoryId: (idea) => idea.categoryId,
        stage: (idea) => idea.stage,
        statusIds: (idea) => idea.statusIds?.join(),
        recordDate: (idea) => idea.recordDate,
        publishDate: (idea) => idea.publishDate,
        nextDate: (idea) => nextDate(idea)?.day,
        // Before release 1.1 no time was kept, and the last edit is the latest that it can have been.
        stageSince: (idea) => idea.stageSince ?? idea.updatedAt,
    },
    posts: {
        platform: (post) => post.platform,
        publishDate: (post) => post.publishDate,
        posted: (post) => (post.posted ? 1 : 0),
    },
    campaignItems: {
        campaignId: (item) => item.campaignId,
        priority: (item) => item.priority,
    },
    todos: {
        dueAt: (todo) => todo.dueAt,
        remindAt: (todo) => todo.remindAt,
        done: (todo) => (todo.done ? 1 : 0),
    },
    files: { ideaId: (file) => file.ideaId },
};

export const NEWEST_FIRST = "createdAt DESC, id DESC";

export const parseRows = (rows) => rows.map((row) => JSON.parse(row.data));

/** The records in rows of a synced table, with every declared field, and without what sync keeps. */
export const parseRecords = (table, rows) =>
    rows.map((row) => {
        const { changedAt, ...record } = JSON.parse(row.data);
        return withInitials(table, record);
    });

/** Live records. `where` and `orderBy` are SQL over the table's columns; values go in `params`. */
export async function listRecords(db, table, { where = "1", params, orderBy, limit = -1 } = {}) {
    const rows = await db.all(
        `SELECT data FROM ${table} WHERE account = ${db.account} AND deletedAt IS NULL AND (${where})
        ${orderBy ? `ORDER BY ${orderBy}` : ""} LIMIT ${limit}`,
        params,
    );
    return parseRecords(table, rows);
}

/** A Map by id, deleted records included. */
export async function findRecords(db, table, ids) {
    const rows = await db.all(
        `SELECT data FROM ${table} WHERE account = ${db.account} AND id ${IN_LIST}`,
        [JSON.stringify(ids)],
    );
    return new Map(parseRecords(table, rows).map((record) => [record.id, record]));
}

/** The record, deleted or not, or null. */
export const findRecord = async (db, table, id) =>
    (await findRecords(db, table, [id])).get(id) ?? null;

/** Stores records as the user sees them. Only the write path and sync call this. */
export async function storeRecords(db, table, records) {
    if (records.length === 0) return;
    const columns = Object.entries(QUERY_COLUMNS[table] ?? {});
    const { parent } = TABLES[table];
    if (parent) columns.push([parent, (record) => record[parent]]);
    function toRow(record) {
        const { id, createdAt, updatedAt, deletedAt } = record;
        const row = { account: db.account, id, createdAt, updatedAt, deletedAt };
        for (const [column, valueOf] of columns) row[column] = valueOf(record) ?? null;
        row.data = JSON.stringify(record);
        return row;
    }
    const purgedIds = records.filter((record) => record.purged).map((record) => record.id);
    await forgetTraces(db, table, purgedIds);
    const ideaIds = await ideasWithPosts(db, table, records);
    await db.put(table, records, toRow);
    await refreshPostDays(db, ideaIds);
    await markForIndexing(db, table, records);
    db.touch(table);
}

export async function dropRecords(db, table, ids) {
    if (ids.length === 0) return;
    await forgetTraces(db, table, ids);
    const ideaIds = await ideasWithPosts(
        db,
        table,
        ids.map((id) => ({ id })),
    );
    await db.run(`DELETE FROM ${table} WHERE account = ${db.account} AND id ${IN_LIST}`, [
        JSON.stringify(ids),
    ]);
    await refreshPostDays(db, ideaIds);
    db.touch(table);
}

/** Clears the text that history and search hold of records that are about to go for good. */
async function forgetTraces(db, table, ids) {
    if (ids.length === 0) return;
    await markForIndexing(db, table, [...(await findRecords(db, table, ids)).values()]);
    await db.run(
        `DELETE FROM history WHERE account = ${db.account} AND (versionId ${IN_LIST} OR versionId IN
            (SELECT id FROM versions WHERE account = ${db.account} AND ideaId ${IN_LIST}))`,
        [JSON.stringify(ids), JSON.stringify(ids)],
    );
    db.touch("history");
}

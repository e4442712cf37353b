import { titleFrom } from "../../../../domain/ideas.js";
import { DAYS_UNTIL_PURGE } from "../../../../domain/limits.js";
import { recordName } from "../../../../domain/recordNames.js";
import { editedParent, parentTable } from "../../../../domain/relations.js";
import { TABLES, typedFields } from "../../../../domain/tables.js";
import { RESTORABLE_TABLES, writtenFields } from "../../../../domain/writtenText.js";
import { findRecords } from "../database/records.js";

const DAY = 24 * 60 * 60 * 1000;
const PREVIEW_LENGTH = 400;

/** A child shows only while its parent is live, and otherwise comes back with it. */
function selectDeleted(db, table) {
    const parent = parentTable(table);
    const hasLiveParent = `AND EXISTS (SELECT 1 FROM ${parent} AS parent WHERE account = ${db.account}
        AND parent.id = ${table}.${TABLES[table].parent} AND parent.deletedAt IS NULL)`;
    return `SELECT '${table}' AS "table", id,
            max(deletedAt, coalesce(data ->> 'unseenTextAt', '')) AS since
        FROM ${table} WHERE account = ${db.account} AND deletedAt > ''
            AND data ->> 'purged' IS NULL ${parent ? hasLiveParent : ""}`;
}

/** The start of the first text that the record's name does not already show. */
function previewOf(table, record) {
    const named = table === "versions" ? "name" : writtenFields(table)[0];
    const field = typedFields(table).find((name) => name !== named && record[name]);
    return field ? titleFrom(record[field].slice(0, PREVIEW_LENGTH)) : "";
}

async function describeAll(db, table, rows) {
    const ids = rows.map(({ id }) => id);
    const records = await findRecords(db, table, ids);
    const parentIdOf = (record) => editedParent(table, record)?.[1];
    const parentIds = [...records.values()].map(parentIdOf);
    const parents = parentTable(table) && (await findRecords(db, parentTable(table), parentIds));
    return rows.map(({ id, since }) => {
        const record = records.get(id);
        return {
            table,
            id,
            since,
            name: recordName(table, record, parents?.get(parentIdOf(record))),
            preview: previewOf(table, record),
            deletedAt: record.deletedAt,
            hasUnseenText: Boolean(record.unseenTextAt),
            keptUntil: new Date(Date.parse(since) + DAYS_UNTIL_PURGE * DAY).toISOString(),
        };
    });
}

/** What can still be restored, from every table that allows it, latest first. */
export const listDeleted = (workspace, limit) =>
    workspace.read(async (db) => {
        const selects = RESTORABLE_TABLES.map((table) => selectDeleted(db, table));
        const rows = await db.all(
            `${selects.join(" UNION ALL ")} ORDER BY since DESC, id LIMIT ${limit}`,
        );
        const items = [];
        for (const table of new Set(rows.map((row) => row.table))) {
            const ofTable = rows.filter((row) => row.table === table);
            items.push(...(await describeAll(db, table, ofTable)));
        }
        return items.sort((a, b) => Date.parse(b.since) - Date.parse(a.since));
    });

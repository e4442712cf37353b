import { MAX_PUSH_BYTES } from "../../../../domain/limits.js";
import { TABLE_NAMES } from "../../../../domain/tables.js";
import { IN_LIST } from "./database.js";

const ENTRIES =
    "SELECT position, state, size, change FROM changes JOIN changeBodies USING (position)";
const QUEUE_ORDER = "ORDER BY priority, position";
// A UTF-16 unit takes at most three bytes; the rest is room for the envelope.
const MAX_BATCH_SIZE = Math.floor(MAX_PUSH_BYTES / 3) - 4096;

const parseEntries = (rows) => rows.map((row) => ({ ...row, change: JSON.parse(row.change) }));

/** Adds changes at the end, or with `first` before all ordinary ones, parents leading. */
export async function enqueueChanges(db, changes, { first = false } = {}) {
    if (changes.length === 0) return;
    const { last } = await db.get("SELECT coalesce(max(position), 0) AS last FROM changes");
    const bodies = changes.map((change, index) => ({
        position: last + index + 1,
        change: JSON.stringify(change),
    }));
    const rows = changes.map(({ table, recordId }, index) => ({
        position: bodies[index].position,
        account: db.account,
        kind: table,
        recordId,
        priority: first ? TABLE_NAMES.indexOf(table) - TABLE_NAMES.length : 0,
        size: bodies[index].change.length,
    }));
    await db.put("changes", rows);
    await db.put("changeBodies", bodies);
    db.touch("changes");
}

/** The queue's entries for some records, in order: [{ position, state, change }]. */
export const entriesFor = async (db, table, ids) =>
    parseEntries(
        await db.all(
            `${ENTRIES}
            WHERE account = ${db.account} AND kind = ? AND recordId ${IN_LIST} ${QUEUE_ORDER}`,
            [table, JSON.stringify(ids)],
        ),
    );

export async function lastEntryFor(db, table, id) {
    const rows = await db.all(
        `${ENTRIES}
        WHERE account = ${db.account} AND kind = ? AND recordId = ? AND priority = 0
        ORDER BY position DESC LIMIT 1`,
        [table, id],
    );
    return parseEntries(rows)[0];
}

const positionsOf = (entries) => [JSON.stringify(entries.map((entry) => entry.position))];

export async function removeEntries(db, entries) {
    await db.run(`DELETE FROM changes WHERE position ${IN_LIST}`, positionsOf(entries));
    db.touch("changes");
}

export async function replaceEntry(db, { position }, change) {
    const json = JSON.stringify(change);
    await db.put("changeBodies", [{ position, change: json }]);
    await db.run("UPDATE changes SET size = ? WHERE position = ?", [json.length, position]);
    db.touch("changes");
}

/** The next entries that fit in one push, marked as sent so that no later edit replaces them. */
export async function takeBatch(db, limit) {
    const waiting = await db.all(
        `SELECT position, size FROM changes
        WHERE account = ${db.account} AND state != 'acknowledged' ${QUEUE_ORDER} LIMIT ${limit}`,
    );
    let size = 0;
    const fitting = waiting.filter((entry, index) => {
        size += entry.size;
        return index === 0 || size <= MAX_BATCH_SIZE;
    });
    if (fitting.length === 0) return [];
    const params = positionsOf(fitting);
    await db.run(
        `UPDATE changes SET state = 'sent', attempts = attempts + 1 WHERE position ${IN_LIST}`,
        params,
    );
    return parseEntries(
        await db.all(`${ENTRIES} WHERE position ${IN_LIST} ${QUEUE_ORDER}`, params),
    );
}

export async function markAcknowledged(db, entries) {
    await db.run(
        `UPDATE changes SET state = 'acknowledged' WHERE position ${IN_LIST}`,
        positionsOf(entries),
    );
    db.touch("changes");
}

/** Removes what the server has acknowledged, and returns [{ table, id }] of its records. */
export const dropAcknowledged = (db) =>
    db.all(
        `DELETE FROM changes WHERE account = ${db.account} AND state = 'acknowledged'
        RETURNING kind AS "table", recordId AS id`,
    );

/** A restored server may have forgotten what it acknowledged. */
export async function forgetAcknowledgements(db) {
    await db.run(
        `UPDATE changes SET state = 'sent' WHERE account = ${db.account} AND state = 'acknowledged'`,
    );
    db.touch("changes");
}

/** How many records have changes, or a collaborator's mark, that the server has not acknowledged. */
export async function countPending(db) {
    const { count } = await db.get(
        `SELECT count(*) AS count FROM (SELECT kind, recordId FROM changes
        WHERE account = ${db.account} AND state != 'acknowledged'
        UNION SELECT 'mark', id FROM recordedMarks WHERE account = ${db.account})`,
    );
    return count;
}

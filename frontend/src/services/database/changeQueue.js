import { MAX_PUSH_BYTES } from "../../../../domain/limits.js";
import { withSplices } from "../../../../domain/splices.js";
import { typedChildTables } from "../../../../domain/relations.js";
import { TABLE_NAMES } from "../../../../domain/tables.js";
import { IN_LIST } from "./database.js";

const ENTRIES = "SELECT position, state, change FROM changes JOIN changeBodies USING (position)";
const QUEUE_ORDER = "ORDER BY priority, position";
const ROOM_FOR_ENVELOPE = 4096;

const parseEntries = (rows) => rows.map((row) => ({ ...row, change: JSON.parse(row.change) }));

/** A change as the queue stores it: whole, in its short form if it has one, and its whole size. */
async function storedForms(db, change) {
    const whole = JSON.stringify(change);
    const short = await withSplices(change, db.sha256);
    const size = new TextEncoder().encode(whole).length;
    return { whole, short: short && JSON.stringify(short), size };
}

/**
 * A new parent leads. Its other changes come last, or it would choose a version that is still
 * deleted, or be deleted before its children arrive as unseen text.
 */
const priorityAhead = ({ table, payload }) =>
    !payload.createdAt && typedChildTables(table).length > 0
        ? -1
        : TABLE_NAMES.indexOf(table) - TABLE_NAMES.length - 1;

/** Adds changes at the end, or with `first` before all ordinary ones. */
export async function enqueueChanges(db, changes, { first = false } = {}) {
    if (changes.length === 0) return;
    const { last } = await db.get("SELECT coalesce(max(position), 0) AS last FROM changes");
    const forms = await Promise.all(changes.map((change) => storedForms(db, change)));
    const rows = changes.map(({ table, recordId }, index) => ({
        position: last + index + 1,
        account: db.account,
        kind: table,
        recordId,
        priority: first ? priorityAhead(changes[index]) : 0,
        size: forms[index].size,
        short: forms[index].short,
    }));
    await db.put("changes", rows);
    await db.put(
        "changeBodies",
        rows.map(({ position }, index) => ({ position, change: forms[index].whole })),
    );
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

export const isQueueEmpty = async (db) =>
    !(await db.get(`SELECT 1 FROM changes WHERE account = ${db.account} LIMIT 1`));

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
    const { whole, short, size } = await storedForms(db, change);
    await db.put("changeBodies", [{ position, change: whole }]);
    await db.run("UPDATE changes SET size = ?, short = ? WHERE position = ?", [
        size,
        short,
        position,
    ]);
    db.touch("changes");
}

/** These record ids, and those of the records whose queued changes refer to them, however far. */
export async function recordsWaitingFor(db, ids) {
    const rows = await db.all(
        `WITH RECURSIVE waiting (id) AS (
            SELECT value FROM json_each(?)
            UNION SELECT recordId FROM waiting, changes JOIN changeBodies USING (position)
            WHERE account = ${db.account} AND instr(change, waiting.id))
        SELECT id FROM waiting`,
        [JSON.stringify(ids)],
    );
    return rows.map(({ id }) => id);
}

const opOf = (entry) =>
    `(SELECT change ->> 'op' FROM changeBodies WHERE position = ${entry}.position)`;

// It can go ahead of earlier edits if the server has the record and no later edit undoes it.
const IS_LASTING_REMOVAL = `${opOf("changes")} != 'upsert'
    AND NOT EXISTS (SELECT 1 FROM changes AS other
        WHERE (other.account, other.kind, other.recordId) = (changes.account, changes.kind, changes.recordId)
        AND other.state != 'acknowledged' AND ${opOf("other")} = 'upsert'
        AND (other.position > changes.position OR 'null' = (SELECT data FROM bases
            WHERE (bases.account, bases.kind, bases.id) = (other.account, other.kind, other.recordId))))`;

/**
 * The next entries that fit in one push, marked as sent so that no later edit replaces them.
 * Changes come in their short forms unless `whole` is set. `except` lists record ids to leave out.
 */
export async function takeBatch(db, { limit, whole, except, removalsOnly }) {
    const body = "(SELECT change FROM changeBodies WHERE position = changes.position)";
    const rows = await db.all(
        `UPDATE changes SET state = 'sent', attempts = attempts + 1 WHERE position IN (
            SELECT position FROM (
                SELECT position, size, sum(size) OVER (${QUEUE_ORDER}) AS total FROM (
                    SELECT position, priority, size FROM changes
                    WHERE account = ${db.account} AND state != 'acknowledged'
                    AND recordId NOT ${IN_LIST} AND ${removalsOnly ? IS_LASTING_REMOVAL : 1}
                    ${QUEUE_ORDER} LIMIT ${limit}))
            WHERE total = size OR total <= ${MAX_PUSH_BYTES - ROOM_FOR_ENVELOPE})
        RETURNING position, priority, size, ${whole ? body : `coalesce(short, ${body})`} AS change`,
        [JSON.stringify(except)],
    );
    // RETURNING keeps no order.
    return parseEntries(rows.sort((a, b) => a.priority - b.priority || a.position - b.position));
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

export const hasChangesToSend = async (db) =>
    Boolean(
        await db.get(
            `SELECT 1 FROM changes WHERE account = ${db.account} AND state != 'acknowledged' LIMIT 1`,
        ),
    );

/** How many records have changes, or a collaborator's mark, that the server has not acknowledged. */
export async function countPending(db) {
    const { count } = await db.get(
        `SELECT count(*) AS count FROM (SELECT kind, recordId FROM changes
        WHERE account = ${db.account} AND state != 'acknowledged'
        UNION SELECT 'mark', id FROM recordedMarks WHERE account = ${db.account})`,
    );
    return count;
}

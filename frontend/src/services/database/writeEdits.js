import { changeId, layOver, stampAfter } from "../../../../domain/changes.js";
import { addsAgain, checkPayload, RuleError } from "../../../../domain/records.js";
import { editedParent, parentTable, typedChildTables } from "../../../../domain/relations.js";
import { TABLES, typedFields } from "../../../../domain/tables.js";
import { cleanText, nameKey } from "../../../../domain/text.js";
import { deviceId, noteSeenTexts } from "./authorship.js";
import { enqueueChanges, lastEntryFor, replaceEntry } from "./changeQueue.js";
import { IN_LIST } from "./database.js";
import { keepEarlierText } from "./history.js";
import { findRecords, listRecords, storeRecords } from "./records.js";

/** Touched by every write of the user's own, and by nothing that sync does. */
export const LOCAL_EDIT = "localEdit";

/** The message if a live record other than `id` already has this name. */
export function nameTakenError(table, liveRecords, { id, name }) {
    const twin = liveRecords.find(
        (other) => other.id !== id && nameKey(other.name) === nameKey(name),
    );
    return twin && `You already have a ${TABLES[table].noun} named “${twin.name.trim()}”.`;
}

async function checkRules(db, { table, id, op }, before, payload) {
    if (op !== "upsert" && before.builtInKey) {
        throw new RuleError("built_in", "A built-in status can be hidden, but not deleted.");
    }
    if (TABLES[table].uniqueName && payload.name !== undefined) {
        const message = nameTakenError(table, await listRecords(db, table), { id, ...payload });
        if (message) throw new RuleError("name_taken", message, "name");
    }
}

/**
 * A delete competes with the edits of its record's children, so each must beat the other when seen.
 * Reads them for a whole run, and gives the function from an edit to its rivals' stamps.
 */
async function readRivals(db, table, edits, records) {
    async function latest(from, key, column, ids) {
        if (ids.length === 0) return new Map();
        const rows = await db.all(
            `SELECT ${key} AS id, max(${column}) AS stamp FROM ${from}
            WHERE account = ${db.account} AND ${key} ${IN_LIST} GROUP BY ${key}`,
            [JSON.stringify([...new Set(ids)])],
        );
        return new Map(rows.map(({ id, stamp }) => [id, stamp]));
    }
    const deletedIds = edits.filter(({ op }) => op === "delete").map(({ id }) => id);
    const childEdits = [];
    for (const child of typedChildTables(table))
        childEdits.push(await latest(child, TABLES[child].parent, "updatedAt", deletedIds));
    const parentOf = (record) => editedParent(table, record)?.[1];
    const known = [...records.values(), ...edits.map(({ payload }) => payload)];
    const parentIds = known.map(parentOf).filter(Boolean);
    const parentDeletes = await latest(parentTable(table), "id", "deletedAt", parentIds);
    return ({ id, op }, record) => [
        ...(op === "delete" ? childEdits.map((stamps) => stamps.get(id)) : []),
        parentDeletes.get(parentOf(record)),
    ];
}

async function buildChange(db, edit, before, rivalsOf) {
    const { table, id, op } = edit;
    const payload =
        op === "upsert" ? checkPayload(table, edit.payload ?? {}, { creating: !before }) : {};
    // Naming its campaign and idea again is what tells a re-added item from a dragged one.
    for (const [name, { fixed }] of Object.entries(TABLES[table].fields)) {
        if (fixed && edit.payload?.[name]) payload[name] ??= before[name] ?? edit.payload[name];
    }
    await checkRules(db, edit, before, payload);
    const rivals = rivalsOf(edit, before ?? payload);
    const updatedAt = stampAfter(edit.at ?? db.clock(), [before?.updatedAt, ...rivals]);
    if (!before) payload.createdAt = edit.createdAt ?? updatedAt;
    const was = {};
    for (const field of typedFields(table).filter((name) => name in payload)) {
        was[field] = cleanText(edit.was?.[field] ?? before?.[field] ?? "");
    }
    return {
        id: changeId(db.clock(), db.newId()),
        table,
        recordId: id,
        op,
        updatedAt,
        payload,
        was,
    };
}

/** Folds a run of autosaves into one change, unless the earlier one may have reached the server. */
async function joinLastChange(db, change) {
    const fields = Object.keys(change.payload);
    if (fields.length === 0 || !fields.every((field) => field in change.was)) return false;
    const last = await lastEntryFor(db, change.table, change.recordId);
    const continuesIt =
        last?.state === "queued" &&
        Object.keys(last.change.payload).length === fields.length &&
        fields.every((field) => last.change.payload[field] === change.was[field]);
    if (continuesIt) await replaceEntry(db, last, { ...change, was: last.change.was });
    return continuesIt;
}

async function writeRun(db, table, edits) {
    const ids = edits.map((edit) => edit.id);
    const records = await findRecords(db, table, ids);
    const rivalsOf = await readRivals(db, table, edits, records);
    const changes = [];
    const written = new Map();
    const removed = new Map();
    let device;
    for (const edit of edits) {
        const stored = written.get(edit.id) ?? records.get(edit.id) ?? null;
        const before = stored?.purged && addsAgain(table, edit.payload) ? null : stored;
        if (!before && edit.op !== "upsert") continue;
        const change = await buildChange(db, edit, before, rivalsOf);
        const after = layOver(before, change);
        if (Object.keys(change.was).length > 0) change.device = device ??= await deviceId(db);
        if (before && !after.purged) {
            await keepEarlierText(db, table, before, after, { always: edit.keepEarlierText });
        }
        // A chosen text keeps its place in the queue, behind the delete of the copy that it came from.
        const mayJoin = !written.has(edit.id) && !edit.keepEarlierText;
        if (!mayJoin || !(await joinLastChange(db, change))) changes.push(change);
        if (edit.op !== "upsert") removed.set(edit.id, before);
        written.set(edit.id, after);
    }
    await noteSeenTexts(db, table, changes, removed);
    await db.run(
        `INSERT OR IGNORE INTO bases SELECT ${db.account}, ?, edited.value, coalesce(
            (SELECT data FROM ${table} WHERE account = ${db.account} AND id = edited.value), 'null')
        FROM json_each(?) AS edited`,
        [table, JSON.stringify([...written.keys()])],
    );
    await enqueueChanges(db, changes);
    await storeRecords(db, table, [...written.values()]);
    db.touch(LOCAL_EDIT);
}

/**
 * The one write path: stores edits and queues their changes, inside the caller's transaction.
 * An edit is { table, id, op = "upsert", payload }; an editor adds `was` and `at`, the time of the
 * last keystroke, and an import `createdAt`. Throws a RuleError for one that breaks a rule.
 */
export async function writeEdits(db, edits) {
    let run = [];
    for (const [index, edit] of edits.entries()) {
        run.push({ op: "upsert", ...edit });
        if (edits[index + 1]?.table !== edit.table) {
            await writeRun(db, edit.table, run);
            run = [];
        }
    }
}

import { textsOf } from "../../../../domain/history.js";
import { editedParent, parentTable, TYPED_TABLES } from "../../../../domain/relations.js";
import { TABLES, typedFields } from "../../../../domain/tables.js";
import { findDeviceId } from "../database/authorship.js";
import { IN_LIST } from "../database/database.js";
import { keepTexts } from "../database/history.js";
import { findRecord, listRecords } from "../database/records.js";
import { writeEdits } from "../database/writeEdits.js";
import { keepBoth } from "./keepBoth.js";

const CHILD_TABLES = TYPED_TABLES.filter(parentTable);

/** Live copies, newest first: all, or those of one record and, for an idea, of its children. */
const listCopies = (db, id) =>
    listRecords(db, "conflicts", {
        orderBy: "createdAt DESC, id",
        ...(id && {
            where: `recordId IN (SELECT ? ${CHILD_TABLES.map(
                (table) => `UNION ALL SELECT id FROM ${table}
                WHERE account = ${db.account} AND ${TABLES[table].parent} = ?`,
            ).join(" ")})`,
            params: Array(CHILD_TABLES.length + 1).fill(id),
        }),
    });

/** Of one record's copies, those that are settled with `first`: one a field, of the same two devices. */
function settledTogether(first, copies) {
    const isOfPair = ({ device, lostTo }) =>
        device === first.device || (device === first.lostTo && lostTo === first.device);
    return typedFields(first.table).flatMap(
        (field) => [first, ...copies].find((copy) => copy.field === field && isOfPair(copy)) ?? [],
    );
}

/** The last text to win each field of these records, by "id field". A settled copy still tells. */
async function readWinners(db, recordIds) {
    const rows = await db.all(
        `SELECT recordId || ' ' || (data ->> 'field') AS place, data ->> 'lostTo' AS device,
            max(data ->> 'lostAt') AS at
        FROM conflicts WHERE account = ${db.account} AND recordId ${IN_LIST} GROUP BY place`,
        [JSON.stringify(recordIds)],
    );
    return new Map(rows.map((row) => [row.place, row]));
}

/** Who wrote each side of a copy's field, and when: { here, at }. Older copies do not say. */
function authorsOf(copy, winners, thisDevice) {
    const { device, at } = winners.get(`${copy.recordId} ${copy.field}`);
    return {
        current: { here: at ? device === thisDevice : null, at },
        other: { here: copy.lostAt ? copy.device === thisDevice : null, at: copy.createdAt },
    };
}

/**
 * One entry for each live record that has kept copies: { table, record, idea, copies, waiting }.
 * `copies` are to be settled now, each with its `authors`, and `waiting` counts a third device's.
 * With an id, only that record's entry and, for an idea, its children's.
 */
export async function listConflicts(db, id) {
    const byRecord = new Map();
    for (const copy of await listCopies(db, id))
        byRecord.set(copy.recordId, [...(byRecord.get(copy.recordId) ?? []), copy]);
    if (byRecord.size === 0) return [];
    const thisDevice = await findDeviceId(db);
    const winners = await readWinners(db, [...byRecord.keys()]);

    const conflicts = [];
    for (const all of byRecord.values()) {
        const [{ table, recordId }] = all;
        const record = await findRecord(db, table, recordId);
        if (!record || record.deletedAt) continue;
        const parent = editedParent(table, record);
        const idea = parent && (await findRecord(db, ...parent));
        if (idea?.deletedAt) continue;
        const copies = settledTogether(all[0], all).map((copy) => ({
            ...copy,
            authors: authorsOf(copy, winners, thisDevice),
        }));
        conflicts.push({ table, record, idea, copies, waiting: all.length - copies.length });
    }
    return conflicts;
}

export const textsOfCopies = (copies) =>
    Object.fromEntries(copies.map(({ field, text }) => [field, text]));

/** The edit that takes another back: a change to the record, or the making of a second one. */
function reverse({ table, id, payload }, record) {
    if (id !== record.id) return { table, id, op: "delete" };
    const earlier = Object.keys(payload).map((field) => [field, record[field]]);
    return { table, id, payload: Object.fromEntries(earlier), keepEarlierText: true };
}

/**
 * Settles a copy and those that go with it, by keeping the "current" text, the "other" one, or "both".
 * The text that is not kept goes to History. Resolves with a function that undoes it.
 */
export const settleConflict = (workspace, copy, keep) =>
    workspace.transact(async (db) => {
        const { table, recordId: id } = copy;
        const record = await findRecord(db, table, id);
        const own = (await listCopies(db, id)).filter(({ recordId }) => recordId === id);
        const copies = settledTogether(copy, own);
        const other = textsOfCopies(copies);

        let edits = [];
        if (keep === "both") edits = await keepBoth(db, record, copies);
        else if (keep === "other") edits = [{ table, id, payload: other, keepEarlierText: true }];
        else
            await keepTexts(
                db,
                [{ id, texts: { ...textsOf(table, record), ...other } }],
                "conflict",
            );
        const onCopies = (edit) =>
            copies.map(({ id, text }) => ({ table: "conflicts", id, ...edit(text) }));
        await writeEdits(db, [...onCopies(() => ({ op: "delete" })), ...edits]);

        return () =>
            workspace.write([
                ...edits.map((edit) => reverse(edit, record)),
                ...onCopies((text) => ({ payload: { text } })),
            ]);
    });

import { childTables } from "../../../../domain/relations.js";
import { TABLES } from "../../../../domain/tables.js";
import {
    RESTORABLE_TABLES,
    toFingerprint,
    writtenFields,
    writtenText,
} from "../../../../domain/writtenText.js";
import { IN_LIST } from "./database.js";
import { bases } from "./keyedRows.js";
import { parseRecords } from "./records.js";

// What a change says about its author: which device wrote a text, and which texts a delete had seen.

const RECORDS_AT_ONCE = 100;

/** This device's id, or undefined if it has typed nothing yet. */
export const findDeviceId = async (db) =>
    (await db.get(`SELECT id FROM deviceIds WHERE account = ${db.account}`))?.id;

export async function deviceId(db) {
    const id = await findDeviceId(db);
    if (id) return id;
    await db.put("deviceIds", [{ account: db.account, id: db.newId() }]);
    return findDeviceId(db);
}

/** Adds the fingerprint of each record, and of all below it, to the list that `lists` has for its id. */
async function addFingerprints(db, table, records, lists) {
    if (records.length === 0) return;
    const ids = records.map(({ id }) => id);
    // A delete can overtake queued edits, and then meets the text from before them.
    const pulled = [...(await bases.find(db, table, ids)).values()].filter(Boolean);
    await Promise.all(
        [...records, ...pulled].map(async (record) => {
            const text = writtenText(table, record);
            const hash = text && (await db.sha256(text));
            if (hash) lists.get(record.id).push(toFingerprint(hash));
        }),
    );

    for (const child of childTables(table).filter((name) => writtenFields(name).length > 0)) {
        const { parent } = TABLES[child];
        // A settled copy has no text, and its index leads with `deletedAt`.
        const live = child === "conflicts" ? "AND deletedAt IS NULL" : "";
        const rows = await db.all(
            `SELECT data FROM ${child} WHERE account = ${db.account} ${live} AND ${parent} ${IN_LIST}`,
            [JSON.stringify(ids)],
        );
        const children = parseRecords(child, rows);
        const theirLists = new Map(
            children.map((record) => [record.id, lists.get(record[parent])]),
        );
        await addFingerprints(db, child, children, theirLists);
    }
}

/** Gives each delete and purge among a table's changes its `seen`. `records` is a Map by id. */
export async function noteSeenTexts(db, table, changes, records) {
    if (!RESTORABLE_TABLES.includes(table)) return;
    const removals = changes.filter(({ op }) => op !== "upsert");
    const lists = new Map(removals.map(({ recordId }) => [recordId, []]));
    const removed = [...lists.keys()].map((id) => records.get(id));
    while (removed.length > 0)
        await addFingerprints(db, table, removed.splice(0, RECORDS_AT_ONCE), lists);
    for (const change of removals) change.seen = lists.get(change.recordId).join(" ");
}

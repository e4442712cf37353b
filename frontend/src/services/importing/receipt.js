import { parentTable } from "../../../../domain/relations.js";
import { TABLES } from "../../../../domain/tables.js";
import { parseRows } from "../database/records.js";

// What the last import on this device has stored. It is written with each batch, so that Undo
// still works, and an interruption shows, after the app has closed.

export const RECEIPT = "importReceipt";

async function append(db, data) {
    await db.run(`INSERT INTO ${RECEIPT} (account, data) VALUES (${db.account}, ?)`, [
        JSON.stringify(data),
    ]);
    db.touch(RECEIPT);
}

export async function clearReceipt(db) {
    await db.run(`DELETE FROM ${RECEIPT} WHERE account = ${db.account}`);
    db.touch(RECEIPT);
}

/** { name, at, ideas, finished } of the last import, or null. */
export async function readSummary(db) {
    const row = await db.get(
        `SELECT max(data ->> 'name') AS name, max(data ->> 'at') AS at, total(data ->> 'ideas') AS ideas,
            total(data ->> 'units') AS units, max(data ->> 'expected') AS expected
        FROM ${RECEIPT} WHERE account = ${db.account}`,
    );
    return row.name === null ? null : { ...row, finished: row.units >= row.expected };
}

/** Finishing an interrupted import adds to its receipt, so that Undo removes both parts. */
export async function startReceipt(db, { name, units }) {
    const last = await readSummary(db);
    const resumes = last?.name === name && !last.finished;
    if (!resumes) await clearReceipt(db);
    else
        await db.run(
            `UPDATE ${RECEIPT} SET data = json_remove(data, '$.expected') WHERE account = ${db.account}`,
        );
    const expected = units.length + (resumes ? last.units : 0);
    await append(db, { name, expected, at: new Date(db.clock()).toISOString() });
}

export async function addToReceipt(db, { edits, looks = [], drafts = [], units = 0 }) {
    const made = new Set(edits.map(({ id }) => id));
    // Removing a record removes those that live and die with it.
    const roots = edits.filter(
        ({ table, payload }) => !(parentTable(table) && made.has(payload[TABLES[table].parent])),
    );
    await append(db, {
        units,
        ideas: edits.filter(({ table }) => table === "ideas").length,
        storedBy: new Date(db.clock()).toISOString(),
        made: roots.map(({ table, id }) => [table, id]),
        looks: looks.flatMap(({ table, id, before }) =>
            before ? [{ table, id, payload: before }] : [],
        ),
        drafts: drafts.map(({ table, id, texts }) => ({ table, id, texts })),
    });
}

/** Each stored batch as { position, storedBy, made, looks, drafts }, the last first. */
export async function readBatches(db) {
    const rows = await db.all(
        `SELECT position, data FROM ${RECEIPT}
        WHERE account = ${db.account} AND data ->> 'storedBy' IS NOT NULL ORDER BY position DESC`,
    );
    return parseRows(rows).map((batch, index) => ({ ...batch, position: rows[index].position }));
}

export async function forgetBatch(db, { position }) {
    await db.run(`DELETE FROM ${RECEIPT} WHERE position = ?`, [position]);
    db.touch(RECEIPT);
}

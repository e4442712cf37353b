import { withInitials } from "../../../../domain/records.js";
import { IN_LIST } from "./database.js";
import { parseRows } from "./records.js";

/** Access to a device table that holds one JSON value for a record, by its table and id. */
function keyedRows(name) {
    const owned = (db) => `FROM ${name} WHERE account = ${db.account}`;
    const matching = (db) => `${owned(db)} AND kind = ? AND id ${IN_LIST}`;
    return {
        list: async (db) => parseRows(await db.all(`SELECT data ${owned(db)} ORDER BY rowid DESC`)),
        async find(db, table, ids) {
            if (ids.length === 0) return new Map();
            const rows = await db.all(`SELECT id, data ${matching(db)}`, [
                table,
                JSON.stringify(ids),
            ]);
            return new Map(rows.map(({ id, data }) => [id, JSON.parse(data)]));
        },
        /** `values` is a Map by id. */
        async put(db, kind, values) {
            if (values.size === 0) return;
            const { account } = db;
            await db.put(
                name,
                [...values].map(([id, value]) => ({
                    account,
                    kind,
                    id,
                    data: JSON.stringify(value),
                })),
            );
            db.touch(name);
        },
        async remove(db, table, ids) {
            if (ids.length === 0) return;
            await db.run(`DELETE ${matching(db)}`, [table, JSON.stringify(ids)]);
            db.touch(name);
        },
    };
}

/** The last pulled state of each record that has queued changes; null for one not pulled yet. */
export const bases = keyedRows("bases");

/** Records as they were last pulled, `changedAt` included: a Map by id, with null for a new one. */
export async function findPulled(db, table, ids) {
    const rows = await db.all(
        `SELECT id, coalesce((SELECT data FROM bases WHERE account = ${db.account} AND kind = ?
            AND id = shown.id), data) AS data
        FROM ${table} AS shown WHERE account = ${db.account} AND id ${IN_LIST}`,
        [table, JSON.stringify(ids)],
    );
    return new Map(rows.map(({ id, data }) => [id, withInitials(table, JSON.parse(data))]));
}

/** Typed text that cannot be queued yet. */
export const drafts = keyedRows("drafts");

/** Changes that the server refused, with their text. */
export const rejections = keyedRows("rejections");

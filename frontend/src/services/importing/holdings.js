import { v5 } from "uuid";
import { TABLE_NAMES, TABLES } from "../../../../domain/tables.js";
import { drafts, rejections } from "../database/keyedRows.js";
import { listRecords } from "../database/records.js";

async function liveness(db, table) {
    const { rows } = await db.get(
        `SELECT json_group_object(id, deletedAt IS NULL) AS rows FROM ${table}
        WHERE account = ${db.account}`,
    );
    return new Map(Object.entries(JSON.parse(rows)));
}

// A file is planned for each preview and again for the import, and hashing is most of that.
const knownIds = new WeakMap();

function idFor(workspace, name) {
    const ids = knownIds.get(workspace) ?? new Map();
    if (!ids.has(name))
        knownIds.set(workspace, ids.set(name, v5(`${workspace.userId}:${name}`, v5.URL)));
    return ids.get(name);
}

/** What the workspace holds already, which is all that planning an import needs to know of it. */
export const readHoldings = (workspace) =>
    workspace.read(async (db) => {
        const [isLive, named] = [{}, {}];
        for (const table of TABLE_NAMES) {
            isLive[table] = await liveness(db, table);
            if (TABLES[table].uniqueName) named[table] = await listRecords(db, table);
        }
        const unsaved = [...(await drafts.list(db)), ...(await rejections.list(db))];
        return {
            now: workspace.clock(),
            /** The live records of each table with unique names. */
            named,
            unsavedIds: new Set(unsaved.map(({ id }) => id)),
            has: (table, id) => Boolean(isLive[table].get(id)),
            /**
             * The { id, here } of the record that `key` stands for. The id is the same on each of the
             * account's devices, so importing again finds it. A deleted record's id is never reused.
             */
            place(table, key) {
                for (let attempt = 0; ; attempt++) {
                    const id = idFor(workspace, `${table}:${attempt}:${key}`);
                    const live = isLive[table].get(id);
                    if (live !== 0) return { id, here: live === 1 };
                }
            },
        };
    });

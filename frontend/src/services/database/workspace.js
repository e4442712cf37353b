import { TABLES_ID } from "../../../../domain/schema.js";
import { findRecord, listRecords } from "./records.js";
import { writeEdits } from "./writeEdits.js";

const FRESH_SYNC_STATE = {
    cursor: null,
    clockOffset: 0,
    caughtUp: false,
    recovering: false,
    tablesId: TABLES_ID,
};

async function findOrAddAccount(database, userId) {
    const find = (db) => db.get("SELECT id, syncState FROM accounts WHERE userId = ?", [userId]);
    const account = await database.read(find);
    if (account) return account;
    return database.transact(async (db) => {
        await db.put("accounts", [{ userId, syncState: JSON.stringify(FRESH_SYNC_STATE) }]);
        return find(db);
    });
}

/** The names of the tables that have an `account` column. */
export async function accountTables(db) {
    const tables = await db.all(
        `SELECT tables.name FROM sqlite_master AS tables, pragma_table_info(tables.name) AS columns
        WHERE tables.type = 'table' AND columns.name = 'account'`,
    );
    return tables.map(({ name }) => name);
}

export async function eraseAccount(db, account = db.account) {
    for (const table of await accountTables(db))
        await db.run(`DELETE FROM ${table} WHERE account = ${account}`);
    await db.run(`DELETE FROM accounts WHERE id = ${account}`);
}

/**
 * One account's part of the device database.
 *
 * `read` and `transact` hand their task a `db` with the SQL calls and `account`, the number that
 * every query must filter by. A task must use only that `db`: calling the workspace from inside
 * one waits for ever. A transaction names what it changed with `db.touch(table)`.
 */
export async function openWorkspace({ database, userId, now, newId, sha256 }) {
    const { id: account, syncState: storedState } = await findOrAddAccount(database, userId);
    const listeners = new Set();
    let syncState = JSON.parse(storedState);
    let erased = false;

    const clock = () => now() + syncState.clockOffset;
    const read = (task) => database.read((sql) => task({ ...sql, account, syncState }));

    async function transact(task) {
        const touched = new Set();
        let savedState;
        const result = await database.transact((sql) => {
            if (erased) throw new Error("This account is no longer signed in on this device.");
            async function saveSyncState(changes) {
                const state = { ...syncState, ...changes };
                // A pull that brings nothing should not write to disk.
                if (JSON.stringify(state) === JSON.stringify(syncState)) return;
                savedState = state;
                await sql.run(`UPDATE accounts SET syncState = ? WHERE id = ${account}`, [
                    JSON.stringify(savedState),
                ]);
                touched.add("syncState");
            }
            const touch = (table) => touched.add(table);
            return task({ ...sql, account, syncState, clock, newId, sha256, touch, saveSyncState });
        });
        syncState = savedState ?? syncState;
        if (touched.size > 0) listeners.forEach((listener) => listener(touched));
        return result;
    }

    const write = (edits) => transact((db) => writeEdits(db, edits));

    return {
        userId,
        now,
        newId,
        /** The device's time, corrected by the server's. */
        clock,
        getSyncState: () => syncState,
        read,
        transact,
        write,
        find: (table, id) => read((db) => findRecord(db, table, id)),
        list: (table, options) => read((db) => listRecords(db, table, options)),
        async create(table, payload) {
            const id = newId();
            await write([{ table, id, payload }]);
            return id;
        },
        update: (table, id, payload) => write([{ table, id, payload }]),
        remove: (table, id) => write([{ table, id, op: "delete" }]),
        /** Calls the listener after each commit with the Set of tables that it changed. */
        subscribe(listener) {
            listeners.add(listener);
            return () => listeners.delete(listener);
        },
        /** Removes the account's rows from every table that has an `account` column. */
        async erase() {
            await transact(eraseAccount);
            erased = true;
        },
    };
}

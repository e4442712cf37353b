import { replaceEpoch } from "../../backend/app/database/syncState.js";

const OWNED_TABLES = ["records", "commits", "applied_changes"];

/**
 * Copies an account's rows, on either database, and gives the function that puts them back. With
 * `announced`, that also starts a new epoch, as the restore command does.
 */
export async function takeSnapshot(server, { user }) {
    const { db } = server.app.services;
    const rowsOf = (table, column) => db.selectFrom(table).selectAll().where(column, "=", user.id);
    const account = await rowsOf("users", "id").executeTakeFirst();
    const copies = [];
    for (const table of OWNED_TABLES)
        copies.push([table, await rowsOf(table, "owner_id").execute()]);

    return async function putBack({ announced = true } = {}) {
        await db.updateTable("users").set(account).where("id", "=", user.id).execute();
        for (const [table, rows] of copies) {
            await db.deleteFrom(table).where("owner_id", "=", user.id).execute();
            if (rows.length > 0) await db.insertInto(table).values(rows).execute();
        }
        if (announced) await replaceEpoch(db);
    };
}

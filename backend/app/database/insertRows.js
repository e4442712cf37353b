import { CompiledQuery } from "kysely";
import { batchesOf } from "./batches.js";
import { isEmbedded } from "./connection.js";

/**
 * Inserts objects of one shape, with `onConflict` as the statement's last clause. It writes the SQL
 * itself, because the query builder takes about as long over many rows as the database does.
 */
export async function insertRows(db, table, rows, onConflict = "") {
    const embedded = isEmbedded(db);
    for (const batch of batchesOf(rows)) {
        const columns = Object.keys(batch[0]);
        const values = [];
        const slotFor = (value) => {
            values.push(value);
            return embedded ? "?" : `$${values.length}`;
        };
        const slots = batch.map((row) => `(${columns.map((column) => slotFor(row[column]))})`);
        const statement = `insert into ${table} (${columns}) values ${slots} ${onConflict}`;
        await db.executeQuery(CompiledQuery.raw(statement, values));
    }
}

import { sql } from "kysely";
import { isEmbedded } from "./connection.js";

/** Every other row of the account goes with its user, by cascade. */
export async function deleteUser(trx, userId) {
    await trx.deleteFrom("users").where("id", "=", userId).execute();
    await trx
        .insertInto("erasures")
        .values({ user_id: userId })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
}

export async function signInSubjectsOf(db, userId) {
    const rows = await db
        .selectFrom("identities")
        .select("subject")
        .where("user_id", "=", userId)
        .execute();
    return rows.map(({ subject }) => subject);
}

export async function unfinishedErasures(db) {
    const rows = await db.selectFrom("erasures").select("user_id").execute();
    return rows.map((row) => row.user_id);
}

async function emptyLog(db) {
    const { rows } = await sql`pragma wal_checkpoint(truncate)`.execute(db);
    if (rows[0].busy) throw new Error("The database is being read, so its log was not emptied.");
}

/** Rewrites the embedded database without the bytes of deleted rows. PostgreSQL vacuums itself. */
export async function finishErasures(db, userIds) {
    const embedded = isEmbedded(db);
    if (embedded) {
        // secure_delete alone misses the copies that a row leaves when it moves between pages.
        await sql`vacuum`.execute(db);
        await emptyLog(db);
    }
    await db.deleteFrom("erasures").where("user_id", "in", userIds).execute();
    if (embedded) await emptyLog(db);
}

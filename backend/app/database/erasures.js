import { batchesOf } from "./batches.js";
import { recordsOf } from "./records.js";

const STEP = { rows: 500, bytes: 2 ** 20 };

/** Ends every way into an account and its teams. What it holds is then deleted step by step. */
export async function closeAccount(trx, userId, now) {
    for (const table of ["sessions", "identities", "one_time_secrets"]) {
        await trx.deleteFrom(table).where("user_id", "=", userId).execute();
    }
    for (const column of ["owner_id", "member_id"]) {
        await trx.deleteFrom("memberships").where(column, "=", userId).execute();
    }
    await trx
        .insertInto("erasures")
        .values({ user_id: userId, deleted_at: now })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
}

async function deleteSomeRecords(db, ownerId) {
    let bytes = 0;
    const sizes = await recordsOf(db, ownerId).sizesAfter(0, STEP.rows);
    const last = sizes.find(({ size }) => (bytes += size) >= STEP.bytes) ?? sizes.at(-1);
    if (!last) return false;
    await db
        .deleteFrom("records")
        .where("owner_id", "=", ownerId)
        .where("number", "<=", last.number)
        .execute();
    return true;
}

const deleteSomeRows = (table, key) => async (db, ownerId) => {
    const some = db.selectFrom(table).select(key).where("owner_id", "=", ownerId).limit(STEP.rows);
    const { numDeletedRows } = await db
        .deleteFrom(table)
        .where("owner_id", "=", ownerId)
        .where(key, "in", some)
        .executeTakeFirst();
    return numDeletedRows > 0;
};

/** For each table that grows with an account: deletes some rows, and says if there were any. */
export const DELETION_STEPS = [
    deleteSomeRecords,
    deleteSomeRows("applied_changes", "id"),
    deleteSomeRows("commits", "first_number"),
];

/** Every other row of the account goes with its user, by cascade. */
export const deleteUser = (db, userId) => db.deleteFrom("users").where("id", "=", userId).execute();

export async function signInSubjectsOf(db, userId) {
    const rows = await db
        .selectFrom("identities")
        .select("subject")
        .where("user_id", "=", userId)
        .execute();
    return rows.map(({ subject }) => subject);
}

/** Deleted accounts whose bytes may still be on disk, earliest first. */
export const unfinishedErasures = (db) =>
    db
        .selectFrom("erasures")
        .select(["user_id as userId", "deleted_at as deletedAt"])
        .orderBy("deleted_at")
        .execute();

export async function forgetErasures(db, userIds) {
    for (const batch of batchesOf(userIds)) {
        await db.deleteFrom("erasures").where("user_id", "in", batch).execute();
    }
}

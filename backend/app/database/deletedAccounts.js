import { hash } from "node:crypto";

// Only a hash of the id stays, which is enough to answer a device that already knows the id.

export const noteDeletedAccount = (trx, userId) =>
    trx
        .insertInto("deleted_accounts")
        .values({ id_hash: hash("sha256", userId) })
        .onConflict((conflict) => conflict.doNothing())
        .execute();

/** "exists", "deleted", or "unknown" for one that this database never had. */
export async function findAccountState(db, userId) {
    const has = (table, column, value) =>
        db.selectFrom(table).select(column).where(column, "=", value).executeTakeFirst();
    // In this order, since a deletion may commit between the two.
    const exists = await has("users", "id", userId);
    if (await has("deleted_accounts", "id_hash", hash("sha256", userId))) return "deleted";
    return exists ? "exists" : "unknown";
}

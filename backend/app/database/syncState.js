import { randomUUID } from "node:crypto";
import { insertRows } from "./insertRows.js";

/** Holds the owner's row until the transaction ends, and reads their counter. */
export async function lockCounter(trx, ownerId) {
    const row = await trx
        .updateTable("users")
        .set(({ ref }) => ({ change_counter: ref("change_counter") }))
        .where("id", "=", ownerId)
        .returning("change_counter")
        .executeTakeFirst();
    return row?.change_counter;
}

export const setCounter = (trx, ownerId, counter) =>
    trx.updateTable("users").set({ change_counter: counter }).where("id", "=", ownerId).execute();

export const readPosition = (db, ownerId) =>
    db
        .selectFrom(["users", "epoch"])
        .select(["users.change_counter as counter", "epoch.id as epoch"])
        .where("users.id", "=", ownerId)
        .executeTakeFirst();

export const replaceEpoch = (db) => db.updateTable("epoch").set({ id: randomUUID() }).execute();

/** Which of these change ids were applied before. */
export async function findApplied(db, ownerId, ids) {
    if (ids.length === 0) return new Set();
    const rows = await db
        .selectFrom("applied_changes")
        .select("id")
        .where("owner_id", "=", ownerId)
        .where("id", "in", ids)
        .execute();
    return new Set(rows.map(({ id }) => id));
}

export function rememberApplied(db, ownerId, ids, now) {
    const rows = ids.map((id) => ({ owner_id: ownerId, id, applied_at: now }));
    return insertRows(db, "applied_changes", rows);
}

export const forgetAppliedBefore = (db, time) =>
    db.deleteFrom("applied_changes").where("applied_at", "<", time).execute();

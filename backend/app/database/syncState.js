import { randomUUID } from "node:crypto";
import { insertRows } from "./insertRows.js";

const CHANGE_IDS_KEPT = 100_000;
const TRIM_EVERY = 10_000;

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

/** A change that stores nothing counts against no quota, so an owner's ids have a limit of their own. */
async function trimApplied(db, ownerId, added) {
    const user = db.updateTable("users").where("id", "=", ownerId);
    const { untrimmed } = await user
        .set((eb) => ({ untrimmed_changes: eb("untrimmed_changes", "+", added) }))
        .returning("untrimmed_changes as untrimmed")
        .executeTakeFirst();
    if (untrimmed < TRIM_EVERY) return;
    const oldestKept = db
        .selectFrom("applied_changes")
        .select("applied_at")
        .where("owner_id", "=", ownerId)
        .orderBy("applied_at", "desc")
        .limit(1)
        .offset(CHANGE_IDS_KEPT - 1);
    await db
        .deleteFrom("applied_changes")
        .where("owner_id", "=", ownerId)
        .where("applied_at", "<", oldestKept)
        .execute();
    await user.set({ untrimmed_changes: 0 }).execute();
}

export async function rememberApplied(db, ownerId, ids, now) {
    if (ids.length === 0) return;
    const rows = ids.map((id) => ({ owner_id: ownerId, id, applied_at: now }));
    await insertRows(db, "applied_changes", rows);
    await trimApplied(db, ownerId, ids.length);
}

export const forgetAppliedBefore = (db, time) =>
    db.deleteFrom("applied_changes").where("applied_at", "<", time).execute();

import { batchesOf } from "./batches.js";

// Each transaction that changes an owner's records leaves its first number and its time. Those
// times name the database's history, so that one which was put back can be told from it.

export const COMMITS_KEPT = 365 * 24 * 60 * 60 * 1000;

// So that no account can fill the disk with them.
const NUMBERS_KEPT = 200_000;

const commitsOf = (db, ownerId) =>
    db.selectFrom("commits").select("at").where("owner_id", "=", ownerId);

/** The time of the commit that gave out a number, or 0 if none is on record. */
export async function commitTimeAt(db, ownerId, number) {
    const row = await commitsOf(db, ownerId)
        .where("first_number", "<=", number)
        .orderBy("first_number", "desc")
        .limit(1)
        .executeTakeFirst();
    return row?.at ?? 0;
}

/** Logs a commit of the numbers after `counter`, and gives its time, which always rises. */
export async function addCommit(trx, ownerId, counter, now) {
    const at = Math.max(now, (await commitTimeAt(trx, ownerId, counter)) + 1);
    await trx
        .insertInto("commits")
        .values({ owner_id: ownerId, first_number: counter + 1, at })
        .execute();
    await trx
        .deleteFrom("commits")
        .where("owner_id", "=", ownerId)
        .where("first_number", "<", counter - NUMBERS_KEPT)
        .execute();
    return at;
}

/** Gives the test of whether one of these times is that of a commit in this database's history. */
export async function findOwnCommits(db, ownerId, times, now) {
    const found = new Set();
    for (const batch of batchesOf([...new Set(times)])) {
        const rows = await commitsOf(db, ownerId).where("at", "in", batch).execute();
        for (const { at } of rows) found.add(at);
    }
    return (time) => found.has(time) || time < now - COMMITS_KEPT;
}

export const forgetCommitsBefore = (db, time) =>
    db.deleteFrom("commits").where("at", "<", time).execute();

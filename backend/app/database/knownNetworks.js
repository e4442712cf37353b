const TABLE = "known_networks";
const KEPT_PER_USER = 50;

export const isKnownNetwork = (db, key) =>
    db.selectFrom(TABLE).select("key").where("key", "=", key).executeTakeFirst().then(Boolean);

export const forgetNetworksOf = (db, userId) =>
    db.deleteFrom(TABLE).where("user_id", "=", userId).execute();

/** Notes that a user signed in from somewhere, and forgets all but their latest places. */
export async function rememberNetwork(db, { key, userId, now }) {
    await db
        .insertInto(TABLE)
        .values({ key, user_id: userId, seen_at: now })
        .onConflict((conflict) => conflict.column("key").doUpdateSet({ seen_at: now }))
        .execute();
    const latest = db
        .selectFrom(TABLE)
        .select("key")
        .where("user_id", "=", userId)
        .orderBy("seen_at", "desc")
        .limit(KEPT_PER_USER);
    await db
        .deleteFrom(TABLE)
        .where("user_id", "=", userId)
        .where("key", "not in", latest)
        .execute();
}

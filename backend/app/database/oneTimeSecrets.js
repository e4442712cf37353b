const TABLE = "one_time_secrets";

const rowOf = ({ key, userId = null, data = {}, expiresAt }) => ({
    key,
    user_id: userId,
    json: JSON.stringify(data),
    tries: 0,
    expires_at: expiresAt,
});

const dataOf = (row) => row && JSON.parse(row.json);

/** Stores { key, userId?, data?, expiresAt }, in place of any secret with that key. */
export function putSecret(db, secret) {
    const row = rowOf(secret);
    return db
        .insertInto(TABLE)
        .values(row)
        .onConflict((conflict) => conflict.column("key").doUpdateSet(row))
        .execute();
}

/** Answers false when the key is already there. */
export async function addSecret(db, secret) {
    const added = await db
        .insertInto(TABLE)
        .values(rowOf(secret))
        .onConflict((conflict) => conflict.doNothing())
        .returning("key")
        .executeTakeFirst();
    return Boolean(added);
}

export const isLiveSecret = (db, key, now) =>
    db
        .selectFrom(TABLE)
        .select("key")
        .where("key", "=", key)
        .where("expires_at", ">", now)
        .executeTakeFirst()
        .then(Boolean);

/** Removes a live secret and gives its data. Of callers that race, one gets it. */
export const takeSecret = (db, key, now) =>
    db
        .deleteFrom(TABLE)
        .where("key", "=", key)
        .where("expires_at", ">", now)
        .returning("json")
        .executeTakeFirst()
        .then(dataOf);

/** Uses up one try of a live secret and gives its data, unless none is left. */
export const trySecret = (db, key, now, maxTries) =>
    db
        .updateTable(TABLE)
        .set((eb) => ({ tries: eb("tries", "+", 1) }))
        .where("key", "=", key)
        .where("expires_at", ">", now)
        .where("tries", "<", maxTries)
        .returning("json")
        .executeTakeFirst()
        .then(dataOf);

export const deleteSecretsOf = (db, userId) =>
    db.deleteFrom(TABLE).where("user_id", "=", userId).execute();

export const deleteExpiredSecrets = (db, now) =>
    db.deleteFrom(TABLE).where("expires_at", "<=", now).execute();

export const deleteAllSecrets = (db) => db.deleteFrom(TABLE).execute();

const USER_COLUMNS = [
    "users.id",
    "users.email",
    "users.display_name as displayName",
    "users.created_at as createdAt",
];

export const insertUser = (db, { id, email, displayName, createdAt }) =>
    db
        .insertInto("users")
        .values({ id, email, display_name: displayName, created_at: createdAt })
        .execute();

/** Answers false when the identity already belongs to someone. */
export async function insertIdentity(db, userId, { provider, subject, secret }) {
    const inserted = await db
        .insertInto("identities")
        .values({ provider, subject, secret, user_id: userId })
        .onConflict((conflict) => conflict.doNothing())
        .returning("user_id")
        .executeTakeFirst();
    return Boolean(inserted);
}

/** The { user, secret } that signs in as this subject of this provider. */
export async function findIdentity(db, provider, subject) {
    const row = await db
        .selectFrom("identities")
        .innerJoin("users", "users.id", "identities.user_id")
        .select([...USER_COLUMNS, "identities.secret"])
        .where("provider", "=", provider)
        .where("subject", "=", subject)
        .executeTakeFirst();
    if (!row) return undefined;
    const { secret, ...user } = row;
    return { user, secret };
}

export const insertSession = (db, { tokenHash, userId, createdAt }) =>
    db
        .insertInto("sessions")
        .values({ token_hash: tokenHash, user_id: userId, created_at: createdAt })
        .execute();

export const findSessionUser = (db, tokenHash) =>
    db
        .selectFrom("sessions")
        .innerJoin("users", "users.id", "sessions.user_id")
        .select(USER_COLUMNS)
        .where("token_hash", "=", tokenHash)
        .executeTakeFirst();

export const deleteSession = (db, tokenHash) =>
    db.deleteFrom("sessions").where("token_hash", "=", tokenHash).execute();

export const deleteAllSessions = (db) => db.deleteFrom("sessions").execute();

export const replaceSecret = (db, { provider, subject, secret }) =>
    db
        .updateTable("identities")
        .set({ secret })
        .where("provider", "=", provider)
        .where("subject", "=", subject)
        .execute();

/** Written as an update, so that it waits for a change that has not been committed yet. */
export const hasSecret = (db, provider, subject, secret) =>
    db
        .updateTable("identities")
        .set({ secret })
        .where((eb) => eb.and({ provider, subject, secret }))
        .returning("user_id")
        .executeTakeFirst()
        .then(Boolean);

export const deleteSessionsOf = (db, userId) =>
    db.deleteFrom("sessions").where("user_id", "=", userId).execute();

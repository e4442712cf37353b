import { sql } from "kysely";
import { isEmbedded } from "./connection.js";

const SESSIONS_PER_USER = 1000;

const USER_COLUMNS = [
    "users.id",
    "users.email",
    "users.display_name as displayName",
    "users.created_at as createdAt",
];

export const insertUser = (db, { id, email, displayName, createdAt }) =>
    db
        .insertInto("users")
        .values({ id, email, display_name: displayName, created_at: createdAt, file_bytes: 0 })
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

/** Adds a session, and ends the user's oldest where they have too many. */
export async function insertSession(db, { tokenHash, userId, createdAt }) {
    const latest = db
        .selectFrom("sessions")
        .select("token_hash")
        .where("user_id", "=", userId)
        .orderBy("created_at", "desc")
        .limit(SESSIONS_PER_USER - 1);
    await db
        .deleteFrom("sessions")
        .where("user_id", "=", userId)
        .where("token_hash", "not in", latest)
        .execute();
    await db
        .insertInto("sessions")
        .values({ token_hash: tokenHash, user_id: userId, created_at: createdAt })
        .execute();
}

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

/** Every account with its way to sign in, oldest first. */
export const listAccounts = (db) =>
    db
        .selectFrom("users")
        .innerJoin("identities", "users.id", "identities.user_id")
        .select([...USER_COLUMNS, "provider", "subject", "text_bytes as textBytes"])
        .orderBy("users.created_at")
        .orderBy("users.id")
        .execute();

export async function countUsers(db) {
    const query = db.selectFrom("users").select((eb) => eb.fn.countAll().as("count"));
    return (await query.executeTakeFirst()).count;
}

export const hasUsers = (db) =>
    db.selectFrom("users").select("id").limit(1).executeTakeFirst().then(Boolean);

/** Makes other sign-ups wait for this transaction, so that only one can be the first. */
export async function lockSignUps(trx) {
    if (!isEmbedded(trx)) await sql`select pg_advisory_xact_lock(hashtext('sign-up'))`.execute(trx);
}

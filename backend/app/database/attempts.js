import { sql } from "kysely";

/**
 * Counts one attempt in a single statement, so that instances cannot race past a limit. Past `most`
 * it writes nothing, so that a flood costs no disk, and answers false.
 */
export function countAttempt(db, key, { now, resetsAt, most }) {
    const expired = sql`attempts.resets_at <= ${now}`;
    return db
        .insertInto("attempts")
        .values({ key, count: 1, resets_at: resetsAt })
        .onConflict((conflict) =>
            conflict
                .column("key")
                .doUpdateSet({
                    count: sql`case when ${expired} then 1 else attempts.count + 1 end`,
                    resets_at: sql`case when ${expired} then excluded.resets_at else attempts.resets_at end`,
                })
                .where(sql`(${expired} or attempts.count < ${most})`),
        )
        .returning("key")
        .executeTakeFirst()
        .then(Boolean);
}

export const findResetTime = (db, key) =>
    db
        .selectFrom("attempts")
        .select("resets_at")
        .where("key", "=", key)
        .executeTakeFirst()
        .then((row) => row?.resets_at);

export const uncountAttempt = (db, key) =>
    db
        .updateTable("attempts")
        .set((eb) => ({ count: eb("count", "-", 1) }))
        .where("key", "=", key)
        .where("count", ">", 0)
        .execute();

export const deleteExpiredAttempts = (db, now) =>
    db.deleteFrom("attempts").where("resets_at", "<=", now).execute();

export const deleteAttemptsStarting = (db, prefix) =>
    db
        .deleteFrom("attempts")
        .where(sql`substr(key, 1, ${sql.lit(prefix.length)})`, "=", prefix)
        .execute();

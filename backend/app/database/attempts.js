import { sql } from "kysely";

/** Counts one attempt in a single statement, so that instances cannot race past a limit. */
export function countAttempt(db, key, now, resetsAt) {
    const expired = sql`attempts.resets_at <= ${now}`;
    return db
        .insertInto("attempts")
        .values({ key, count: 1, resets_at: resetsAt })
        .onConflict((conflict) =>
            conflict.column("key").doUpdateSet({
                count: sql`case when ${expired} then 1 else attempts.count + 1 end`,
                resets_at: sql`case when ${expired} then excluded.resets_at else attempts.resets_at end`,
            }),
        )
        .returning(["count", "resets_at as resetsAt"])
        .executeTakeFirstOrThrow();
}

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

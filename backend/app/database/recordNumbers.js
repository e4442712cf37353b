import { batchesOf } from "./batches.js";

/** A Map of the change number that each of these records has, read without its text. */
export async function numbersOf(db, ownerId, table, ids) {
    const numbers = new Map();
    for (const batch of batchesOf(ids)) {
        const rows = await db
            .selectFrom("records")
            .select(["id", "number"])
            .where("owner_id", "=", ownerId)
            .where("table_name", "=", table)
            .where("id", "in", batch)
            .execute();
        for (const { id, number } of rows) numbers.set(id, number);
    }
    return numbers;
}

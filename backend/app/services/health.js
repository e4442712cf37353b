import { sql } from "kysely";
import { ApiError } from "../errors.js";

/** Says that the server is well, or throws what is wrong. */
export const createHealth =
    ({ db, disk, log }) =>
    async () => {
        try {
            await sql`select 1`.execute(db);
        } catch (error) {
            log.error(error);
            throw new ApiError(503, "unavailable", "The database does not answer.");
        }
        if (await disk.isFull()) {
            const message = "The server's disk is full. Reading and deleting still work.";
            throw new ApiError(503, "storage_full", message);
        }
        return { status: "ok" };
    };

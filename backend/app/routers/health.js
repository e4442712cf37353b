import { sql } from "kysely";
import { z } from "zod";
import { ApiError } from "../errors.js";

export async function healthRouter(app, { db, disk }) {
    const schema = {
        summary: "Check that the database answers and the disk has room",
        response: { 200: z.object({ status: z.literal("ok") }) },
    };
    app.get("/health", { config: { public: true }, schema }, async (request) => {
        try {
            await sql`select 1`.execute(db);
        } catch (error) {
            request.log.error(error);
            throw new ApiError(503, "unavailable", "The database does not answer.");
        }
        if (await disk.isFull()) {
            const message = "The server's disk is full. Reading and deleting still work.";
            throw new ApiError(503, "storage_full", message);
        }
        return { status: "ok" };
    });
}

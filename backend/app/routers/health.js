import { sql } from "kysely";
import { z } from "zod";
import { ApiError } from "../errors.js";

export async function healthRouter(app, { db }) {
    const schema = {
        summary: "Check that the server and its database answer",
        response: { 200: z.object({ status: z.literal("ok") }) },
    };
    app.get("/health", { config: { public: true }, schema }, async (request) => {
        try {
            await sql`select 1`.execute(db);
        } catch (error) {
            request.log.error(error);
            throw new ApiError(503, "unavailable", "The database does not answer.");
        }
        return { status: "ok" };
    });
}

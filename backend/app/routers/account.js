import { z } from "zod";
import { idSchema } from "../../../domain/fields.js";
import { jsonBody, noContent } from "./schemas.js";

export async function accountRouter(app, { accountDeletion }) {
    app.post("/auth/account-state", {
        config: { public: true },
        schema: {
            summary: "Ask what became of an account whose token is refused",
            body: jsonBody({ userId: idSchema("userId") }),
            response: { 200: z.object({ state: z.enum(["exists", "deleted", "unknown"]) }) },
        },
        handler: async ({ body }) => ({ state: await accountDeletion.stateOf(body.userId) }),
    });

    app.delete("/account", {
        schema: {
            summary: "Delete your account, with its records, files and memberships",
            response: { 204: noContent },
        },
        async handler({ user }, reply) {
            await accountDeletion.remove(user);
            return reply.code(204).send();
        },
    });
}

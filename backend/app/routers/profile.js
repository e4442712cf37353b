import { z } from "zod";
import { newNameSchema } from "../../../domain/accounts.js";
import { jsonBody } from "./schemas.js";

const response = { 200: z.object({ displayName: z.string() }) };

export async function profileRouter(app, { team }) {
    app.get("/account/name", {
        schema: { summary: "Get the name that your teams know you by", response },
        handler: async ({ user }) => user,
    });

    app.post("/account/name", {
        schema: {
            summary: "Change that name",
            body: jsonBody({ displayName: newNameSchema }),
            response,
        },
        async handler({ user, body }) {
            await team.rename(user.id, body.displayName);
            return body;
        },
    });
}

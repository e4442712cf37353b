import { noContent } from "./schemas.js";

export async function accountRouter(app, { accountDeletion }) {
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

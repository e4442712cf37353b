import { z } from "zod";
import { emailSchema, newPasswordSchema } from "../../../domain/accounts.js";
import { networkOf } from "../services/limiter.js";
import { jsonBody, noContent } from "./schemas.js";

const LINKS_PER_NETWORK = { name: "forgot-network", attempts: 50, minutes: 15 };
const LINKS_PER_ADDRESS = { name: "forgot-address", attempts: 5, minutes: 15 };
const RESETS_PER_NETWORK = { name: "reset-network", attempts: 50, minutes: 15 };

const tokenSchema = z.string("Send the token from the link.");

export async function passwordResetRouter(app, { passwordReset, limiter, knownNetworks, mail }) {
    app.post("/auth/forgot", {
        config: { public: true },
        schema: {
            summary: "Mail a link that sets a new password, if this address has one",
            body: jsonBody({ email: emailSchema }),
            response: { 202: z.object({ mail: z.boolean().describe("This server sends mail") }) },
        },
        async handler(request, reply) {
            await limiter.spend(LINKS_PER_NETWORK, networkOf(request));
            await limiter.spend(LINKS_PER_ADDRESS, request.body.email);
            await passwordReset.request(request.body.email);
            return reply.code(202).send({ mail: mail.sends });
        },
    });

    app.post("/auth/reset/check", {
        config: { public: true },
        schema: {
            summary: "Ask whether a mailed token still works, without using it",
            body: jsonBody({ token: tokenSchema }),
            response: { 204: noContent },
        },
        async handler(request, reply) {
            await limiter.spend(RESETS_PER_NETWORK, networkOf(request));
            await passwordReset.check(request.body.token);
            return reply.code(204).send();
        },
    });

    app.post("/auth/reset", {
        config: { public: true },
        schema: {
            summary: "Set a new password with a mailed token, and end every session",
            body: jsonBody({
                token: tokenSchema,
                password: newPasswordSchema,
            }),
            response: { 204: noContent },
        },
        async handler(request, reply) {
            await limiter.spend(RESETS_PER_NETWORK, networkOf(request));
            const user = await passwordReset.complete(request.body);
            // Those who reset have often just used up their guesses.
            await limiter.forget(user.email);
            await knownNetworks.remember(user, user.email, networkOf(request));
            return reply.code(204).send();
        },
    });
}

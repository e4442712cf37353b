import {
    displayNameSchema,
    emailSchema,
    newPasswordSchema,
    passwordSchema,
} from "../../../domain/accounts.js";
import { networkOf } from "../services/limiter.js";
import { inviteCodeField, jsonBody, noContent, signedInSchema } from "./schemas.js";

const SIGN_UPS_PER_NETWORK = { name: "sign-up", attempts: 100, minutes: 15 };
const FAILURES_PER_NETWORK = { name: "login-network", attempts: 100, minutes: 15 };
const FAILURES_PER_ACCOUNT = { name: "login-account", attempts: 10, minutes: 15 };

export async function authRouter(
    app,
    { accounts, sessions, limiter, knownNetworks, signUpPolicy },
) {
    app.post("/auth/signup", {
        config: { public: true },
        schema: {
            summary: "Create an account with an email address and a password",
            body: jsonBody({
                email: emailSchema,
                password: newPasswordSchema,
                displayName: displayNameSchema.nullish(),
                inviteCode: inviteCodeField,
            }),
            response: { 201: signedInSchema },
        },
        async handler(request, reply) {
            const network = networkOf(request);
            await limiter.spend(SIGN_UPS_PER_NETWORK, network);
            const user = await accounts.signUp(request.body, signUpPolicy.admissionOf(request));
            await knownNetworks.remember(user, user.email, network);
            return reply.code(201).send(await sessions.start(user));
        },
    });

    app.post("/auth/login", {
        config: { public: true },
        schema: {
            summary: "Sign in with an email address and a password",
            body: jsonBody({ email: emailSchema, password: passwordSchema }),
            response: { 200: signedInSchema },
        },
        async handler(request) {
            const [{ email }, network] = [request.body, networkOf(request)];
            const limits = [
                [FAILURES_PER_NETWORK, network],
                [await knownNetworks.scope(FAILURES_PER_ACCOUNT, email, network), email],
            ];
            // Counted before the check, so that guesses sent together cannot outrun the limit.
            for (const [limit, subject] of limits) await limiter.spend(limit, subject);
            const signIn = await accounts.logIn(request.body);
            for (const [limit, subject] of limits) await limiter.refund(limit, subject);
            await knownNetworks.remember(signIn.user, email, network);
            return signIn;
        },
    });

    app.post("/auth/logout", {
        schema: { summary: "End this session", response: { 204: noContent } },
        async handler(request, reply) {
            await sessions.end(request);
            return reply.code(204).send();
        },
    });
}

import formBody from "@fastify/formbody";
import { z } from "zod";
import { phoneSchema } from "../../../domain/accounts.js";
import { networkOf } from "../services/limiter.js";
import { inviteCodeField, jsonBody, signedInSchema } from "./schemas.js";

const FAILURES_PER_NETWORK = { name: "oauth-network", attempts: 100, minutes: 15 };
const APPLE_STARTS_PER_NETWORK = { name: "apple-start", attempts: 100, minutes: 15 };

const text = (name) => z.string(`Send ${name} as text.`).max(8192, `${name} is too long.`);

async function appleCallback(app, { appleBrowser }) {
    await app.register(formBody);
    const fields = ["code", "id_token", "user", "error"];
    app.post("/auth/apple/callback", {
        config: { public: true },
        schema: {
            summary: "Take Apple's answer, and send the browser back to the app",
            consumes: ["application/x-www-form-urlencoded"],
            body: z.object(
                {
                    state: text("state"),
                    ...Object.fromEntries(fields.map((name) => [name, text(name).optional()])),
                },
                "Send Apple's form.",
            ),
        },
        handler: async (request, reply) =>
            reply.redirect(await appleBrowser.receive(request.body), 303),
    });
}

export async function providersRouter(app, services) {
    const { settings, limiter, sessions, mail, google, apple, appleBrowser, whatsapp } = services;
    const { signUpPolicy } = services;
    const providers = { google, apple, whatsapp };

    app.get("/auth/providers", {
        config: { public: true },
        schema: {
            summary: "Say which ways to sign in are set up, who can sign up, and if mail is sent",
            response: {
                200: z.object({
                    google: z.boolean(),
                    apple: z.boolean(),
                    whatsapp: z.boolean(),
                    mail: z.boolean(),
                    googleClient: z.object({ id: z.string(), authUrl: z.string() }).nullable(),
                    signUp: z.enum(["open", "invited"]).describe("What holds for this caller"),
                    privacyUrl: z.string().nullable(),
                }),
            },
        },
        handler: async (request) => ({
            google: google.isSetUp,
            apple: apple.isSetUp,
            whatsapp: whatsapp.isSetUp,
            mail: mail.sends,
            googleClient: google.isSetUp
                ? { id: settings.googleClientId, authUrl: settings.googleAuthUrl }
                : null,
            signUp: await signUpPolicy.stateFor(request),
            privacyUrl: settings.privacyUrl ?? null,
        }),
    });

    app.post("/auth/oauth", {
        config: { public: true },
        schema: {
            summary:
                "Sign in with Google, Apple or a WhatsApp code; the first time makes an account",
            body: jsonBody({
                provider: z.enum(Object.keys(providers), "Choose google, apple or whatsapp."),
                token: text("token"),
                nonce: text("nonce").nullish(),
                authorizationCode: text("authorizationCode").nullish(),
                displayName: text("displayName").nullish(),
                phone: phoneSchema.optional(),
                inviteCode: inviteCodeField,
            }),
            response: { 200: signedInSchema },
        },
        async handler(request) {
            const network = networkOf(request);
            await limiter.spend(FAILURES_PER_NETWORK, network);
            const caller = { network, admission: signUpPolicy.admissionOf(request) };
            const user = await providers[request.body.provider].signIn(request.body, caller);
            await limiter.refund(FAILURES_PER_NETWORK, network);
            return sessions.start(user);
        },
    });

    app.post("/auth/whatsapp/code", {
        config: { public: true },
        schema: {
            summary: "Send a one-time code through WhatsApp",
            body: jsonBody({ phone: phoneSchema }),
            response: { 202: z.object({ phone: z.string() }) },
        },
        async handler(request, reply) {
            const phone = await whatsapp.sendCode(request.body.phone, networkOf(request));
            return reply.code(202).send({ phone });
        },
    });

    app.post("/auth/apple/start", {
        config: { public: true },
        schema: {
            summary: "Begin Apple's sign-in in a browser",
            body: jsonBody({
                challenge: text("challenge").regex(/^[\da-f]{64}$/, "Send a SHA-256 in hex."),
                platform: z.enum(["web", "android"], "Choose web or android."),
            }),
            response: { 200: z.object({ url: z.string() }) },
        },
        async handler(request) {
            await limiter.spend(APPLE_STARTS_PER_NETWORK, networkOf(request));
            return { url: await appleBrowser.start(request.body) };
        },
    });

    await app.register(appleCallback, services);
}

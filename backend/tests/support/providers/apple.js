import assert from "node:assert/strict";
import { generateKeyPairSync, randomUUID } from "node:crypto";
import { jwtVerify } from "jose";
import { newPerson, sendConsentPage, serveKeys } from "./identityProvider.js";

const APPLE = "https://appleid.apple.com";
const TEAM_ID = "TEAM123456";
const KEY_ID = "KEY1234567";
const BUNDLE_ID = "app.videoscriptplanner";
const SERVICES_ID = "app.videoscriptplanner.web";
const LONGEST_SECRET_SECONDS = 15_777_000;

/** Apple's signing keys, its sign-in page, and its token and revoke endpoints. */
export function serveApple(app) {
    const sign = serveKeys(app, "/apple/auth/keys");
    const teamKey = generateKeyPairSync("ec", { namedCurve: "P-256" });
    const codes = new Map();
    const grants = new Map();

    /** What a user's consent gives a client. */
    async function credential({ redirectUri, ...chosen }) {
        const claims = {
            iss: APPLE,
            aud: BUNDLE_ID,
            email_verified: "true",
            nonce_supported: true,
            ...newPerson(),
            ...chosen,
        };
        const authorizationCode = randomUUID();
        codes.set(authorizationCode, { claims, redirectUri });
        return { user: claims.sub, identityToken: await sign(claims), authorizationCode };
    }

    /** The forms that the sign-in page at `url` can post. */
    async function answersTo(url, person) {
        const query = Object.fromEntries(new URL(url, APPLE).searchParams);
        const { state, nonce, redirect_uri: action } = query;
        assert.equal(query.client_id, SERVICES_ID);
        assert.equal(query.response_type, "code id_token");
        assert.equal(query.response_mode, "form_post");
        assert.match(url, /[?&]scope=name%20email(&|$)/);
        const given = await credential({ ...person, aud: SERVICES_ID, nonce, redirectUri: action });
        const user = JSON.stringify({
            name: { firstName: "Camera", lastName: "Operator" },
            email: "unsigned@example.com",
        });
        const form = (fields) => ({ method: "post", action, fields: { state, ...fields } });
        return {
            Allow: form({ code: given.authorizationCode, id_token: given.identityToken, user }),
            Cancel: form({ error: "user_cancelled_authorize" }),
            Fail: form({ error: "invalid_request" }),
        };
    }

    async function requireClient({ body }, reply) {
        try {
            const { payload, protectedHeader } = await jwtVerify(
                body.client_secret,
                teamKey.publicKey,
                {
                    algorithms: ["ES256"],
                    issuer: TEAM_ID,
                    subject: body.client_id,
                    audience: APPLE,
                },
            );
            assert.ok([BUNDLE_ID, SERVICES_ID].includes(body.client_id));
            assert.equal(protectedHeader.kid, KEY_ID);
            assert.ok(payload.exp - payload.iat <= LONGEST_SECRET_SECONDS);
        } catch {
            return reply.code(400).send({ error: "invalid_client" });
        }
    }

    app.get("/apple/auth/authorize", async ({ url }, reply) =>
        sendConsentPage(reply, await answersTo(url)),
    );

    app.post("/apple/auth/token", { preHandler: requireClient }, async ({ body }, reply) => {
        const { claims, redirectUri } = codes.get(body.code) ?? {};
        codes.delete(body.code);
        assert.equal(body.grant_type, "authorization_code");
        if (claims?.aud !== body.client_id || redirectUri !== body.redirect_uri) {
            return reply.code(400).send({ error: "invalid_grant" });
        }
        const refreshToken = randomUUID();
        grants.set(refreshToken, claims);
        return {
            access_token: randomUUID(),
            token_type: "Bearer",
            expires_in: 3600,
            refresh_token: refreshToken,
            id_token: await sign(claims),
        };
    });

    app.post("/apple/auth/revoke", { preHandler: requireClient }, ({ body }, reply) => {
        assert.equal(body.token_type_hint, "refresh_token");
        if (grants.get(body.token)?.aud === body.client_id) grants.delete(body.token);
        return reply.send();
    });

    return {
        credential,
        answersTo,
        /** The refresh tokens of this person that are not revoked. */
        tokensOf: (sub) => [...grants.keys()].filter((token) => grants.get(token).sub === sub),
        variables: (url) => ({
            APPLE_TEAM_ID: TEAM_ID,
            APPLE_KEY_ID: KEY_ID,
            APPLE_PRIVATE_KEY: teamKey.privateKey.export({ type: "pkcs8", format: "pem" }),
            APPLE_BUNDLE_ID: BUNDLE_ID,
            APPLE_SERVICES_ID: SERVICES_ID,
            APPLE_URL: `${url}/apple`,
        }),
    };
}

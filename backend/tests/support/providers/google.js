import assert from "node:assert/strict";
import { newPerson, sendConsentPage, serveKeys } from "./identityProvider.js";

const CLIENT_ID = "1-web.apps.googleusercontent.com";

/** Google's signing keys and its OpenID Connect page, which signs in a new person each time. */
export function serveGoogle(app) {
    const sign = serveKeys(app, "/google/certs");
    const token = (claims) =>
        sign({
            iss: "https://accounts.google.com",
            aud: CLIENT_ID,
            azp: CLIENT_ID,
            email_verified: true,
            ...newPerson(),
            ...claims,
        });

    app.get("/google/auth", async ({ query }, reply) => {
        assert.equal(query.client_id, CLIENT_ID);
        assert.equal(query.response_type, "id_token");
        assert.match(query.scope, /^openid\b/);
        assert.ok(query.nonce, "Nonce required for response_type id_token.");
        const answer = (fields) => ({
            method: "post",
            action: "/google/answer",
            fields: { to: `${query.redirect_uri}#${new URLSearchParams(fields)}` },
        });
        return sendConsentPage(reply, {
            Allow: answer({ id_token: await token({ nonce: query.nonce }), authuser: "0" }),
            Cancel: answer({ error: "access_denied" }),
            Fail: answer({ error: "server_error" }),
        });
    });
    app.post("/google/answer", ({ body }, reply) => reply.redirect(body.to));

    return {
        token,
        variables: (url) => ({
            GOOGLE_CLIENT_ID: CLIENT_ID,
            GOOGLE_IOS_CLIENT_ID: "1-ios.apps.googleusercontent.com",
            GOOGLE_AUTH_URL: `${url}/google/auth`,
            GOOGLE_KEYS_URL: `${url}/google/certs`,
        }),
    };
}

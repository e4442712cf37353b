import { decodeJwt, SignJWT } from "jose";
import {
    deleteRevokedGrant,
    findGrantsOfDeletedUsers,
    saveGrant,
} from "../../database/appleGrants.js";
import { ApiError } from "../../errors.js";
import { idTokenCheck, verifiedEmail } from "./idTokens.js";
import { notAccepted, notSetUp, outage, postTo } from "./provider.js";

const APPLE = "https://appleid.apple.com";
const CLIENT_SECRET_SECONDS = 300;

const reasonOf = ({ status, body }) => [status, body?.error].filter(Boolean).join(" ");

const revocationOf = (token) => ({ token, token_type_hint: "refresh_token" });

/** Signs in with Apple, and keeps the grant that must be revoked when the account is deleted. */
export function createApple(services) {
    const { db, now, log, settings, identities, appleBrowser } = services;
    const isSetUp = Boolean(settings.appleKey);
    const check = idTokenCheck(services, {
        name: "Apple",
        keysUrl: `${settings.appleUrl}/auth/keys`,
        issuer: APPLE,
    });

    async function call(path, clientId, fields) {
        const iat = Math.floor(now() / 1000);
        const secret = await new SignJWT({
            iss: settings.appleTeamId,
            sub: clientId,
            aud: APPLE,
            iat,
            exp: iat + CLIENT_SECRET_SECONDS,
        })
            .setProtectedHeader({ alg: "ES256", kid: settings.appleKeyId })
            .sign(settings.appleKey);
        const body = new URLSearchParams({ client_id: clientId, client_secret: secret, ...fields });
        return postTo(settings.appleUrl + path, { body });
    }

    async function exchangeCode({ clientId, code, redirectUri }, subject) {
        const reply = await call("/auth/token", clientId, {
            grant_type: "authorization_code",
            code,
            ...(redirectUri && { redirect_uri: redirectUri }),
        });
        if (reply.body?.error === "invalid_grant") throw notAccepted("Apple");
        if (!reply.body?.refresh_token) throw outage(log, "Apple", reasonOf(reply));
        if (decodeJwt(reply.body.id_token).sub !== subject) throw notAccepted("Apple");
        return reply.body.refresh_token;
    }

    function proofFromIos({ token, authorizationCode, displayName }) {
        if (!authorizationCode) throw new ApiError(400, "invalid", "Send the authorizationCode.");
        const clientId = settings.appleBundleId;
        return { clientId, idToken: token, code: authorizationCode, name: displayName };
    }

    return {
        isSetUp,

        /** `token` is an ID token from iOS, or a ticket from the browser flow, which has no dots. */
        async signIn(request, { admission }) {
            const { token, nonce } = request;
            if (!isSetUp) throw notSetUp("Apple sign-in");
            if (!nonce) throw new ApiError(400, "invalid", "Send the nonce.");
            const proof = token.includes(".")
                ? proofFromIos(request)
                : await appleBrowser.redeem(token, nonce);
            const { clientId, idToken, name } = proof;
            const claims = await check({ token: idToken, nonce, audience: clientId });
            const refreshToken = await exchangeCode(proof, claims.sub);
            const email = verifiedEmail(claims);
            const user = await identities
                .userFor("apple", claims.sub, { email, name }, admission)
                .catch(async (error) => {
                    if (error.code !== "sign_up_closed") throw error;
                    // Apple sends the name again only once this grant is revoked.
                    await call("/auth/revoke", clientId, revocationOf(refreshToken));
                    throw error;
                });
            await saveGrant(db, { userId: user.id, clientId, refreshToken });
            return user;
        },

        /** Revokes the tokens of deleted users. What Apple does not confirm stays for next time. */
        async revokeForDeletedUsers() {
            if (!isSetUp) return;
            for (const { clientId, refreshToken } of await findGrantsOfDeletedUsers(db)) {
                const reply = await call("/auth/revoke", clientId, revocationOf(refreshToken));
                if (reply.ok) await deleteRevokedGrant(db, refreshToken);
                else log.warn(`Apple has not revoked a token yet: ${reasonOf(reply)}`);
                // A refusal is about this token, but an outage would meet the rest too.
                if (!reply.ok && reply.status !== 400) return;
            }
        },
    };
}

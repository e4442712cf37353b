import { createHash } from "node:crypto";
import { createRemoteJWKSet, errors, jwtVerify } from "jose";
import { addSecret } from "../../database/oneTimeSecrets.js";
import { digest } from "../secrets.js";
import { notAccepted, outage, PROVIDER_PATIENCE } from "./provider.js";

const CLOCK_TOLERANCE_SECONDS = 60;

/** The app gives the provider only this hash, so a token is no use to anyone who lacks the nonce. */
export const challengeOf = (nonce) => createHash("sha256").update(nonce).digest("hex");

/**
 * Makes a check of one provider's ID tokens that passes each token once, and gives its claims.
 * `clientWithOwnNonce` is a client whose library makes a nonce that the app cannot set or read.
 */
export function idTokenCheck({ db, now, log }, { name, keysUrl, issuer, clientWithOwnNonce }) {
    const keys = createRemoteJWKSet(new URL(keysUrl), { timeoutDuration: PROVIDER_PATIENCE });

    const findKey = (header) =>
        keys(header).catch((error) => {
            const unknown =
                error instanceof errors.JWKSNoMatchingKey ||
                error instanceof errors.JWKSMultipleMatchingKeys;
            throw unknown ? error : outage(log, name, `no signing keys (${error.message})`);
        });

    return async ({ token, audience, nonce }) => {
        const { payload } = await jwtVerify(token, findKey, {
            algorithms: ["RS256"],
            issuer,
            audience,
            requiredClaims: ["sub", "exp"],
            currentDate: new Date(now()),
            clockTolerance: CLOCK_TOLERANCE_SECONDS,
        }).catch((error) => {
            throw error instanceof errors.JOSEError ? notAccepted(name) : error;
        });
        // By `azp`, who asked for the token. Its audience may be the web client on any platform.
        const unknowable = !nonce && clientWithOwnNonce && payload.azp === clientWithOwnNonce;
        if (!unknowable && payload.nonce !== (nonce ? challengeOf(nonce) : undefined)) {
            throw notAccepted(name);
        }

        // Known by its claims, because one signature can be spelled in several ways.
        const key = digest(`id-token:${JSON.stringify(payload)}`);
        const expiresAt = Math.ceil(payload.exp + CLOCK_TOLERANCE_SECONDS) * 1000;
        if (!(await addSecret(db, { key, expiresAt }))) throw notAccepted(name);
        return payload;
    };
}

/** The address that the provider vouches for. Apple may write its `true` as text. */
export const verifiedEmail = (claims) =>
    String(claims.email_verified) === "true" ? claims.email : undefined;

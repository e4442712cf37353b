import { z } from "zod";
import { putSecret, takeSecret } from "../../database/oneTimeSecrets.js";
import { digest, newToken } from "../secrets.js";
import { challengeOf } from "./idTokens.js";
import { notAccepted, notSetUp } from "./provider.js";

const MINUTE = 60_000;
const STATE_LIFE = 30 * MINUTE;
// As long as Apple's code lasts.
const TICKET_LIFE = 5 * MINUTE;

const stateKey = (state) => digest(`apple-state:${state}`);
const ticketKey = (ticket, challenge) => digest(`apple-ticket:${challenge}:${ticket}`);

const userSchema = z.object({
    name: z.object({ firstName: z.string().nullish(), lastName: z.string().nullish() }),
});

// Apple sends `user` on the first sign-in only, and does not sign it.
function nameIn(user) {
    try {
        const { firstName, lastName } = userSchema.parse(JSON.parse(user)).name;
        return [firstName, lastName].filter(Boolean).join(" ");
    } catch {
        return undefined;
    }
}

/**
 * Apple's flow for Android and the web. Apple posts its answer to this server, which sends the
 * browser back to the app with a ticket that only the app that began can redeem.
 */
export function createAppleBrowser({ db, now, settings }) {
    const clientId = settings.appleServicesId;
    const redirectUri = () => `${settings.publicUrl}/auth/apple/callback`;

    function backTo(platform, answer) {
        const page =
            platform === "android"
                ? "videoscriptplanner://finish-sign-in?"
                : `${settings.publicUrl}/finish-sign-in#`;
        return page + new URLSearchParams(answer);
    }

    return {
        /** The address of Apple's sign-in page. */
        async start({ challenge, platform }) {
            if (!clientId) throw notSetUp("Apple sign-in for Android and the web");
            const state = newToken();
            const data = { challenge, platform };
            await putSecret(db, { key: stateKey(state), data, expiresAt: now() + STATE_LIFE });
            const query = new URLSearchParams({
                client_id: clientId,
                redirect_uri: redirectUri(),
                response_type: "code id_token",
                response_mode: "form_post",
                scope: "name email",
                state,
                nonce: challenge,
            });
            // Apple asks for spaces as %20.
            return `${settings.appleUrl}/auth/authorize?${String(query).replaceAll("+", "%20")}`;
        },

        /** Takes Apple's form, and gives the address that leads back into the app. */
        async receive({ state, code, id_token: idToken, user, error }) {
            const flow = await takeSecret(db, stateKey(state), now());
            if (!flow) return backTo("web", { error: "expired" });
            if (!code || !idToken) return backTo(flow.platform, { error: error ?? "no_token" });
            const ticket = newToken();
            await putSecret(db, {
                key: ticketKey(ticket, flow.challenge),
                data: { idToken, code, name: nameIn(user) },
                expiresAt: now() + TICKET_LIFE,
            });
            return backTo(flow.platform, { ticket });
        },

        /** What Apple posted, still unchecked, for the holder of the ticket and its nonce. */
        async redeem(ticket, nonce) {
            const posted = await takeSecret(db, ticketKey(ticket, challengeOf(nonce)), now());
            if (!posted || !clientId) throw notAccepted("Apple");
            return { ...posted, clientId, redirectUri: redirectUri() };
        },
    };
}

import { inviteCodeSchema } from "../../../domain/team.js";
import { isLoopback, isPrivateAddress } from "../addresses.js";
import { hasUsers, lockSignUps } from "../database/accounts.js";
import { findInvitation } from "../database/memberships.js";
import { addSecret } from "../database/oneTimeSecrets.js";
import { ApiError } from "../errors.js";
import { digest } from "./secrets.js";

const FORWARDING_HEADER = /^(?:forwarded|via|x-forwarded-.+|x-real-ip|cf-connecting-ip)$/;

const HOW_TO_GET_IN =
    "New accounts on this server need an invitation. Ask someone who has an account for one, then open its link or enter its code.";

const closed = (message) => new ApiError(403, "sign_up_closed", message);
const unusable = (what) => closed(`This invitation ${what}. Ask for a new one.`);

/** Who can sign up: "open" (anyone), "invited", or "private" (anyone who is not from outside). */
export function signUpRule({ signUp, publicUrl, trustProxy }) {
    const isPublished = trustProxy || (publicUrl && !isLoopback(new URL(publicUrl).hostname));
    return signUp ?? (isPublished ? "invited" : "private");
}

const isFromOutside = ({ headers, socket }) =>
    !isPrivateAddress(socket.remoteAddress) ||
    Object.keys(headers).some((name) => FORWARDING_HEADER.test(name));

/** Decides who may make an account, by whichever way they sign up. */
export function createSignUpPolicy({ db, now, settings }) {
    // Read before the server gives `publicUrl` its default, which publishes nothing.
    const rule = signUpRule(settings);

    const needsInvitation = (request) =>
        rule === "private" ? isFromOutside(request) : rule === "invited";

    /** An invitation makes one account. Joining its team is a separate step, which can be declined. */
    async function useInvitation(trx, typed) {
        if (!typed) throw closed(HOW_TO_GET_IN);
        const { data: code, error } = inviteCodeSchema.safeParse(typed);
        if (error) throw closed(error.issues[0].message);
        const invitation = await findInvitation(trx, digest(code));
        if (!invitation) throw closed("No invitation has this code. Check it and try again.");

        const { id, state, expiresAt } = invitation;
        if (state === "revoked") throw unusable("was revoked");
        if (state !== "invited") throw unusable("has already been used");
        if (expiresAt <= now()) throw unusable("has expired");
        if (!(await addSecret(trx, { key: digest(`sign-up:${id}`), expiresAt }))) {
            throw closed(
                "This invitation has already made an account. Sign in, or ask for a new one.",
            );
        }
    }

    return {
        rule,

        /** "open" or "invited", for the sender of this request. */
        stateFor: async (request) =>
            needsInvitation(request) && (await hasUsers(db)) ? "invited" : "open",

        /** The check to run in the transaction that makes an account for this request's sender. */
        admissionOf: (request) => async (trx) => {
            if (!needsInvitation(request)) return;
            await lockSignUps(trx);
            if (await hasUsers(trx)) await useInvitation(trx, request.body.inviteCode);
        },
    };
}

import { setTimeout as delay } from "node:timers/promises";
import { deleteSessionsOf, findIdentity, replaceSecret } from "../database/accounts.js";
import { forgetNetworksOf } from "../database/knownNetworks.js";
import {
    deleteSecretsOf,
    isLiveSecret,
    putSecret,
    takeSecret,
} from "../database/oneTimeSecrets.js";
import { ApiError } from "../errors.js";
import { PASSWORD } from "./accounts.js";
import { digest, hashPassword, newToken } from "./secrets.js";

const LINK_MINUTES = 30;
const ANSWER_AFTER = 300;

const keyOf = (token) => digest(`reset:${token}`);

const deadLink = () =>
    new ApiError(
        400,
        "invalid_link",
        "This link has expired or was already used. Ask for a new one.",
    );

const linkMail = (link) => ({
    subject: "Reset your Video Script Planner password",
    text: [
        "Open this link to choose a new password:",
        link,
        `It works once, for ${LINK_MINUTES} minutes. If you did not ask for it, ignore this message and your password stays as it is.`,
    ].join("\n\n"),
});

const changedMail = (publicUrl) => ({
    subject: "Your Video Script Planner password was changed",
    text: [
        "Your password was changed, and all your devices were signed out.",
        `If this was not you, secure your mailbox, then choose "Forgot password?" at ${publicUrl}`,
    ].join("\n\n"),
});

/** Mailed links that each set a new password once. */
export function createPasswordReset({ db, now, settings, mail, background, wakeups }) {
    async function linkFor({ id: userId, email }, minutes) {
        const token = newToken();
        const expiresAt = now() + minutes * 60_000;
        await putSecret(db, { key: keyOf(token), userId, data: { userId, email }, expiresAt });
        // Browsers send a fragment to no server, and put it in no referrer.
        return `${settings.publicUrl}/reset-password#token=${token}`;
    }

    async function mailLink(email) {
        const identity = await findIdentity(db, PASSWORD, email);
        if (!identity) return;
        const link = await linkFor(identity.user, LINK_MINUTES);
        await mail.send({ to: email, ...linkMail(link) });
    }

    return {
        linkFor,

        /** Takes the same time whether or not the address has an account. */
        request(email) {
            const pause = delay(ANSWER_AFTER);
            background.run(() => mailLink(email));
            return pause;
        },

        /** Throws what `complete` would, and leaves the link as it is. */
        async check(token) {
            if (!(await isLiveSecret(db, keyOf(token), now()))) throw deadLink();
        },

        /** Sets the password, ends the user's sessions and other links, and gives { id, email }. */
        async complete({ token, password }) {
            const secret = await hashPassword(password);
            const user = await db.transaction().execute(async (trx) => {
                const link = await takeSecret(trx, keyOf(token), now());
                if (!link) throw deadLink();
                await replaceSecret(trx, { provider: PASSWORD, subject: link.email, secret });
                await deleteSessionsOf(trx, link.userId);
                await deleteSecretsOf(trx, link.userId);
                await forgetNetworksOf(trx, link.userId);
                return { id: link.userId, email: link.email };
            });
            wakeups.announce(user.id);
            background.run(() => mail.send({ to: user.email, ...changedMail(settings.publicUrl) }));
            return user;
        },
    };
}

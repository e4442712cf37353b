import { deleteSession, findSessionUser, insertSession } from "../database/accounts.js";
import { digest, newToken } from "./secrets.js";

/** Bearer tokens, stored only as hashes. */
export function createSessions({ db, now, wakeups }) {
    return {
        /** Signs the user in, and gives the reply that every kind of sign-in ends with. */
        async start(user) {
            const token = newToken();
            const createdAt = new Date(now()).toISOString();
            await insertSession(db, { tokenHash: digest(token), userId: user.id, createdAt });
            return { token, user };
        },
        userOf: (token) => findSessionUser(db, digest(token)),
        async end({ token, user }) {
            await deleteSession(db, digest(token));
            wakeups.announce(user.id);
        },
    };
}

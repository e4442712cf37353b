import { randomUUID } from "node:crypto";
import { newEntry } from "../../../domain/merge/entries.js";
import { blankRecord } from "../../../domain/records.js";
import { STARTER_CATEGORY, STARTER_STATUSES } from "../../../domain/starters.js";
import { findIdentity, hasSecret, insertIdentity, insertUser } from "../database/accounts.js";
import { recordsOf } from "../database/records.js";
import { setCounter } from "../database/syncState.js";
import { ApiError } from "../errors.js";
import { hashPassword, isRightPassword } from "./secrets.js";

/** The provider whose subject is an email address and whose secret is a password hash. */
export const PASSWORD = "password";

function starterEntries(createdAt) {
    const entry = (table, fields) =>
        newEntry(table, { ...blankRecord(table, randomUUID(), createdAt), ...fields });
    return [
        entry("categories", STARTER_CATEGORY),
        ...STARTER_STATUSES.map((status, sortOrder) => entry("statuses", { ...status, sortOrder })),
    ];
}

/** Accounts, each reached through a (provider, subject) identity and never by its email alone. */
export function createAccounts({ db, now, sessions }) {
    /**
     * Makes a user with the starter items. `identity` is { provider, subject, secret? }, and
     * `admission` is the sign-up policy's check, which only the operator's accounts go without.
     */
    async function create(identity, { email, displayName }, admission) {
        const createdAt = new Date(now()).toISOString();
        const user = { id: randomUUID(), email, displayName, createdAt };
        await db.transaction().execute(async (trx) => {
            await admission?.(trx);
            await insertUser(trx, user);
            if (!(await insertIdentity(trx, user.id, identity))) {
                const message = "You already have an account. Sign in instead.";
                throw new ApiError(409, "account_exists", message);
            }
            const starters = starterEntries(createdAt);
            await recordsOf(trx, user.id).store(starters, 0, Date.parse(createdAt));
            await setCounter(trx, user.id, starters.length);
        });
        return user;
    }

    return {
        create,

        /** An account with no password opens only after a reset. */
        async signUp({ email, password, displayName }, admission) {
            const secret = password && (await hashPassword(password));
            return create(
                { provider: PASSWORD, subject: email, secret },
                { email, displayName: displayName || email.split("@")[0] },
                admission,
            );
        },

        async logIn({ email, password }) {
            const identity = await findIdentity(db, PASSWORD, email);
            if (await isRightPassword(identity?.secret, password)) {
                const signIn = await sessions.start(identity.user);
                // A reset during the check must end this session too.
                if (await hasSecret(db, PASSWORD, email, identity.secret)) return signIn;
                await sessions.end(signIn);
            }
            throw new ApiError(401, "wrong_credentials", "The email or password is not right.");
        },
    };
}

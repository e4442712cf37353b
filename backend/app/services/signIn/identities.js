import { emailSchema, MAX_NAME_LENGTH, oneLineName } from "../../../../domain/accounts.js";
import { cutText } from "../../../../domain/text.js";
import { findIdentity } from "../../database/accounts.js";

function profileOf({ email: reported, name }) {
    const email = emailSchema.safeParse(reported).data ?? null;
    const displayName = oneLineName(name ?? "") || email?.split("@")[0] || "Creator";
    return { email, displayName: cutText(displayName, MAX_NAME_LENGTH) };
}

/** The accounts of people whom a provider vouches for. Their email address plays no part. */
export function createIdentities({ db, accounts }) {
    const find = async (provider, subject) => (await findIdentity(db, provider, subject))?.user;
    return {
        /** Finds the user or, given `admission`, makes them from `profile`: { email?, name? }. */
        async userFor(provider, subject, profile, admission) {
            const known = await find(provider, subject);
            if (known) return known;
            try {
                return await accounts.create({ provider, subject }, profileOf(profile), admission);
            } catch (error) {
                // Two first sign-ins may have raced.
                const winner = await find(provider, subject);
                if (winner) return winner;
                throw error;
            }
        },
    };
}

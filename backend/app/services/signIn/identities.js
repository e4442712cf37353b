import { emailSchema, MAX_NAME_LENGTH } from "../../../../domain/accounts.js";
import { cleanText, cutText } from "../../../../domain/text.js";
import { findIdentity } from "../../database/accounts.js";

function profileOf({ email: reported, name }) {
    const email = emailSchema.safeParse(reported).data ?? null;
    const displayName = cleanText(name ?? "").trim() || email?.split("@")[0] || "Creator";
    return { email, displayName: cutText(displayName, MAX_NAME_LENGTH) };
}

/** The accounts of people whom a provider vouches for. Their email address plays no part. */
export function createIdentities({ db, accounts }) {
    const find = async (provider, subject) => (await findIdentity(db, provider, subject))?.user;
    return {
        /** Finds the user, or makes them from `profile`, which is { email?, name? }. */
        async userFor(provider, subject, profile) {
            const known = await find(provider, subject);
            if (known) return known;
            return accounts.create({ provider, subject }, profileOf(profile)).catch((error) => {
                // Two first sign-ins raced.
                if (error.code === "account_exists") return find(provider, subject);
                throw error;
            });
        },
    };
}

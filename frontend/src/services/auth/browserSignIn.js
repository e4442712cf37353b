import { openSignInPage } from "./openSignInPage";
import { newNonce, signInWithProof, unfinished } from "./providers.js";
import { deleteSecret, readSecret, writeSecret } from "./secretStorage";

// Stored, because the app is closed or may be while the provider's page shows.
const KEY = "signInUnderWay";

// Google's and Apple's words for "Cancel".
const CANCELLED = ["access_denied", "user_cancelled_authorize"];

/** Leaves for the page at `urlFor(challenge)`. Its answer arrives at /finish-sign-in. */
export async function beginInBrowser(provider, urlFor) {
    const { nonce, challenge } = await newNonce();
    const url = await urlFor(challenge);
    await writeSecret(KEY, JSON.stringify({ provider, nonce }));
    await openSignInPage(url);
    return null;
}

/** Turns the provider's answer into { token, user }, or null if the user cancelled. */
export async function finishFromBrowser({ ticket, id_token: idToken, error }) {
    const begun = JSON.parse(await readSecret(KEY));
    await deleteSecret(KEY);
    if (CANCELLED.includes(error)) return null;
    if (!begun || error === "expired") {
        throw new Error("This sign-in has expired, or was started somewhere else. Start it again.");
    }
    const token = ticket ?? idToken;
    if (!token) throw unfinished(begun.provider);
    return signInWithProof({ ...begun, token });
}

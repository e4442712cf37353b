import { isRunningInExpoGo } from "expo";
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from "expo-crypto";
import { publicApi } from "../api/publicApi.js";
import { withInvitation } from "../team/heldInvitation.js";

const NAMES = { google: "Google", apple: "Apple", whatsapp: "WhatsApp" };

const refusal = (provider, why) => new Error(`${NAMES[provider]} sign-in ${why}`);

export const unavailable = (provider, why) =>
    refusal(provider, `${why}. Use another way to sign in.`);

export const unfinished = (provider) =>
    refusal(provider, "did not finish. Try again, or use another way to sign in.");

export const readServerInfo = () => publicApi().get("/auth/providers");

/** The server's sign-in settings. Throws if it is not set up for this provider. */
export async function requireProvider(provider) {
    const settings = await readServerInfo();
    if (!settings[provider]) throw unavailable(provider, "is not set up on this server");
    return settings;
}

/** Expo Go has neither Google's module, nor the app's own identifier and links that Apple needs. */
export function requireFullBuild(provider) {
    if (isRunningInExpoGo())
        throw unavailable(provider, "needs a full build of the app, not Expo Go");
}

/** The provider is given the `challenge`, and only our server the `nonce` that proves it ours. */
export async function newNonce() {
    const nonce = randomUUID();
    return { nonce, challenge: await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce) };
}

/** Trades { provider, token, ... } for our own { token, user }. */
export const signInWithProof = (proof) => publicApi().post("/auth/oauth", withInvitation(proof));

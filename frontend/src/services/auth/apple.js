import { AppleAuthenticationScope, signInAsync } from "expo-apple-authentication";
import { Platform } from "react-native";
import { publicApi } from "../api/publicApi.js";
import { beginInBrowser } from "./browserSignIn.js";
import {
    newNonce,
    requireFullBuild,
    requireProvider,
    signInWithProof,
    unavailable,
    unfinished,
} from "./providers.js";
import { deleteSecret, readSecret, writeSecret } from "./secretStorage";

async function askApple(challenge) {
    const { FULL_NAME, EMAIL } = AppleAuthenticationScope;
    try {
        return await signInAsync({ requestedScopes: [FULL_NAME, EMAIL], nonce: challenge });
    } catch (error) {
        if (error.code === "ERR_REQUEST_CANCELED") return null;
        throw unfinished("apple");
    }
}

async function signInOnIos() {
    if (process.env.EXPO_PUBLIC_APPLE_SIGN_IN === "off") {
        throw unavailable("apple", "is not set up in this build of the app");
    }
    const { nonce, challenge } = await newNonce();
    const credential = await askApple(challenge);
    if (!credential) return null;
    const { user, fullName, identityToken, authorizationCode } = credential;

    // Apple tells the name only once, so it is kept until the server has it.
    const nameKey = `appleName.${user}`;
    const name = [fullName?.givenName, fullName?.familyName].filter(Boolean).join(" ");
    if (name) await writeSecret(nameKey, name);
    const signIn = await signInWithProof({
        provider: "apple",
        token: identityToken,
        nonce,
        authorizationCode,
        displayName: await readSecret(nameKey),
    });
    await deleteSecret(nameKey);
    return signIn;
}

async function applePage(challenge) {
    const flow = { challenge, platform: Platform.OS };
    return (await publicApi().post("/auth/apple/start", flow)).url;
}

/** Answers { token, user }, or null if the user cancelled or went on in a browser. */
export async function signInWithApple() {
    await requireProvider("apple");
    requireFullBuild("apple");
    return Platform.OS === "ios" ? signInOnIos() : beginInBrowser("apple", applePage);
}

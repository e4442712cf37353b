import { Platform } from "react-native";
import {
    requireFullBuild,
    requireProvider,
    signInWithProof,
    unavailable,
    unfinished,
} from "./providers.js";

async function askGoogle(clientIds) {
    // Loaded late, because it throws where its native half is missing.
    const { GoogleSignin, statusCodes } = require("@react-native-google-signin/google-signin");
    try {
        GoogleSignin.configure(clientIds);
        await GoogleSignin.hasPlayServices();
        const { type, data } = await GoogleSignin.signIn();
        if (type === "cancelled") return null;
        // The server takes a token once, and the next sign-in may be someone else's.
        await Promise.allSettled([
            GoogleSignin.clearCachedAccessToken(data.idToken),
            GoogleSignin.signOut(),
        ]);
        return data;
    } catch (error) {
        throw error.code === statusCodes.PLAY_SERVICES_NOT_AVAILABLE
            ? unavailable("google", "needs up-to-date Google Play services on this phone")
            : unfinished("google");
    }
}

/** Answers { token, user }, or null if the user cancelled. */
export async function signInWithGoogle() {
    const { googleClient } = await requireProvider("google");
    requireFullBuild("google");
    // iOS needs this id at build time, as the address that Google returns to.
    const iosClientId = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID;
    if (Platform.OS === "ios" && !iosClientId) {
        throw unavailable("google", "is not set up in this build of the app");
    }
    const account = await askGoogle({ webClientId: googleClient.id, iosClientId });
    if (!account) return null;
    if (!account.idToken) throw unfinished("google");
    return signInWithProof({ provider: "google", token: account.idToken });
}

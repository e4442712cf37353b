import { beginInBrowser } from "./browserSignIn.js";
import { requireProvider } from "./providers.js";

/** Leaves for Google's page. */
export async function signInWithGoogle() {
    const { googleClient } = await requireProvider("google");
    return beginInBrowser("google", (challenge) => {
        const query = new URLSearchParams({
            client_id: googleClient.id,
            redirect_uri: `${window.location.origin}/finish-sign-in`,
            response_type: "id_token",
            scope: "openid email profile",
            prompt: "select_account",
            nonce: challenge,
        });
        return `${googleClient.authUrl}?${query}`;
    });
}

import { idTokenCheck, verifiedEmail } from "./idTokens.js";
import { notSetUp } from "./provider.js";

/** Signs in with an ID token that Google made for our web or iOS client. */
export function createGoogle(services) {
    const { googleClientId, googleIosClientId, googleKeysUrl } = services.settings;
    const audience = [googleClientId, googleIosClientId].filter(Boolean);
    const check = idTokenCheck(services, {
        name: "Google",
        keysUrl: googleKeysUrl,
        issuer: ["https://accounts.google.com", "accounts.google.com"],
        clientWithOwnNonce: googleIosClientId,
    });

    return {
        isSetUp: Boolean(googleClientId),

        async signIn({ token, nonce }, { admission }) {
            if (!googleClientId) throw notSetUp("Google sign-in");
            const claims = await check({ token, nonce, audience });
            const profile = { email: verifiedEmail(claims), name: claims.name };
            return services.identities.userFor("google", claims.sub, profile, admission);
        },
    };
}

import { createHash, randomUUID } from "node:crypto";
import { startProviders } from "./providers/index.js";
import { serverFor } from "./testServer.js";

export function newNonce() {
    const nonce = randomUUID();
    return { nonce, challenge: createHash("sha256").update(nonce).digest("hex") };
}

/** A test server that is set up for stand-ins of all three providers. */
export async function serverWithProviders(t, overrides) {
    const providers = await startProviders();
    t.after(providers.close);
    const server = await serverFor(t, { ...providers.settings, ...overrides });
    return {
        ...server,
        providers,
        oauth: (provider, fields) => server.guest.post("/auth/oauth", { provider, ...fields }),
    };
}

/** What the iOS app sends after Apple's sheet. */
export async function appleProof(providers, claims) {
    const { nonce, challenge } = newNonce();
    const credential = await providers.apple.credential({ nonce: challenge, ...claims });
    return {
        token: credential.identityToken,
        authorizationCode: credential.authorizationCode,
        nonce,
    };
}

/** Posts a form of Apple's page as a browser would, and gives the address that it is sent on to. */
export async function postAppleForm({ action, fields }) {
    const body = new URLSearchParams(fields);
    const response = await fetch(action, { method: "POST", body, redirect: "manual" });
    return response.headers.get("location");
}

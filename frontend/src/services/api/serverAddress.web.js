/** The web build is served by its own server; in development that runs on a port beside Expo's. */
export function serverAddress() {
    const { origin, protocol, hostname } = window.location;
    return __DEV__ ? `${protocol}//${hostname}:${process.env.EXPO_PUBLIC_API_PORT}` : origin;
}

export const canChooseServer = false;

export async function saveServerAddress() {
    throw new Error("To use another server, open its address in the browser.");
}

/** Refuses a page that could keep no data, before it asks for a password. */
export async function loadServerAddress() {
    if (window.isSecureContext) return;
    const { port } = window.location;
    const message = [
        "Browsers let this app keep your scripts only at an https:// address, or at localhost.",
        `On the computer that runs the server, open http://localhost${port && `:${port}`}.`,
        "On other devices, open its https:// address. If it has none, “On your own network” in docs/self-hosting.md shows how to set one up.",
    ].join("\n\n");
    throw Object.assign(new Error(message), { code: "insecure_page" });
}

/** A browser keeps each address's data apart by itself. */
export const deviceAccountId = (userId) => userId;

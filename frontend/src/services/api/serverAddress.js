import Constants from "expo-constants";
import { accountOnServer } from "../../../../domain/servers.js";
import { readSecret, writeSecret } from "../auth/secretStorage";

// Beside the token, which on iOS outlives the app's other storage.
const KEY = "server";

/** The `address` in use, and the `first` that this device was built with. Empty until either counts. */
let saved = {};

const builtInAddress = () => process.env.EXPO_PUBLIC_API_URL?.replace(/\/+$/, "") || null;

/** Under `npm run dev` the server runs beside Expo, wherever on the network that is today. */
function developmentAddress() {
    const port = __DEV__ && process.env.EXPO_PUBLIC_API_PORT;
    return port ? `http://${Constants.expoConfig.hostUri.replace(/:\d+$/, "")}:${port}` : null;
}

export const canChooseServer = true;

/** Null in a build that has no address, until the user chooses one. */
export const serverAddress = () => saved.address ?? developmentAddress() ?? builtInAddress();

/** Only while nobody is signed in, so that a token goes to no server but the one that gave it. */
export async function saveServerAddress(address) {
    const next = { first: builtInAddress(), ...saved, address };
    if (address === developmentAddress()) delete next.address;
    await writeSecret(KEY, JSON.stringify(next));
    saved = next;
}

/** A sign-in fixes its server, so that an update with another default does not move it. */
export async function loadServerAddress({ signedIn }) {
    saved = JSON.parse(await readSecret(KEY)) ?? {};
    if (signedIn && !saved.address && serverAddress()) await saveServerAddress(serverAddress());
}

/** What this device keeps a user's data and queue under. Another server never finds them. */
export const deviceAccountId = (userId) =>
    !saved.address || saved.address === saved.first
        ? userId
        : accountOnServer(saved.address, userId);

import { loadServerAddress } from "../api/serverAddress";
import { deleteSecret, readSecret, writeSecret } from "./secretStorage";

const KEY = "signIn";

/** The { token, user } that lets the app open with no network, or null. It loads its server too. */
export async function readSavedSignIn() {
    const signIn = JSON.parse(await readSecret(KEY));
    await loadServerAddress({ signedIn: Boolean(signIn) });
    return signIn;
}

export const saveSignIn = ({ token, user }) => writeSecret(KEY, JSON.stringify({ token, user }));

export const forgetSignIn = () => deleteSecret(KEY);

import { deleteSecret, readSecret, writeSecret } from "./secretStorage";

const KEY = "signIn";

/** The { token, user } that lets the app open with no network, or null. */
export const readSavedSignIn = async () => JSON.parse(await readSecret(KEY));

export const saveSignIn = ({ token, user }) => writeSecret(KEY, JSON.stringify({ token, user }));

export const forgetSignIn = () => deleteSecret(KEY);

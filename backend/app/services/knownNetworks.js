import { isKnownNetwork, rememberNetwork } from "../database/knownNetworks.js";
import { digest } from "./secrets.js";

const keyOf = (subject, network) => digest(`${network} ${subject}`);

/**
 * The places that each email address or phone number has signed in from. Each has attempts of its
 * own, so that strangers who use up an account's attempts do not lock its owner out.
 */
export function createKnownNetworks({ db, now }) {
    return {
        remember: (user, subject, network) =>
            rememberNetwork(db, { key: keyOf(subject, network), userId: user.id, now: now() }),

        /** The limit that counts the attempts on a subject from this network. */
        async scope(limit, subject, network) {
            const key = keyOf(subject, network);
            const isKnown = await isKnownNetwork(db, key);
            return isKnown ? { ...limit, name: `${limit.name}:${key}` } : limit;
        },
    };
}

import { createHash, randomFillSync, randomUUID } from "node:crypto";

/** The native half of expo-crypto. */
export const crypto = {
    randomUUID: () => randomUUID(),
    getRandomValues: (array) => randomFillSync(array),
    digestStringAsync: async (algorithm, text, { encoding }) =>
        createHash(algorithm).update(text).digest(encoding),
};

import { randomUUID } from "expo-crypto";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import { waitingStorage } from "../services/capture/waitingStorage";

/**
 * What other apps sent, until it is an idea: [{ id, text, confirmed }]. It waits through a sign-in
 * and a restart. Only the system's share sheet is `confirmed`; text in a link needs a tap.
 */
export const useIncoming = create(
    persist(() => ({ waiting: [] }), {
        name: "incoming",
        storage: createJSONStorage(() => waitingStorage),
        merge: (stored, current) => ({ waiting: [...(stored?.waiting ?? []), ...current.waiting] }),
    }),
);

export const addIncoming = (share) =>
    useIncoming.setState(({ waiting }) => ({
        waiting: [...waiting, { ...share, id: randomUUID() }],
    }));

export const dropIncoming = (id) =>
    useIncoming.setState(({ waiting }) => ({
        waiting: waiting.filter((share) => share.id !== id),
    }));

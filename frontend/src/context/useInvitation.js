import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

/**
 * The `code` of an invitation link, kept until the server has answered it. `tried` lasts for one
 * run of the app, so that someone who is offline can leave the Join screen.
 */
export const useInvitation = create(
    persist(() => ({ code: null, tried: false }), {
        name: "invitation",
        storage: createJSONStorage(() => AsyncStorage),
        partialize: ({ code }) => ({ code }),
        merge: (stored, current) => ({ ...current, code: current.code ?? stored?.code ?? null }),
    }),
);

export const useUntriedCode = () => useInvitation(({ code, tried }) => (tried ? null : code));

import AsyncStorage from "@react-native-async-storage/async-storage";
import { createStore } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

/**
 * The `code` of an invitation, kept until it is answered or refused. `tried` lasts for one sign-in
 * in one run of the app, so that the Join screen can be left without an answer.
 */
export const heldInvitation = createStore(
    persist(() => ({ code: null, tried: false }), {
        name: "invitation",
        storage: createJSONStorage(() => AsyncStorage),
        partialize: ({ code }) => ({ code }),
        merge: (stored, current) => ({ ...current, code: current.code ?? stored?.code ?? null }),
    }),
);

export const holdInvitation = (code) => heldInvitation.setState({ code, tried: false });

export const setInvitationTried = (tried) => heldInvitation.setState({ tried });

export const dropInvitation = () => heldInvitation.setState({ code: null });

/** Adds the held code to a request that may make an account, for a server that wants one. */
export const withInvitation = (body) => ({
    ...body,
    inviteCode: heldInvitation.getState().code ?? undefined,
});

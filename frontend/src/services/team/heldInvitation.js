import AsyncStorage from "@react-native-async-storage/async-storage";
import { createStore } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import { serverAddress } from "../api/serverAddress";

/**
 * The `code` of an invitation, with its `server` if the link named one, kept until it is answered or
 * refused. `tried` lasts for one sign-in in one run of the app, so that the Join screen can be left
 * without an answer.
 */
export const heldInvitation = createStore(
    persist(() => ({ code: null, server: null, tried: false }), {
        name: "invitation",
        storage: createJSONStorage(() => AsyncStorage),
        partialize: ({ code, server }) => ({ code, server }),
        merge: (stored, current) => (current.code ? current : { ...current, ...stored }),
    }),
);

/** A code can make an account, so no server but its own may learn it. */
export const codeForThisServer = ({ code, server }) =>
    !server || server === serverAddress() ? code : null;

export const holdInvitation = (code, server) =>
    heldInvitation.setState({ code, server, tried: false });

export const setInvitationTried = (tried) => heldInvitation.setState({ tried });

export const dropInvitation = () => heldInvitation.setState({ code: null });

/** Adds the held code to a request that may make an account, for a server that wants one. */
export const withInvitation = (body) => ({
    ...body,
    inviteCode: codeForThisServer(heldInvitation.getState()) ?? undefined,
});

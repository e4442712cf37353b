import { create } from "zustand";
import { forgetSignIn, readSavedSignIn, saveSignIn } from "../services/auth/savedSignIn.js";
import { startSession } from "../services/session/startSession.js";
import { cancelPrompts } from "./usePrompts.js";
import { useSyncState } from "./useSyncState.js";
import { hideToast } from "./useToast.js";

/**
 * Who is signed in. `phase` is "opening", "signedOut", "signedIn" (with `session`) or "blocked"
 * (with `error`: the device's data could not be opened). `expiredUser` is set after a 401.
 */
export const useAuth = create(() => ({
    phase: "opening",
    session: null,
    error: null,
    expiredUser: null,
}));

// The ended session stays in the store, for the screens that are still sliding away.
async function endSession({ erase }) {
    const { session } = useAuth.getState();
    cancelPrompts();
    hideToast();
    await session.stop();
    try {
        if (erase) await session.erase();
    } finally {
        // A stopped session syncs nothing, so its screens must go whatever happens.
        await forgetSignIn();
        useAuth.setState({ phase: "signedOut", expiredUser: erase ? null : session.user });
    }
}

let deleting = false;

function onSyncState(state) {
    // A sync that meets the deleted account must not end the session with its data kept.
    if (deleting) return;
    const expired = state.problem?.status === 401;
    // Text that a full disk refuses lives only in its editor, so a later sync ends the session.
    if (expired && !useAuth.getState().session.editors.hasFailedSave())
        endSession({ erase: false });
    else useSyncState.setState(state);
}

/** Opens the saved sign-in, which needs no network. */
export async function resumeSession() {
    try {
        const signIn = await readSavedSignIn();
        if (!signIn) return useAuth.setState({ phase: "signedOut" });
        useSyncState.setState(useSyncState.getInitialState());
        const session = await startSession(signIn, onSyncState);
        useAuth.setState({ phase: "signedIn", session, error: null, expiredUser: null });
    } catch (error) {
        useAuth.setState({ phase: "blocked", error });
    }
}

/** Takes the { token, user } that any of the sign-in routes replied with. */
export async function completeSignIn(signIn) {
    await saveSignIn(signIn);
    await resumeSession();
}

/** Ends the session and removes the account's data from this device. */
export async function signOut() {
    useAuth.getState().session.revokeToken();
    await endSession({ erase: true });
}

/** Deletes the account on the server, and then its data on this device. */
export async function deleteAccount() {
    deleting = true;
    try {
        await useAuth.getState().session.api.delete("/account");
        await endSession({ erase: true });
    } finally {
        deleting = false;
    }
}

import { create } from "zustand";
import { forgetSignIn, readSavedSignIn, saveSignIn } from "../services/auth/savedSignIn.js";
import { log } from "../services/logger.js";
import { startSession } from "../services/session/startSession.js";
import { cancelPrompts } from "./usePrompts.js";
import { useSyncState } from "./useSyncState.js";
import { hideToast } from "./useToast.js";

/**
 * Who is signed in. `phase` is "opening", "signedOut", "signedIn" (with `session`) or "blocked"
 * (with `error`: the device's data could not be opened). After a 401, `accountState` is "exists",
 * "deleted" or "unknown", and `expiredUser` is set if the work is still on this device. While
 * opening, `hasSignIn` says that a saved sign-in was found.
 */
export const useAuth = create(() => ({
    phase: "opening",
    hasSignIn: false,
    session: null,
    error: null,
    expiredUser: null,
    accountState: null,
}));

// The ended session stays in the store, for the screens that are still sliding away.
async function endSession({ erase, accountState = null }) {
    const { session } = useAuth.getState();
    cancelPrompts();
    hideToast();
    await session.stop();
    try {
        if (erase) await session.erase();
    } finally {
        // A stopped session syncs nothing, so its screens must go whatever happens.
        await forgetSignIn();
        useAuth.setState({
            phase: "signedOut",
            expiredUser: erase ? null : session.user,
            accountState,
        });
    }
}

// One thing at a time may end the session, or its data could be kept by one and erased by another.
let ending = false;

async function whileEnding(task) {
    ending = true;
    try {
        await task();
    } finally {
        ending = false;
    }
}

async function onRefusedToken(session, state) {
    const accountState = await session.askAccountState();
    if (useAuth.getState().session !== session || useAuth.getState().phase !== "signedIn") return;
    const erase = accountState === "deleted";
    // Text that a full disk refuses lives only in its editor, so a later sync ends the session.
    if (erase || (accountState && !session.editors.hasFailedSave()))
        await endSession({ erase, accountState });
    else useSyncState.setState(state);
}

function onSyncState(state) {
    if (ending) return;
    if (state.problem?.status !== 401) return useSyncState.setState(state);
    whileEnding(() => onRefusedToken(useAuth.getState().session, state)).catch((error) =>
        log("Ending the session failed:", error),
    );
}

/** Opens the saved sign-in, which needs no network. */
export async function resumeSession() {
    try {
        const signIn = await readSavedSignIn();
        if (!signIn) return useAuth.setState({ phase: "signedOut" });
        useAuth.setState({ hasSignIn: true });
        useSyncState.setState(useSyncState.getInitialState());
        const session = await startSession(signIn, onSyncState);
        useAuth.setState({
            phase: "signedIn",
            session,
            error: null,
            expiredUser: null,
            accountState: null,
        });
    } catch (error) {
        log("Opening failed:", error);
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
export const deleteAccount = () =>
    whileEnding(async () => {
        const { session } = useAuth.getState();
        await session.api.delete("/account").catch(async (error) => {
            // It may be only the reply that was lost.
            if ((await session.askAccountState()) !== "deleted") throw error;
        });
        await endSession({ erase: true });
    });

/** Moves the work of an account that the server has lost into this one, with the session stopped. */
export async function bringInEarlierWork(lost) {
    const { session } = useAuth.getState();
    useAuth.setState({ phase: "opening" });
    try {
        await session.stop();
        await session.features.earlierWork.bringIn(lost);
    } finally {
        await resumeSession();
    }
}

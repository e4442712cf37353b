import { addNetworkStateListener } from "expo-network";
import { AppState } from "react-native";
import { LOCAL_EDIT } from "../database/writeEdits.js";
import { LONGEST_PAUSE_MS } from "./watcher.js";

// Long enough for the screen to draw the edit first.
const AFTER_WRITE_MS = 300;

// An iPad's app is "inactive" while it is still in view beside another.
const isInView = () => AppState.currentState !== "background";

/**
 * Syncs now and whenever there may be something to exchange, and runs `watch` while the app is in
 * view. Returns a function that stops.
 */
export function startSyncTriggers(workspace, { sync, hasProblem }, watch) {
    let afterWrite = null;
    const unsubscribe = workspace.subscribe((tables) => {
        if (!tables.has(LOCAL_EDIT)) return;
        afterWrite ??= setTimeout(() => {
            afterWrite = null;
            sync();
        }, AFTER_WRITE_MS);
    });
    const retries = setInterval(() => isInView() && hasProblem() && sync(), LONGEST_PAUSE_MS);

    let watching;
    // A request that waited on another network would never be answered.
    function startAfresh() {
        watching?.abort();
        watching = new AbortController();
        if (isInView()) watch(watching.signal);
        sync();
    }
    const subscriptions = [
        addNetworkStateListener(startAfresh),
        AppState.addEventListener("change", (state) => {
            if (state === "active") startAfresh();
            if (state === "background") watching.abort();
        }),
    ];
    startAfresh();

    return () => {
        unsubscribe();
        clearTimeout(afterWrite);
        clearInterval(retries);
        watching.abort();
        subscriptions.forEach((subscription) => subscription.remove());
    };
}

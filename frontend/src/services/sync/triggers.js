import { addNetworkStateListener } from "expo-network";
import { AppState } from "react-native";
import { LOCAL_EDIT } from "../database/writeEdits.js";

const AFTER_WRITE_MS = 1000;
const WHILE_OPEN_MS = 15_000;

/** Syncs now and whenever there may be something to exchange. Returns a function that stops. */
export function startSyncTriggers(workspace, sync) {
    let afterWrite = null;
    const unsubscribe = workspace.subscribe((tables) => {
        if (!tables.has(LOCAL_EDIT)) return;
        afterWrite ??= setTimeout(() => {
            afterWrite = null;
            sync();
        }, AFTER_WRITE_MS);
    });
    const interval = setInterval(() => AppState.currentState === "active" && sync(), WHILE_OPEN_MS);
    const subscriptions = [
        addNetworkStateListener(() => sync()),
        AppState.addEventListener("change", (state) => state === "active" && sync()),
    ];
    sync();

    return () => {
        unsubscribe();
        clearTimeout(afterWrite);
        clearInterval(interval);
        subscriptions.forEach((subscription) => subscription.remove());
    };
}

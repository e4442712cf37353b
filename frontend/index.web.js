import "@expo/metro-runtime";
import { readSavedSignIn } from "./src/services/auth/savedSignIn.js";
import { deviceDatabase } from "./src/services/database/deviceDatabase.js";
import { keepAppOffline } from "./src/services/offline/keepAppOffline.js";

const AFTER_LAUNCH_MS = 1000;

// The session meets any failure again, and explains it.
const ignore = () => {};

/** SQLite's worker needs the tab's lock, whose grant would wait behind the router's start. */
async function startDatabase() {
    if (!(await readSavedSignIn())) return;
    deviceDatabase().catch(ignore);
    // This is answered after the request for the lock, but does not wait for another tab.
    await navigator.locks.query();
}

startDatabase()
    .catch(ignore)
    .then(() => require("expo-router/entry"));
keepAppOffline();

// A phone loads this at launch. Here the first board or dialog would wait for it.
setTimeout(() => require("react-native-reanimated"), AFTER_LAUNCH_MS);

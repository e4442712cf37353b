import "@expo/metro-runtime";
import { readSavedSignIn } from "./src/services/auth/savedSignIn.js";
import { deviceDatabase } from "./src/services/database/deviceDatabase.js";
import { keepAppOffline } from "./src/services/offline/keepAppOffline.js";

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

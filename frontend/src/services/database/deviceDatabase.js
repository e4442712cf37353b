import { openDatabaseAsync } from "expo-sqlite";
import { claimStorage } from "./claimStorage";
import { openDatabase } from "./database.js";

let opening = null;

/** The device's one database, which every account shares. */
export function deviceDatabase() {
    opening ??= claimStorage()
        .then(() => openDatabaseAsync("planner.db"))
        .then(openDatabase)
        .catch((error) => {
            opening = null;
            throw error;
        });
    return opening;
}

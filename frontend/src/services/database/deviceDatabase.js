import { openDatabaseAsync } from "expo-sqlite";
import { claimStorage } from "./claimStorage";
import { openDatabase } from "./database.js";
import { keepStatements } from "./keepStatements.js";

let opening = null;

function explainRefusal(cause) {
    const message =
        "This device's storage cannot be used. Free some room, or leave private browsing.";
    throw new Error(message, { cause });
}

/** The device's one database, which every account shares. */
export function deviceDatabase() {
    opening ??= claimStorage()
        .then(() => openDatabaseAsync("planner.db").catch(explainRefusal))
        .then(keepStatements)
        .then(openDatabase)
        .catch((error) => {
            opening = null;
            throw error;
        });
    return opening;
}

import { log } from "../logger.js";

// In a browser, the driver hides the cause of a failed write behind "Error finalizing statement".
const KNOWN_FAILURES = [
    [/disk is full|no space|quota/i, "storage_full", "This device's storage is full."],
    [/disk image|not a database/i, "storage_damaged", "The app's data on this device is damaged."],
    [/is locked/i, "storage_busy", "The app's data is in use elsewhere. Try again in a moment."],
    [
        /I\/O|unable to open|readonly|finalizing/i,
        "storage_failed",
        "This device's storage is full or cannot be used.",
    ],
];

/** Throws a driver's error in words that a user can act on. */
export function explainFailure(cause) {
    const [, code, message] = KNOWN_FAILURES.find(([pattern]) => pattern.test(cause.message)) ?? [
        null,
        "query_failed",
        "A fault in the app stopped this, and nothing was changed.",
    ];
    const error = Object.assign(new Error(message, { cause }), { code });
    log("Database failed:", error);
    throw error;
}

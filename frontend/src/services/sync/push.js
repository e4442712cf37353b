import { MAX_PUSH_CHANGES } from "../../../../domain/limits.js";
import { TIMEOUT_MS, unexpectedReply } from "../api/client.js";
import { takeBatch } from "../database/changeQueue.js";
import { storeResults } from "./storeResults.js";

// A poor mobile line. A large push that always timed out on one would never get through.
const SLOWEST_BYTES_PER_MS = 5;

const answersEach = (results, changes) =>
    results?.length === changes.length &&
    results.every(
        ({ id, status }, index) =>
            id === changes[index].id && ["applied", "rejected"].includes(status),
    );

/** Sends the queue in order, until it is empty. */
export async function push(workspace, api) {
    let limit = MAX_PUSH_CHANGES;
    let whole = false;
    for (;;) {
        const entries = await workspace.transact((db) => takeBatch(db, { limit, whole }));
        if (entries.length === 0) return;
        const changes = entries.map((entry) => entry.change);
        // The cursor lets a restored server refuse edits to records that it no longer has.
        const cursor = workspace.getSyncState().cursor ?? undefined;
        const size = entries.reduce((sum, entry) => sum + entry.size, 0);
        const timeout = TIMEOUT_MS + Math.ceil(size / SLOWEST_BYTES_PER_MS);
        try {
            const { results } = await api.post("/sync/push", { changes, cursor }, { timeout });
            if (!answersEach(results, changes)) throw unexpectedReply();
            await workspace.transact((db) => storeResults(db, entries, results));
        } catch (error) {
            // The server's text has changed since, and only whole texts can be merged or kept.
            if (error.code === "text_changed" && !whole) whole = true;
            // A proxy may allow smaller bodies than the server does.
            else if (error.status === 413 && entries.length > 1)
                limit = Math.ceil(entries.length / 2);
            else throw error;
        }
    }
}

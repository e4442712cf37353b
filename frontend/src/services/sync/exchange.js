import { MAX_PUSH_CHANGES } from "../../../../domain/limits.js";
import { TIMEOUT_MS, unexpectedReply } from "../api/client.js";
import { takeBatch } from "../database/changeQueue.js";
import { beginRecovery } from "./recovery.js";
import { storePage } from "./storePage.js";
import { storeResults } from "./storeResults.js";

const NOTICEABLE_DRIFT_MS = 1000;
// A poor mobile line. A large push that always timed out on one would never get through.
const SLOWEST_CHARACTERS_PER_MS = 5;

const answersEach = (results, changes) =>
    results?.length === changes.length &&
    results.every(
        ({ id, status }, index) =>
            id === changes[index].id && ["applied", "rejected"].includes(status),
    );

async function push(workspace, api) {
    let limit = MAX_PUSH_CHANGES;
    for (;;) {
        const entries = await workspace.transact((db) => takeBatch(db, limit));
        if (entries.length === 0) return;
        const changes = entries.map((entry) => entry.change);
        // The cursor lets a restored server refuse edits to records that it no longer has.
        const cursor = workspace.getSyncState().cursor ?? undefined;
        const size = entries.reduce((sum, entry) => sum + entry.size, 0);
        const timeout = TIMEOUT_MS + Math.ceil(size / SLOWEST_CHARACTERS_PER_MS);
        try {
            const { results } = await api.post("/sync/push", { changes, cursor }, { timeout });
            if (!answersEach(results, changes)) throw unexpectedReply();
            await workspace.transact((db) => storeResults(db, entries, results));
        } catch (error) {
            // A proxy may allow smaller bodies than the server does.
            if (error.status !== 413 || entries.length === 1) throw error;
            limit = Math.ceil(entries.length / 2);
        }
    }
}

async function fetchPage(workspace, api, since) {
    const page = await api.get("/sync/pull", { params: { since: since ?? undefined } });
    const clockOffset = Date.parse(page.serverTime) - workspace.now();
    if (!Array.isArray(page.records) || !page.cursor || Number.isNaN(clockOffset)) {
        throw unexpectedReply();
    }
    return { page, clockOffset };
}

async function pull(workspace, api, onProgress) {
    let next = fetchPage(workspace, api, workspace.getSyncState().cursor);
    while (next) {
        const { page, clockOffset } = await next;
        // The next page travels while this one is stored. Its failure is met on the next turn.
        next = page.hasMore ? fetchPage(workspace, api, page.cursor) : null;
        next?.catch(() => {});
        const state = workspace.getSyncState();
        const drift = Math.abs(clockOffset - state.clockOffset);
        const offset = drift > NOTICEABLE_DRIFT_MS ? clockOffset : state.clockOffset;
        await workspace.transact((db) => storePage(db, page, offset));
        onProgress(page.hasMore ? page.progress : null);
    }
}

/** One round of sync: push in order, then pull. */
export async function exchangeChanges(workspace, api, onProgress) {
    try {
        if (workspace.getSyncState().recovering) await pull(workspace, api, onProgress);
        await push(workspace, api);
        await pull(workspace, api, onProgress);
    } catch (error) {
        if (error.code !== "stale_cursor") throw error;
        await workspace.transact(beginRecovery);
        await exchangeChanges(workspace, api, onProgress);
    }
}

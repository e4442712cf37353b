import { MAX_PUSH_CHANGES } from "../../../../domain/limits.js";
import { TIMEOUT_MS, unexpectedReply } from "../api/client.js";
import { takeBatch } from "../database/changeQueue.js";
import { beginRecovery } from "./recovery.js";
import { storePage } from "./storePage.js";
import { storeResults } from "./storeResults.js";

const NOTICEABLE_DRIFT_MS = 1000;
const MAX_PAGES_PER_COMMIT = 6;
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

async function storePages(workspace, pages, clockOffset) {
    const known = workspace.getSyncState().clockOffset;
    const offset = Math.abs(clockOffset - known) > NOTICEABLE_DRIFT_MS ? clockOffset : known;
    const joined = { ...pages.at(-1), records: pages.flatMap((page) => page.records) };
    await workspace.transact((db) => storePage(db, joined, offset));
}

/** Pages keep coming while one is stored, and share the next commit, whose cost grows with the data. */
async function pull(workspace, api, onProgress) {
    const arrived = [];
    let { cursor } = workspace.getSyncState();
    let storing;
    let busy = false;
    try {
        for (let hasMore = true; hasMore;) {
            const { page, clockOffset } = await fetchPage(workspace, api, cursor);
            ({ cursor, hasMore } = page);
            arrived.push(page);
            if (hasMore && busy && arrived.length < MAX_PAGES_PER_COMMIT) continue;
            await storing;
            busy = true;
            storing = storePages(workspace, arrived.splice(0), clockOffset).then(() => {
                busy = false;
                onProgress(page.hasMore ? page.progress : null);
            });
            // A failure is met where it is next awaited.
            storing.catch(() => {});
        }
    } finally {
        await storing;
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

import { correctOffset } from "../../../../domain/clock.js";
import { unexpectedReply } from "../api/client.js";
import { storePage } from "./storePage.js";

const MAX_PAGES_PER_COMMIT = 6;

async function fetchPage(api, now, params) {
    const sentAt = now();
    const page = await api.get("/sync/pull", { params });
    const trip = { sentAt, receivedAt: now(), serverTime: Date.parse(page?.serverTime) };
    if (Number.isNaN(trip.serverTime) || !Array.isArray(page.records) || !page.cursor) {
        throw unexpectedReply();
    }
    for (const { record, changedAt } of page.records) if (changedAt) record.changedAt = changedAt;
    return { ...page, trip };
}

/** For work that runs beside other work. Its failure is met where it is next awaited. */
function meanwhile(promise) {
    promise.catch(() => {});
    return promise;
}

async function storePages(workspace, pages, onProgress) {
    const joined = { ...pages.at(-1), records: pages.flatMap((page) => page.records) };
    const trips = pages.map((page) => page.trip);
    const clockOffset = trips.reduce(correctOffset, workspace.getSyncState().clockOffset);
    await workspace.transact((db) => storePage(db, joined, clockOffset));
    onProgress(joined.hasMore ? joined.progress : null);
}

/** Pages keep coming while one is stored, and share the next commit, whose cost grows with the data. */
export async function pull(workspace, api, onProgress) {
    const { cursor, receipt, server } = workspace.getSyncState();
    const request = (since) =>
        meanwhile(fetchPage(api, workspace.now, { since, receipt, schema: server?.id ?? "none" }));
    const arrived = [];
    let storing;
    let busy = false;
    let commits = 0;
    try {
        let next = request(cursor);
        while (next) {
            const page = await next;
            next = page.hasMore && request(page.cursor);
            arrived.push(page);
            // The first commits are short, as the screen has to read between them to show anything.
            if (next && busy && arrived.length < Math.min(commits, MAX_PAGES_PER_COMMIT)) continue;
            await storing;
            commits += 1;
            busy = true;
            const stored = storePages(workspace, arrived.splice(0), onProgress);
            storing = meanwhile(stored.then(() => (busy = false)));
        }
    } finally {
        await storing;
    }
}

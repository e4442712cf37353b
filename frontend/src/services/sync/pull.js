import { correctOffset } from "../../../../domain/clock.js";
import { fetchPages } from "./fetchPages.js";
import { storePage } from "./storePage.js";

const MAX_PAGES_PER_COMMIT = 6;

async function storePages(workspace, pages) {
    const joined = { ...pages.at(-1), records: pages.flatMap((page) => page.records) };
    const trips = pages.map((page) => page.trip);
    const clockOffset = trips.reduce(correctOffset, workspace.getSyncState().clockOffset);
    await workspace.transact((db) => storePage(db, joined, clockOffset));
}

/** Pages keep coming while one is stored, and share the next commit, whose cost grows with the data. */
export async function pull(workspace, api, onProgress) {
    const arrived = [];
    let storing;
    let busy = false;
    let commits = 0;
    async function onPage(page) {
        arrived.push(page);
        // The first commits are short, as the screen has to read between them to show anything.
        const limit = Math.min(commits, MAX_PAGES_PER_COMMIT);
        if (page.hasMore && busy && arrived.length < limit) return;
        await storing;
        commits += 1;
        busy = true;
        storing = storePages(workspace, arrived.splice(0)).then(() => {
            busy = false;
            onProgress(page.hasMore ? page.progress : null);
        });
        // A failure is met where it is next awaited.
        storing.catch(() => {});
    }
    try {
        const { cursor, receipt, server } = workspace.getSyncState();
        const params = { receipt, schema: server?.id ?? "none" };
        await fetchPages(api, workspace.now, cursor, onPage, params);
    } finally {
        await storing;
    }
}

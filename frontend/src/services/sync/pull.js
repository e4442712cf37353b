import { fetchPages } from "./fetchPages.js";
import { storePage } from "./storePage.js";

const NOTICEABLE_DRIFT_MS = 1000;
const MAX_PAGES_PER_COMMIT = 6;

async function storePages(workspace, pages) {
    const last = pages.at(-1);
    const known = workspace.getSyncState().clockOffset;
    const drifted = Math.abs(last.clockOffset - known) > NOTICEABLE_DRIFT_MS;
    const joined = { ...last, records: pages.flatMap((page) => page.records) };
    await workspace.transact((db) => storePage(db, joined, drifted ? last.clockOffset : known));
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
        await fetchPages(api, workspace.now, workspace.getSyncState().cursor, onPage);
    } finally {
        await storing;
    }
}

import { TIMEOUT_MS, unexpectedReply } from "../api/client.js";
import { receivedJson } from "../database/records.js";

// Two full pages share the line.
const LATER_PAGE_TIMEOUT_MS = 2 * TIMEOUT_MS;

/** The server writes an entry to a line, which gives each record's own text. A proxy may not. */
function noteReceivedJson(entries, text) {
    const lines = text.split("\n").slice(1, -1);
    if (lines.length !== entries?.length) return;
    entries.forEach((entry, index) => {
        const line = lines[index];
        const start = `{"table":"${entry.table}","record":`;
        if (line.startsWith(start) && Object.keys(entry).length === 2)
            receivedJson.set(entry.record, line.slice(start.length, line.lastIndexOf("}")));
    });
}

/** What is not JSON stays text, for the API client to explain. */
function parsePage(text) {
    try {
        const page = JSON.parse(text);
        noteReceivedJson(page.records, text);
        return page;
    } catch {
        return text;
    }
}

async function fetchPage(api, now, since, timeout) {
    const page = await api.get("/sync/pull", {
        params: { since: since ?? undefined },
        transformResponse: parsePage,
        timeout,
    });
    const clockOffset = Date.parse(page?.serverTime) - now();
    if (Number.isNaN(clockOffset) || !Array.isArray(page.records) || !page.cursor) {
        throw unexpectedReply();
    }
    return { ...page, clockOffset };
}

/** Calls `onPage` with each page after a cursor, in order, while the next two are on their way. */
export async function fetchPages(api, now, cursor, onPage) {
    function request(since) {
        const reply = fetchPage(api, now, since, LATER_PAGE_TIMEOUT_MS);
        // A failure is met when the page's turn comes.
        reply.catch(() => {});
        return { since, reply };
    }
    let page = await fetchPage(api, now, cursor, TIMEOUT_MS);
    let early;
    while (page.hasMore) {
        // A write on the server can move a page's end, and then what was asked early does not fit.
        const next = early?.since === page.cursor ? early : request(page.cursor);
        early = page.nextCursor && { ...request(page.nextCursor), isEarly: true };
        await onPage(page);
        page = await next.reply;
        // It may have been read before the page ahead of it, and so lack a record that left that one.
        if (next.isEarly) page.hasMore = true;
    }
    await onPage(page);
}

import { TIMEOUT_MS, unexpectedReply } from "../api/client.js";
import { receivedJson } from "../database/records.js";

// Two full pages share the line, which may be a poor one.
const LATER_PAGE_TIMEOUT_MS = 5 * TIMEOUT_MS;

/** The server writes a record to a line. Any other reply is left for the API client to explain. */
function parsePage(text) {
    let page;
    try {
        page = JSON.parse(text);
    } catch {
        return text;
    }
    const lines = text.split("\n").slice(1, -1);
    if (lines.length !== page?.records?.length) return page;
    page.records.forEach(({ table, record }, index) => {
        const line = lines[index];
        const start = `{"table":"${table}","record":`.length;
        receivedJson.set(record, line.slice(start, line.lastIndexOf("}")));
    });
    return page;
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
        early = page.nextCursor && request(page.nextCursor);
        await onPage(page);
        page = await next.reply;
    }
    await onPage(page);
}

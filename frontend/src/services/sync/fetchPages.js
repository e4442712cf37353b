import { TIMEOUT_MS, unexpectedReply } from "../api/client.js";
import { receivedJson } from "../database/records.js";

// Two full pages share the line.
const LATER_PAGE_TIMEOUT_MS = 2 * TIMEOUT_MS;

/** The server writes an entry to a line, which gives each record's own text. A proxy may not. */
function noteReceivedJson(entries, text) {
    const lines = text.split("\n").slice(1, -1);
    if (lines.length !== entries?.length) return;
    entries.forEach(({ table, changedAt, record, ...unknown }, index) => {
        const times = changedAt ? `"changedAt":${JSON.stringify(changedAt)},` : "";
        const line = lines[index];
        const start = `{"table":"${table}",${times}"record":{`;
        if (line.startsWith(start) && Object.keys(unknown).length === 0)
            receivedJson.set(record, `{${times}${line.slice(start.length, line.lastIndexOf("}"))}`);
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

async function fetchPage(api, now, params, timeout) {
    const sentAt = now();
    const page = await api.get("/sync/pull", {
        params,
        transformResponse: parsePage,
        timeout,
    });
    const trip = { sentAt, receivedAt: now(), serverTime: Date.parse(page?.serverTime) };
    if (Number.isNaN(trip.serverTime) || !Array.isArray(page.records) || !page.cursor) {
        throw unexpectedReply();
    }
    for (const { record, changedAt } of page.records) if (changedAt) record.changedAt = changedAt;
    return { ...page, trip };
}

/**
 * Calls `onPage` with each page after a cursor, in order, while the next two are on their way.
 * `params` go with every request.
 */
export async function fetchPages(api, now, cursor, onPage, params) {
    function request(since) {
        const reply = fetchPage(api, now, { ...params, since }, LATER_PAGE_TIMEOUT_MS);
        // A failure is met when the page's turn comes.
        reply.catch(() => {});
        return { since, reply };
    }
    let page = await fetchPage(api, now, { ...params, since: cursor }, TIMEOUT_MS);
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

import { TABLE_NAMES } from "../../../../domain/tables.js";
import { dropAcknowledged, isQueueEmpty } from "../database/changeQueue.js";
import { storeArrivals } from "./arrivals.js";
import { keepLateText } from "./lateText.js";
import { rebuildRecords } from "./overlay.js";
import { resendMissing, resendNewer } from "./recovery.js";

/** Stores one pulled page together with its cursor. */
export async function storePage(db, { records, cursor, hasMore, schema }, clockOffset) {
    // Only a finished pull is sure to include the acknowledged changes.
    const settled = hasMore ? [] : await dropAcknowledged(db);
    const { recovering, caughtUp, receipt, server } = db.syncState;
    // As on a new device: with no change to lay over them, records are stored as they came.
    const plain = !recovering && settled.length === 0 && (await isQueueEmpty(db));

    for (const table of TABLE_NAMES) {
        const pulled = new Map();
        for (const entry of records)
            if (entry.table === table) pulled.set(entry.record.id, entry.record);
        const settledIds = settled.filter((entry) => entry.table === table).map(({ id }) => id);
        await keepLateText(db, table, [...pulled.values()]);
        if (recovering) await resendNewer(db, table, pulled);
        if (plain) await storeArrivals(db, table, [...pulled.values()]);
        else if (pulled.size + settledIds.length > 0)
            await rebuildRecords(db, table, pulled, settledIds);
        if (recovering && !hasMore) await resendMissing(db, table);
    }
    await db.saveSyncState({
        cursor,
        clockOffset,
        receipt: hasMore ? receipt : null,
        // The terms come only when they are not the known ones. Release 1.0 states nothing.
        server: schema && !schema.terms ? server : (schema ?? {}),
        caughtUp: caughtUp || !hasMore,
        recovering: recovering && hasMore,
    });
}

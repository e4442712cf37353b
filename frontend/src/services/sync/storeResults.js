import { entriesFor, markAcknowledged, removeEntries } from "../database/changeQueue.js";
import { bases } from "../database/keyedRows.js";
import { rebuildRecords } from "./overlay.js";
import { keepRejected } from "./rejections.js";

async function reject(db, entry, error) {
    const { table, recordId } = entry.change;
    const queued = await entriesFor(db, table, [recordId]);
    const wasPulled = (await bases.find(db, table, [recordId])).get(recordId);
    const wasTheCreate = !wasPulled && queued[0]?.position === entry.position;
    const refused = queued.filter(({ position, state }) =>
        wasTheCreate ? state !== "acknowledged" : position === entry.position,
    );
    for (const { change } of refused) {
        // A refused delete loses no work: the record just shows again.
        if (change.op !== "upsert") continue;
        await keepRejected(db, table, recordId, change.payload, error, change.was);
    }
    await removeEntries(db, refused);
    await rebuildRecords(db, table, new Map(), [recordId]);
}

/** Records the server's answer to each entry of a pushed batch. */
export async function storeResults(db, entries, results) {
    await markAcknowledged(
        db,
        entries.filter((_, index) => results[index].status === "applied"),
    );
    for (const [index, { status, error }] of results.entries()) {
        if (status !== "applied") await reject(db, entries[index], error);
    }
}

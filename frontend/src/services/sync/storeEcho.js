import { layOver } from "../../../../domain/changes.js";
import { correctOffset } from "../../../../domain/clock.js";
import { TABLES } from "../../../../domain/tables.js";
import { toFingerprint } from "../../../../domain/writtenText.js";
import { entriesFor } from "../database/changeQueue.js";
import { findPulled } from "../database/keyedRows.js";
import { storePage } from "./storePage.js";

/** What the server should hold of a record. The user may have typed on since. */
async function asAcknowledged(db, table, id) {
    const pulled = (await findPulled(db, table, [id])).get(id);
    return (await entriesFor(db, table, [id]))
        .filter(({ state }) => state === "acknowledged")
        .reduce((record, { change }) => layOver(record, change), pulled);
}

/** Puts this device's texts in place of a record's fingerprints, and says whether they all fit. */
async function fillTexts(db, { table, record }) {
    const ours = await asAcknowledged(db, table, record.id);
    for (const [field, value] of Object.entries(record)) {
        if (!value?.hash) continue;
        record[field] = ours?.[field] ?? "";
        if (toFingerprint(await db.sha256(record[field])) !== value.hash) return false;
    }
    return true;
}

/** Stores a push's echo as the page that a pull would bring, and says whether it could. */
export async function storeEcho(db, { echo, receipt }, trip) {
    const records = echo.records.filter(({ table }) => table in TABLES);
    for (const entry of records) {
        if (!(await fillTexts(db, entry))) return false;
        entry.record.changedAt = entry.changedAt;
    }
    const { clockOffset, server } = db.syncState;
    await storePage(
        db,
        { records, cursor: receipt, hasMore: false, schema: server },
        correctOffset(clockOffset, { ...trip, serverTime: Date.parse(echo.serverTime) }),
    );
    return true;
}

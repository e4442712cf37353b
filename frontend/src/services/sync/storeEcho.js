import { layOver } from "../../../../domain/changes.js";
import { correctOffset } from "../../../../domain/clock.js";
import { splitForEcho } from "../../../../domain/echo.js";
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

/** Stores a push's echo as the page that a pull would bring, and says whether it could. */
export async function storeEcho(db, { echo, receipt }, trip) {
    const records = [];
    for (const { table, changedAt, record, hash } of echo.records) {
        if (!TABLES[table]) return false;
        const { authored } = splitForEcho(table, await asAcknowledged(db, table, record.id));
        if (toFingerprint(await db.sha256(JSON.stringify(authored))) !== hash) return false;
        records.push({ table, record: { ...record, ...authored, changedAt } });
    }
    const { clockOffset, server } = db.syncState;
    await storePage(
        db,
        { records, cursor: receipt, hasMore: false, schema: server },
        correctOffset(clockOffset, { ...trip, serverTime: Date.parse(echo.serverTime) }),
    );
    return true;
}

import { layOver } from "../../../../domain/changes.js";
import { entriesFor } from "../database/changeQueue.js";
import { bases } from "../database/keyedRows.js";
import { dropRecords } from "../database/records.js";
import { storeArrivals } from "./arrivals.js";

/**
 * Works out again what the user sees of some records: the last pulled state with the queued
 * changes laid over it. `pulled` holds new states by id; `otherIds` keep the base that they have.
 */
export async function rebuildRecords(db, table, pulled, otherIds = []) {
    const unpulledIds = otherIds.filter((id) => !pulled.has(id));
    const states = new Map([...(await bases.find(db, table, unpulledIds)), ...pulled]);
    const ids = [...states.keys()];

    const shown = new Map(states);
    const stillQueued = new Set();
    for (const { change } of await entriesFor(db, table, ids)) {
        shown.set(change.recordId, layOver(shown.get(change.recordId), change));
        stillQueued.add(change.recordId);
    }
    await bases.put(db, table, new Map([...pulled].filter(([id]) => stillQueued.has(id))));
    await bases.remove(
        db,
        table,
        otherIds.filter((id) => !stillQueued.has(id)),
    );
    await storeArrivals(db, table, [...shown.values()].filter(Boolean));
    await dropRecords(
        db,
        table,
        ids.filter((id) => !shown.get(id)),
    );
}

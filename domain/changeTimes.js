import { difference } from "./changes.js";
import { TABLES } from "./tables.js";

// A device stores each pulled record with its `changedAt`: the server's time, in milliseconds, of
// the commit that last changed each field and switch. "*" stands for all that are not listed. After
// a restore, these times tell whether one value came from the other or both sides changed it.

/** Release 1.0 kept no such times, so its records have the nearest thing. */
export const timesOf = (record) => record.changedAt ?? { "*": Date.parse(record.updatedAt) };

export const timeOf = (times, key) => times[key] ?? times["*"];

/** A payload as [key, payload] pairs, one for each field and each switch. */
export const partsOf = (table, payload) =>
    Object.entries(payload).flatMap(([name, value]) =>
        TABLES[table].fields[name].switches
            ? Object.entries(value).map(([id, on]) => [id, { [name]: { [id]: on } }])
            : [[name, { [name]: value }]],
    );

/** The `changedAt` of an entry that is stored in the commit of time `at`. */
export function timesAfterCommit({ table, record, stored }, at) {
    if (!stored || stored.record.purged !== record.purged) return { "*": at };
    const times = { ...stored.times };
    if (record.purged) return times;
    for (const [key] of partsOf(table, difference(table, record, stored.record))) times[key] = at;
    return times;
}

import { TABLES } from "../tables.js";

// An entry is a record with what the server alone knows about it. Times are in milliseconds.
//   stamps    when each field, and each switch, was last set
//   writers   the device that last wrote each typed field
//   editedAt  the latest edit that outweighs an older delete
//   stored    the record as it was loaded, and the `times` of its changedAt
//   purgeAt   when a deleted record is emptied
// An outline is an entry whose record was loaded without its text, and has a `fingerprint` of it.

export const newEntry = (table, record) => ({
    table,
    record,
    stamps: {},
    writers: {},
    editedAt: null,
    purgeAt: null,
});

export const toInstant = (time) => new Date(time).toISOString();

/** An absent instant is earlier than every other. */
export const toTime = (instant) => (instant ? Date.parse(instant) : -Infinity);

export function raiseUpdatedAt({ record }, stamp) {
    if (stamp > toTime(record.updatedAt)) record.updatedAt = toInstant(stamp);
}

/** The id of the record that this one lives and dies with. A tombstone has none. */
export const parentIdOf = ({ table, record }) => record[TABLES[table].parent] ?? null;

import { partsOf, timeOf } from "../changeTimes.js";
import { instantSchema } from "../fields.js";
import { checkPayload, tombstone, withPayload } from "../records.js";
import { childTables, isPurgedAlone } from "../relations.js";
import { TABLES } from "../tables.js";
import { purge } from "./deletion.js";
import { newEntry, raiseUpdatedAt, toInstant } from "./entries.js";
import { upsert } from "./upsert.js";

// A change with `resent` is not an edit. It is a record as a device pulled it before the server
// was restored, and `resent` is that record's `changedAt`. An entry's stamps note how much lost
// history it has taken in: up to the time $knownUpTo, and by $line, from which epoch into which.

/** Whether our value came "after" the server's, "before" it, or "beside" it. */
function placeOf({ stored, stamps }, key, resent, { isOwnCommit, isOtherLine }) {
    // What this push has only just made has no history to compare.
    if (!stored) return "beside";
    const [ours, theirs] = [timeOf(resent, key), timeOf(stored.times, key)];
    if (theirs < ours) return isOtherLine && !isOwnCommit(theirs) ? "beside" : "after";
    const wasSeen = isOwnCommit(ours) || (!isOtherLine && ours <= stamps.$knownUpTo);
    return ours < theirs && wasSeen ? "before" : "beside";
}

const stampOf = ({ resent }, key, stamp) => Math.min(timeOf(resent, key), stamp);

const shownStampSchema = instantSchema("A stamp");

/** Where the record shows when a field was set, as `stageSince` does, that comes back too. */
function keepShownStamp({ table, record }, key, payload) {
    const name = TABLES[table].fields[key]?.stampedIn;
    if (name) record[name] = shownStampSchema.safeParse(payload[name]).data ?? null;
}

function createAgain(set, change, stamp, context) {
    const { table, recordId, payload, resent } = change;
    upsert(set, change, stamp, context);
    const entry = set.get(table, recordId);
    for (const [key] of partsOf(table, checkPayload(table, payload, { creating: true }))) {
        entry.stamps[key] = stampOf(change, key, stamp);
        keepShownStamp(entry, key, payload);
    }
    entry.stored = { record: { ...entry.record }, times: { ...resent } };
}

function updateAgain(set, change, stamp, context) {
    const { table, recordId, payload, resent } = change;
    const entry = set.get(table, recordId);
    for (const [key, part] of partsOf(table, checkPayload(table, payload, { creating: false }))) {
        const place = placeOf(entry, key, resent, context);
        if (place === "before") continue;
        const replaces = place === "after";
        if (replaces) delete entry.stamps[key];
        const was = replaces ? { [key]: entry.record[key] } : {};
        upsert(set, { ...change, payload: part, was }, stampOf(change, key, stamp), context);
        if (!replaces) continue;
        keepShownStamp(entry, key, payload);
        entry.stored.times[key] = timeOf(resent, key);
        entry.stored.record = withPayload(table, entry.stored.record, part);
    }
    upsert(set, { ...change, payload: {} }, stamp, context);
}

const familyOf = (set, entry) => [
    entry,
    ...childTables(entry.table)
        .flatMap((table) => set.childrenOf(entry.record.id, table))
        .flatMap((child) => familyOf(set, child)),
];

/** What was deleted forever stays so. `purgedAgain` has devices keep text that they wrote since. */
function purgeAgain(set, { table, recordId: id, resent }, stamp, { isOwnCommit }) {
    const at = toInstant(stamp);
    const entry = set.get(table, id);
    if (!entry) {
        set.touch(newEntry(table, tombstone({ id, createdAt: at, updatedAt: at, deletedAt: at })));
        return;
    }
    // The server has seen this purge, so the record is one that was added again after it.
    if (isOwnCommit(resent["*"]) && TABLES[table].derivedId) return;
    if (!isPurgedAlone(table) || entry.record.builtInKey) return;
    const family = familyOf(set, entry).filter(({ record }) => !record.purged);
    raiseUpdatedAt(entry, stamp);
    purge(set, entry, at);
    for (const member of family) {
        member.record.purgedAgain = true;
        member.stored = { record: member.record, times: { "*": resent["*"] } };
    }
}

/** Merges a resent upsert or purge. `context` also has the `epoch`, and `isOwnCommit(time)`. */
export function mergeResent(set, change, stamp, context) {
    const { table, recordId, op, resent, resentFrom } = change;
    if (op === "purge") return purgeAgain(set, change, stamp, context);

    const found = set.get(table, recordId);
    const [from, into] = found?.stamps.$line ?? [];
    // After two restores, two devices can each hold a history that the other never saw.
    const isOtherLine = into === context.epoch && from !== resentFrom;
    const merge = found && !found.record.purged ? updateAgain : createAgain;
    merge(set, change, stamp, { ...context, isOtherLine });

    const { stamps } = set.get(table, recordId);
    stamps.$knownUpTo = Math.max(stamps.$knownUpTo ?? 0, ...Object.values(resent));
    stamps.$line = [isOtherLine ? "several" : resentFrom, context.epoch];
}

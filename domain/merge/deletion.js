import { DAYS_UNTIL_PURGE } from "../limits.js";
import { tombstone } from "../records.js";
import { childTables, isPurgedAlone } from "../relations.js";
import { raiseUpdatedAt, toInstant, toTime } from "./entries.js";

export const PURGE_DELAY = DAYS_UNTIL_PURGE * 24 * 60 * 60 * 1000;

export function markDeleted(set, entry, stamp, now) {
    if (stamp > toTime(entry.record.deletedAt)) {
        entry.record.deletedAt = toInstant(stamp);
        entry.purgeAt = isPurgedAlone(entry.table) ? now + PURGE_DELAY : null;
    }
    if (entry.table === "conflicts") entry.record.text = "";
    raiseUpdatedAt(entry, stamp);
    set.touch(entry);
}

export function markLive(entry) {
    entry.record.deletedAt = null;
    delete entry.record.unseenTextAt;
    entry.purgeAt = null;
}

/** Undoes a delete that is older than the stamp, and says whether there was one. */
export function reviveIfOlder(entry, stamp) {
    if (!entry.record.deletedAt || toTime(entry.record.deletedAt) >= stamp) return false;
    markLive(entry);
    raiseUpdatedAt(entry, stamp);
    return true;
}

/** Leaves tombstones in place of the entry and of everything that lives and dies with it. */
export function purge(set, entry, deletedAt) {
    if (entry.record.purged) return;
    entry.record = tombstone({ ...entry.record, deletedAt: entry.record.deletedAt ?? deletedAt });
    entry.stamps = {};
    entry.writers = {};
    entry.purgeAt = null;
    raiseUpdatedAt(entry, toTime(entry.record.deletedAt));
    set.touch(entry);
    for (const table of childTables(entry.table)) {
        for (const child of set.childrenOf(entry.record.id, table)) purge(set, child, deletedAt);
    }
}

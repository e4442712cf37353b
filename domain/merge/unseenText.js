import { childTables } from "../relations.js";
import { RESTORABLE_TABLES } from "../writtenText.js";
import { PURGE_DELAY } from "./deletion.js";
import { toInstant } from "./entries.js";

function holdsOtherThan(set, entry, fingerprints) {
    const fingerprint = set.fingerprintOf(entry);
    if (fingerprint && !fingerprints.has(fingerprint)) return true;
    return childTables(entry.table).some((table) =>
        set
            .childrenOf(entry.record.id, table)
            .some((child) => holdsOtherThan(set, child, fingerprints)),
    );
}

/** Whether a delete or purge reaches text that its author, by its own account, did not have. */
export const reachesUnseenText = (set, entry, { seen }) =>
    seen !== null &&
    RESTORABLE_TABLES.includes(entry.table) &&
    holdsOtherThan(set, entry, new Set(seen.split(" ")));

/** Marks a deleted record, so that devices tell of the text in it, and starts its days afresh. */
export function markUnseenText(set, entry, now) {
    const { deletedAt, purged } = entry.record;
    if (!deletedAt || purged || !RESTORABLE_TABLES.includes(entry.table)) return;
    entry.record.unseenTextAt = toInstant(now);
    entry.purgeAt = now + PURGE_DELAY;
    set.touch(entry);
}

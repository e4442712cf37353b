import { RuleError } from "../records.js";
import { editedParent, isPurgedAlone, typedChildTables } from "../relations.js";
import { TABLES } from "../tables.js";
import { markDeleted, purge } from "./deletion.js";
import { raiseUpdatedAt, toTime } from "./entries.js";
import { dropDeadReferences } from "./references.js";
import { mergeResent } from "./resent.js";
import { markUnseenText, reachesUnseenText } from "./unseenText.js";
import { upsert } from "./upsert.js";

const latest = (times) => times.reduce((a, b) => Math.max(a, b), -Infinity);

const typedChildrenOf = (set, { table, recordId }) =>
    typedChildTables(table).flatMap((child) => set.childrenOf(recordId, child));

/** The latest time that the change's author can have seen, and may therefore exceed. */
function latestSeen(set, change) {
    const record = set.get(change.table, change.recordId)?.record;
    const seen = [record?.updatedAt];
    if (change.op !== "upsert") {
        for (const child of typedChildrenOf(set, change)) seen.push(child.record.updatedAt);
    } else {
        const parent =
            editedParent(change.table, record) ?? editedParent(change.table, change.payload);
        if (parent) seen.push(set.get(...parent)?.record.deletedAt);
    }
    return latest(seen.map(toTime));
}

function remove(set, entry, change, stamp, now) {
    if (entry.record.builtInKey) {
        throw new RuleError("invalid", "A built-in status cannot be deleted. Hide it instead.");
    }
    const edits = [entry, ...typedChildrenOf(set, change)].map(
        ({ editedAt }) => editedAt ?? -Infinity,
    );
    if (stamp < latest(edits) && !entry.record.deletedAt) {
        // The delete lost. Its device has hidden the record, so it must be sent again.
        raiseUpdatedAt(entry, stamp);
        set.touch(entry);
        return;
    }
    const wasLive = !entry.record.deletedAt;
    markDeleted(set, entry, stamp, now);
    if (wasLive && reachesUnseenText(set, entry, change)) markUnseenText(set, entry, now);
    const parentKey = wasLive && editedParent(entry.table, entry.record);
    if (!parentKey) return;
    const parent = set.get(...parentKey);
    if (entry.table === "versions")
        entry.record.wasChosen = parent.record.chosenVersionId === entry.record.id;
    dropDeadReferences(set, parent, [entry.record.id]);
}

function removeForever(set, entry, change, stamp, now) {
    const { deletedAt } = entry.record;
    if (!deletedAt) {
        const { noun } = TABLES[entry.table];
        const message = `This ${noun} is in use again, so it was not deleted forever.`;
        throw new RuleError("not_deleted", message);
    }
    if (!isPurgedAlone(entry.table)) return;
    raiseUpdatedAt(entry, stamp);
    if (reachesUnseenText(set, entry, change)) markUnseenText(set, entry, now);
    else purge(set, entry, deletedAt);
}

/**
 * Merges one change from `readChange` into the working set, or throws a RuleError and leaves the
 * set as it was. `context` is { now, newId }.
 */
export function mergeChange(set, change, context) {
    const stamp = Math.min(change.stamp, Math.max(context.now, latestSeen(set, change) + 1));
    if (change.resent && change.op !== "delete" && !TABLES[change.table].deleteOnly)
        return mergeResent(set, change, stamp, context);
    if (change.op === "upsert") return upsert(set, change, stamp, context);

    const entry = set.get(change.table, change.recordId);
    if (!entry || entry.record.purged) return;
    if (change.op === "delete") remove(set, entry, change, stamp, context.now);
    else removeForever(set, entry, change, stamp, context.now);
}

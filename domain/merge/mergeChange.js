import { RuleError } from "../records.js";
import { TABLES } from "../tables.js";
import { isPurgedAlone, markDeleted, purge } from "./deletion.js";
import { raiseUpdatedAt, toTime } from "./entries.js";
import { dropDeadReferences } from "./references.js";
import { upsert } from "./upsert.js";

const latest = (times) => times.reduce((a, b) => Math.max(a, b), -Infinity);

const versionsOf = (set, { table, recordId }) =>
    table === "ideas" ? set.childrenOf(recordId, "versions") : [];

/** The latest time that the change's author can have seen, and may therefore exceed. */
function latestSeen(set, change) {
    const record = set.get(change.table, change.recordId)?.record;
    const seen = [record?.updatedAt];
    if (change.op !== "upsert") {
        for (const version of versionsOf(set, change)) seen.push(version.record.updatedAt);
    } else if (change.table === "versions") {
        seen.push(set.get("ideas", record?.ideaId ?? change.payload.ideaId)?.record.deletedAt);
    }
    return latest(seen.map(toTime));
}

function remove(set, entry, change, stamp, now) {
    if (entry.record.builtInKey) {
        throw new RuleError("invalid", "A built-in status cannot be deleted. Hide it instead.");
    }
    const edits = [entry, ...versionsOf(set, change)].map(({ editedAt }) => editedAt ?? -Infinity);
    if (stamp < latest(edits) && !entry.record.deletedAt) {
        // The delete lost. Its device has hidden the record, so it must be sent again.
        raiseUpdatedAt(entry, stamp);
        set.touch(entry);
        return;
    }
    const wasLive = !entry.record.deletedAt;
    markDeleted(set, entry, stamp, now);
    if (entry.table !== "versions" || !wasLive) return;
    const idea = set.get("ideas", entry.record.ideaId);
    entry.record.wasChosen = idea.record.chosenVersionId === entry.record.id;
    dropDeadReferences(set, idea);
}

function removeForever(set, entry, stamp) {
    const { deletedAt } = entry.record;
    if (!deletedAt) {
        const { noun } = TABLES[entry.table];
        const message = `This ${noun} is in use again, so it was not deleted forever.`;
        throw new RuleError("not_deleted", message);
    }
    if (!isPurgedAlone(entry.table)) return;
    raiseUpdatedAt(entry, stamp);
    purge(set, entry, deletedAt);
}

/**
 * Merges one change from `readChange` into the working set, or throws a RuleError and leaves the
 * set as it was. `context` is { now, newId }.
 */
export function mergeChange(set, change, context) {
    const stamp = Math.min(change.stamp, Math.max(context.now, latestSeen(set, change) + 1));
    if (change.op === "upsert") return upsert(set, change, stamp, context);

    const entry = set.get(change.table, change.recordId);
    if (!entry || entry.record.purged) return;
    if (change.op === "delete") remove(set, entry, change, stamp, context.now);
    else removeForever(set, entry, stamp);
}

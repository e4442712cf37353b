import { difference } from "./changes.js";
import { timeOf, timesOf } from "./changeTimes.js";
import { TABLES } from "./tables.js";

/** What the server's copy lacks, with fields that we changed and then changed back. */
function payloadToResend(table, ours, theirs) {
    const payload = difference(table, ours, theirs);
    for (const [name, { serverOwned, switches, stampedIn }] of Object.entries(
        TABLES[table].fields,
    )) {
        const isLater = theirs && ours.changedAt?.[name] > timeOf(timesOf(theirs), name);
        if (isLater && !serverOwned && !switches) payload[name] = ours[name];
        if (stampedIn && name in payload) payload[stampedIn] = ours[stampedIn];
    }
    return payload;
}

/** The changes that give a restored server what a device last pulled and its copy (if any) lacks. */
export function changesToResend(table, ours, theirs) {
    const { deleteOnly, derivedId } = TABLES[table];
    const resent = timesOf(ours);
    const change = (op, rest) => ({
        table,
        recordId: ours.id,
        op,
        updatedAt: ours.updatedAt,
        payload: {},
        ...rest,
    });
    if (theirs?.purged) {
        const wasAddedAgain = derivedId && !ours.purged && resent["*"] > timesOf(theirs)["*"];
        return wasAddedAgain ? changesToResend(table, ours) : [];
    }
    if (deleteOnly) return ours.deletedAt && theirs && !theirs.deletedAt ? [change("delete")] : [];
    if (ours.purged) return [change("purge", { resent })];

    const payload = payloadToResend(table, ours, theirs);
    const isNewer = !theirs || ours.updatedAt > theirs.updatedAt;
    const writes = Object.keys(payload).length > 0 || (isNewer && !ours.deletedAt);
    const deletes = ours.deletedAt && (writes || isNewer || !theirs.deletedAt);
    return [
        ...(writes ? [change("upsert", { payload, resent })] : []),
        ...(deletes ? [change("delete")] : []),
    ];
}

import { parse, v7 } from "uuid";
import {
    addsAgain,
    blankRecord,
    canRevive,
    tombstone,
    withInitials,
    withPayload,
} from "./records.js";
import { TABLES } from "./tables.js";

const later = (a, b) => (a > b ? a : b);

/** Ids that rise with time land side by side in the server's index, not on a page each. */
export const changeId = (time, randomId) => v7({ msecs: time, random: parse(randomId) });

/** A stamp that beats every stamp its author could see, however wrong the clock. */
export const stampAfter = (clock, seenStamps) =>
    new Date(
        Math.max(clock, ...seenStamps.filter(Boolean).map((stamp) => Date.parse(stamp) + 1)),
    ).toISOString();

/** What the user sees of a record (null if there is none) once a queued change is laid over it. */
export function layOver(record, { table, recordId, op, updatedAt, payload }) {
    if (record?.purged && op === "upsert" && addsAgain(table, payload)) record = null;
    if (record?.purged || (!record && op !== "upsert")) return record;
    const before = withInitials(table, record) ?? blankRecord(table, recordId, updatedAt);
    const after = { ...before, updatedAt: later(before.updatedAt, updatedAt) };
    if (op === "delete") return { ...after, deletedAt: updatedAt };
    if (op === "purge") return tombstone({ ...after, deletedAt: before.deletedAt ?? updatedAt });
    if (before.deletedAt < updatedAt && canRevive(table, payload)) {
        after.deletedAt = null;
        delete after.unseenTextAt;
    }
    return withPayload(table, after, payload, updatedAt);
}

/** The payload that turns `theirs` (or nothing) into `ours`. */
export function difference(table, ours, theirs) {
    const payload = theirs ? {} : { createdAt: ours.createdAt };
    for (const [name, field] of Object.entries(TABLES[table].fields)) {
        if (field.serverOwned) continue;
        if (field.switches) {
            const [on, wasOn] = [ours[name], theirs?.[name] ?? []];
            const flipped = [...on, ...wasOn].filter(
                (id) => on.includes(id) !== wasOn.includes(id),
            );
            if (flipped.length > 0) {
                payload[name] = Object.fromEntries(flipped.map((id) => [id, on.includes(id)]));
            }
        } else if (ours[name] !== theirs?.[name]) {
            payload[name] = ours[name];
        }
    }
    return payload;
}

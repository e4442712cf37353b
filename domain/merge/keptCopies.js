import { MAX_KEPT_COPIES } from "../limits.js";
import { blankRecord, RuleError } from "../records.js";
import { TABLES } from "../tables.js";
import { markDeleted, markLive } from "./deletion.js";
import { newEntry, raiseUpdatedAt, toInstant, toTime } from "./entries.js";

/** The live kept copies of one field. They may be outlines, so compare their text with `holding`. */
export const copiesOf = (set, { table, record }, field) =>
    set
        .childrenOf(record.id, "conflicts")
        .filter(({ record: copy }) => !copy.deletedAt)
        .filter(({ record: copy }) => copy.table === table && copy.field === field);

export function holding(set, copies, text) {
    if (copies.length === 0) return [];
    const fingerprint = set.fingerprint(text);
    return copies.filter((copy) => set.fingerprintOf(copy) === fingerprint);
}

/** Throws if a field that has `count` copies may not get another. The device then keeps the text. */
export function requireRoomForCopy(count, table, field) {
    if (count < MAX_KEPT_COPIES) return;
    const { label } = TABLES[table].fields[field];
    const message = `${label} already has ${MAX_KEPT_COPIES} other texts under “Changed on two devices”. Settle those first.`;
    throw new RuleError("too_many_copies", message, field);
}

export function dropCopy(set, copy, now) {
    markDeleted(set, copy, Math.max(now, toTime(copy.record.updatedAt)), now);
}

/** Keeps the text that lost. `loser` and `winner` are { text, stamp, device }. */
export function addCopy(set, { table, record }, { field, loser, winner }, id) {
    const copy = {
        ...blankRecord("conflicts", id, toInstant(loser.stamp)),
        table,
        recordId: record.id,
        field,
        text: loser.text,
        device: loser.device,
        lostTo: winner.device,
        lostAt: toInstant(winner.stamp),
    };
    set.touch(newEntry("conflicts", copy));
}

/** Undoes the delete of a copy. That erased its text, so the device sends it back. */
export function putCopyBack(set, { recordId, payload }, stamp) {
    const entry = set.get("conflicts", recordId);
    if (!entry || entry.record.purged) {
        throw new RuleError("invalid", "A kept copy can only be deleted, or put back.");
    }
    const { table, field, deletedAt } = entry.record;
    if (deletedAt) {
        const { data: text, error } = TABLES[table].fields[field].schema.safeParse(payload.text);
        if (error) throw new RuleError("invalid", error.issues[0].message, "text");
        const original = { table, record: { id: entry.record.recordId } };
        requireRoomForCopy(copiesOf(set, original, field).length, table, field);
        entry.record.text = text;
        markLive(entry);
    }
    raiseUpdatedAt(entry, stamp);
    set.touch(entry);
}

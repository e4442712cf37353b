import { blankRecord } from "../records.js";
import { markDeleted } from "./deletion.js";
import { newEntry, toInstant, toTime } from "./entries.js";

/**
 * Brings a typed field's kept copies up to date after a change. `displaced` is the text that lost
 * or was overwritten unseen, with the time at which it was typed.
 */
export function settleCopies(set, entry, { field, was, displaced }, { now, newId }) {
    const { table, record } = entry;
    const winner = record[field];
    let wanted = Boolean(displaced?.text) && displaced.text !== winner;

    for (const copy of set.childrenOf(record.id, "conflicts")) {
        const kept = copy.record;
        if (kept.deletedAt || kept.table !== table || kept.field !== field) continue;
        if (wanted && kept.text === displaced.text) {
            wanted = false;
        } else if (kept.text === was || kept.text === winner) {
            markDeleted(set, copy, Math.max(now, toTime(kept.updatedAt)), now);
        }
    }

    if (!wanted) return;
    const blank = blankRecord("conflicts", newId(), toInstant(displaced.stamp));
    const { text } = displaced;
    set.touch(newEntry("conflicts", { ...blank, table, recordId: record.id, field, text }));
}

import { fieldError } from "../records.js";
import { typedFields } from "../tables.js";
import { toTime } from "./entries.js";
import { addCopy, copiesOf, dropCopy, holding, requireRoomForCopy } from "./keptCopies.js";

function mergedText(set, table, field, texts) {
    const merged = set.mergeTexts(...texts);
    return merged === null || fieldError(table, field, merged) ? null : merged;
}

/** Which text the field ends with, and which one, if any, lost. Each is { text, stamp, device }. */
function contest(set, entry, { field, was, ours, continuesCopy }) {
    const theirs = {
        text: entry.record[field] ?? "",
        stamp: entry.stamps[field] ?? toTime(entry.record.createdAt),
        device: entry.writers[field] ?? null,
    };
    const [winner, loser] = entry.stamps[field] > ours.stamp ? [theirs, ours] : [ours, theirs];
    if (ours.text === theirs.text) return { winner };
    if (was === theirs.text) return winner === ours ? { winner } : { winner, loser };
    // A run of autosaves that has collided goes on whole, as it would have done as one change.
    const text = continuesCopy
        ? null
        : mergedText(set, entry.table, field, [was, ours.text, theirs.text]);
    return text === null ? { winner, loser } : { winner: { ...winner, text } };
}

function planField(set, entry, field, { was, ours }) {
    const copies = copiesOf(set, entry, field);
    const continued = holding(set, copies, was);
    const edit = { field, was, ours, continuesCopy: continued.length > 0 };
    const { winner, loser } = contest(set, entry, edit);

    const twins = loser?.text ? holding(set, copies, loser.text) : [];
    const promoted = winner.text === entry.record[field] ? [] : holding(set, copies, winner.text);
    const outdated = [...new Set([...continued, ...promoted])].filter(
        (copy) => !twins.includes(copy),
    );
    const needsCopy = Boolean(loser?.text) && twins.length === 0;
    if (needsCopy) requireRoomForCopy(copies.length - outdated.length, entry.table, field);
    return { field, winner, loser: needsCopy ? loser : null, outdated };
}

/** Works out what a change does to each typed field and its kept copies, and changes nothing. */
export const planTexts = (set, entry, { fields, was, stamp, device }) =>
    typedFields(entry.table)
        .filter((field) => field in fields)
        .map((field) =>
            planField(set, entry, field, {
                was: was[field] ?? "",
                ours: { text: fields[field], stamp, device },
            }),
        );

export function applyTexts(set, entry, plans, { now, newId }) {
    for (const plan of plans) {
        const { field, winner, loser, outdated } = plan;
        entry.record[field] = winner.text;
        entry.stamps[field] = winner.stamp;
        if (winner.text && winner.device) entry.writers[field] = winner.device;
        else delete entry.writers[field];
        for (const copy of outdated) dropCopy(set, copy, now);
        if (loser) addCopy(set, entry, plan, newId());
    }
}

import { changedRange } from "./diff/changedRange.js";
import { typedFields } from "./tables.js";
import { SCRIPT_FIELDS } from "./versions.js";

export const TEXTS_PER_VERSION = 30;
const QUIET_MILLISECONDS = 5 * 60_000;
const LARGE_DELETION = 60;

export const historyFields = (table) => (table === "versions" ? SCRIPT_FIELDS : typedFields(table));

export const textsOf = (table, record) =>
    Object.fromEntries(historyFields(table).map((field) => [field, record[field]]));

// `before` and `after` below are both from `textsOf`.
const inAnyField = (test) => (before, after) =>
    Object.keys(after).some((field) => test(before[field] ?? "", after[field]));

function removedLength(before, after) {
    const { from, to } = changedRange(before, after);
    return to - from;
}

/** A sentence's worth, or most of a short field. */
const isLarge = (removed, text) =>
    removed >= LARGE_DELETION || (removed >= 10 && removed * 2 >= text.length);

function hasNewCharacters(before, after) {
    const { from, to, text } = changedRange(before, after);
    let position = from;
    for (let index = 0; index < text.length; index++) {
        position = before.indexOf(text[index], position) + 1;
        if (position === 0 || position > to) return true;
    }
    return false;
}

export const differs = inAnyField((before, after) => before !== after);
export const losesText = inAnyField((before, after) => removedLength(before, after) > 0);
export const isShorter = inAnyField((before, after) => after.length < before.length);
export const isLargeDeletion = inAnyField((before, after) =>
    isLarge(removedLength(before, after), before),
);
export const isMuchShorter = inAnyField((before, after) =>
    isLarge(before.length - after.length, before),
);

/** Whether deleting alone, in however many places, cannot have turned one into the other. */
export const hasAdditions = inAnyField(hasNewCharacters);

/** Whether `after` is more than `before` with one stretch cut out of a field. */
export const isMoreThanRemnant = inAnyField(
    (before, after) => changedRange(before, after).text !== "",
);

/** Steady writing leaves one earlier text every few minutes. */
export const isDueForSnapshot = (lastKeptAt, now) =>
    now - Date.parse(lastKeptAt) >= QUIET_MILLISECONDS;

/**
 * Which of a record's entries, oldest first, makes room for a new one. Another device's typing
 * arrives in bursts, and those are thinned first, or minutes of it would push out all else.
 */
export function entryToDrop(entries) {
    const isInBurst = (entry, index) =>
        index > 0 &&
        index < entries.length - 1 &&
        [entries[index - 1], entry].every(({ reason }) => reason === "sync") &&
        !isDueForSnapshot(entries[index - 1].keptAt, Date.parse(entry.keptAt));
    return entries.find(isInBurst) ?? entries[0];
}

import { SCRIPT_FIELDS } from "./versions.js";

const QUIET_MILLISECONDS = 5 * 60_000;
const LARGE_DELETION = 60;

function removedLength(before, after) {
    const shorter = Math.min(before.length, after.length);
    let head = 0;
    while (head < shorter && before[head] === after[head]) head += 1;
    let tail = 0;
    while (tail < shorter - head && before.at(-1 - tail) === after.at(-1 - tail)) tail += 1;
    return before.length - head - tail;
}

/** Whether an edit takes out a sentence's worth of a version, or most of a short field. */
export const isLargeDeletion = (before, after) =>
    SCRIPT_FIELDS.some((field) => {
        const removed = removedLength(before[field], after[field]);
        return removed >= LARGE_DELETION || (removed >= 10 && removed * 2 >= before[field].length);
    });

/** Steady writing leaves one earlier text every few minutes. */
export const isDueForSnapshot = (lastKeptAt, now) =>
    now - Date.parse(lastKeptAt) >= QUIET_MILLISECONDS;

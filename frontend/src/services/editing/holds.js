import { changesWordAt } from "../../../../domain/diff/caret.js";
import { changedRange } from "../../../../domain/diff/changedRange.js";

export const IDLE_AFTER_MS = 5000;
const DRAWN_WITHIN_MS = 1000;
// A key can stand for an emoji or a suggested word.
const LONGEST_KEY = 20;

function isOneKeyApart(before, after) {
    const { from, to, text } = changedRange(before, after);
    return before !== after && to - from <= 1 && text.length <= LONGEST_KEY;
}

/** Decides when pulled text may take the place of what a field shows. */
export function createHolds(now) {
    const heldUntil = {};
    const carets = {};
    const replaced = {};
    return {
        noteTyping(field, composing) {
            heldUntil[field] = composing ? Infinity : now() + IDLE_AFTER_MS;
        },
        noteCaret(field, position) {
            carets[field] = position;
        },
        release(field) {
            delete heldUntil[field];
            delete carets[field];
        },
        isHeld: (field, shown, pulled) =>
            now() < heldUntil[field] ||
            (field in carets && changesWordAt(carets[field], shown, pulled)),

        noteReplaced(field, shown) {
            replaced[field] = { shown, at: now() };
        },
        /**
         * A key can be pressed before the input has drawn a replacement, and then brings the older
         * text back. Gives that older text if so, for otherwise the edit would undo what was pulled.
         */
        typedOver(field, current, typed) {
            const { shown, at } = replaced[field] ?? {};
            delete replaced[field];
            const isLate = now() - at < DRAWN_WITHIN_MS && isOneKeyApart(shown, typed);
            return isLate && !isOneKeyApart(current, typed) ? shown : undefined;
        },
    };
}

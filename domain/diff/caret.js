import { changedRange } from "./changedRange.js";
import { stretchesBetween } from "./hunks.js";

const LIMITS = { maxEditLength: 400 };
const LONGEST_WORD = 100;

const linesOf = (text) => text.split("\n").map((line) => `${line}\n`);

/** Where a position lands once the text is replaced: by the same words, whatever moved around them. */
export function carryPosition(position, before, after) {
    const stretches = stretchesBetween(linesOf(before), linesOf(after), LIMITS) ?? [
        { removed: linesOf(before), added: linesOf(after) },
    ];
    let [passed, landed] = [0, 0];
    for (const { same, removed = same, added = same } of stretches) {
        const [old, current] = [removed.join(""), added.join("")];
        const offset = position - passed;
        if (offset < old.length) {
            if (same) return landed + offset;
            const { from, to, text } = changedRange(old, current);
            const moved = offset >= to ? offset + text.length - (to - from) : from + text.length;
            return Math.min(landed + (offset <= from ? offset : moved), after.length);
        }
        passed += old.length;
        landed += current.length;
    }
    return after.length;
}

/** The two parts of the word that a position is in or next to. */
const wordAt = (text, position) => [
    text
        .slice(Math.max(0, position - LONGEST_WORD), position)
        .split(/\s/)
        .at(-1),
    text.slice(position, position + LONGEST_WORD).split(/\s/)[0],
];

/** Whether replacing the text would change a word that the caret is in or next to. */
export function changesWordAt(position, before, after) {
    const word = wordAt(before, position);
    if (word.join("") === "") return false;
    return wordAt(after, carryPosition(position, before, after)).join(" ") !== word.join(" ");
}

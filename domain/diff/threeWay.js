import { isBlank } from "../text.js";
import { hunksBetween } from "./hunks.js";

const MOST_CHANGED_LINES = 4000;
const MILLISECONDS_FOR_ALL = 400;

const removedBy = (base, { from, to }) => base.slice(from, to);
const grows = ({ from, to, added }) => added.length > to - from;
const keyOf = ({ from, to, added }) => `${from} ${to} ${added.length} ${added.join("\n")}`;
const inOrder = (a, b) => a.from - b.from || a.to - b.to;

/** The lines with words in them that some hunks take out or put in. */
const linesTouched = (base, hunks) =>
    hunks
        .flatMap((hunk) => removedBy(base, hunk).concat(hunk.added))
        .filter((line) => !isBlank(line));

/** Lines that both sides add at one place have no order, and may be one sentence at two stages. */
const collide = (first, next) =>
    next.from < first.to || (next.from === first.to && grows(first) && grows(next));

/** Whether a repeated or moved line leaves it open which line an edit meant. */
function isAmbiguous(base, { ours, theirs, shared }) {
    const oursTouched = new Set(linesTouched(base, ours));
    if (linesTouched(base, theirs).some((line) => oursTouched.has(line))) return true;
    const sharedTouched = new Set(linesTouched(base, shared));
    const removed = shared.flatMap((hunk) => removedBy(base, hunk));
    const count = (lines) => lines.filter((line) => sharedTouched.has(line)).length;
    return count(base) > count(removed);
}

function mergeLines([base, ...sides], deadline) {
    const [ours, theirs] = sides.map((side) =>
        hunksBetween(base, side, {
            maxEditLength: MOST_CHANGED_LINES,
            timeout: deadline - Date.now(),
        }),
    );
    if (!ours || !theirs) return null;
    const [ourKeys, theirKeys] = [ours, theirs].map((hunks) => new Set(hunks.map(keyOf)));
    const edits = {
        ours: ours.filter((hunk) => !theirKeys.has(keyOf(hunk))),
        theirs: theirs.filter((hunk) => !ourKeys.has(keyOf(hunk))),
        shared: ours.filter((hunk) => theirKeys.has(keyOf(hunk))),
    };
    if (isAmbiguous(base, edits)) return null;

    const hunks = ours.concat(edits.theirs).sort(inOrder);
    if (hunks.some((hunk, index) => index > 0 && collide(hunks[index - 1], hunk))) return null;
    const pieces = hunks.flatMap(({ from, added }, index) => [
        base.slice(hunks[index - 1]?.to ?? 0, from),
        added,
    ]);
    return [...pieces, base.slice(hunks.at(-1)?.to ?? 0)].flat();
}

/** Two edits of `base` as one text, or null if they touch the same line or there is any doubt. */
export function mergeTexts(base, ours, theirs, deadline = Infinity) {
    if ([base, ours, theirs].some(isBlank) || Date.now() >= deadline) return null;
    const texts = [base, ours, theirs].map((text) => text.split("\n"));
    const merged = mergeLines(texts, deadline)?.join("\n");
    if (merged === undefined) return null;
    // Where lines repeat, a diff can match them in several ways. Both extremes must agree.
    const fromTheEnd = mergeLines(
        texts.map((lines) => lines.reverse()),
        deadline,
    );
    return fromTheEnd?.reverse().join("\n") === merged ? merged : null;
}

/** A `mergeTexts` that stops merging once its calls together have taken too long. */
export function createTextMerger() {
    let timeLeft = MILLISECONDS_FOR_ALL;
    return (base, ours, theirs) => {
        const start = Date.now();
        const merged = mergeTexts(base, ours, theirs, start + timeLeft);
        timeLeft -= Date.now() - start;
        return merged;
    };
}

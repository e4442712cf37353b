import { stretchesBetween } from "./hunks.js";

// Sentences are matched first, and words only within those that differ, which keeps a long script
// quick. Whatever is left when the time is up counts as rewritten.

const SENTENCE = /[^.!?。！？\n]*[.!?。！？\n]+\s*|[^]+/g;
// Chinese and Japanese have no spaces, so there each character stands alone, as punctuation does.
const WORD = /[^\s.,!?;:()[\]"“”…\u2E80-\u9FFF\uFF00-\uFFEF]+|\s+|[^]/g;

const MILLISECONDS_FOR_ALL = 150;
const MOST_CHANGED_WORDS = 600;
const LEAST_SHARED = 0.3;

const sumOf = (items, measure) => items.reduce((sum, item) => sum + measure(item), 0);
const sharedLength = (pieces) => sumOf(pieces, ({ same }) => same?.length ?? 0);
const joined = ({ same, removed, added }) =>
    same ? { same: same.join("") } : { removed: removed.join(""), added: added.join("") };

/** Joins neighbours of one kind, and two changes that only a space keeps apart. */
function tidy(pieces) {
    const tidied = [];
    for (const piece of pieces) {
        const last = tidied.at(-1);
        if (last?.same && piece.same) {
            last.same += piece.same;
        } else if (
            !piece.same &&
            last &&
            (!last.same || (last.same === " " && tidied.length > 1))
        ) {
            const gap = last.same ? tidied.pop().same : "";
            tidied.at(-1).removed += gap + piece.removed;
            tidied.at(-1).added += gap + piece.added;
        } else {
            tidied.push({ ...piece });
        }
    }
    return tidied;
}

/** The pieces of a changed passage, or null if it has too many changes to work out. */
function compareWords(removed, added, deadline) {
    if (!removed || !added) return [{ removed, added }];
    const timeout = deadline - Date.now();
    const limits = { timeout, maxEditLength: MOST_CHANGED_WORDS };
    const stretches =
        timeout > 0 && stretchesBetween(removed.match(WORD), added.match(WORD), limits);
    if (!stretches) return null;
    const pieces = tidy(stretches.map(joined));
    const shorter = Math.min(removed.length, added.length);
    if (sharedLength(pieces) >= shorter * LEAST_SHARED) return pieces;
    // A few words that two passages share by chance would only cut them into shreds.
    const ending = removed.slice(removed.trimEnd().length);
    if (!ending || !added.endsWith(ending)) return [{ removed, added }];
    const [old, current] = [removed, added].map((text) => text.slice(0, -ending.length));
    return [{ removed: old, added: current }, { same: ending }];
}

function compareSentences({ removed, added }, deadline) {
    const whole = joined({ removed, added });
    const pieces = compareWords(whole.removed, whole.added, deadline);
    if (pieces) return pieces;
    if (removed.length !== added.length || removed.length === 1) return [whole];
    // As when one word was replaced throughout.
    return removed.flatMap((sentence, index) =>
        compareSentences({ removed: [sentence], added: [added[index]] }, deadline),
    );
}

function compareText(before, after, deadline) {
    if (before === after) return before ? [{ same: before }] : [];
    const [removed, added] = [before, after].map((text) => text.match(SENTENCE) ?? []);
    const stretches = stretchesBetween(removed, added, { timeout: deadline - Date.now() });
    return tidy(
        (stretches ?? [{ removed, added }]).flatMap((stretch) =>
            stretch.same ? [joined(stretch)] : compareSentences(stretch, deadline),
        ),
    );
}

/**
 * Compares some [before, after] pairs of texts, as the fields of two records. Gives `pieces` for each
 * pair, a list of { same } and { removed, added }; the `count` of changes; and whether the two sides
 * are `related` enough for marked words to be of any use.
 */
export function compareTexts(pairs, milliseconds = MILLISECONDS_FOR_ALL) {
    const deadline = Date.now() + milliseconds;
    // The short ones first, so that a long script cannot use up their time.
    const bySize = [...pairs].sort((a, b) => a[0].length - b[0].length);
    const compared = new Map(bySize.map((pair) => [pair, compareText(...pair, deadline)]));
    const pieces = pairs.map((pair) => compared.get(pair));
    const [before, after] = [0, 1].map((side) => sumOf(pairs, (pair) => pair[side].length));
    return {
        pieces,
        count: sumOf(pieces, (list) => list.filter(({ same }) => !same).length),
        related: sumOf(pieces, sharedLength) >= Math.min(before, after) * LEAST_SHARED,
    };
}

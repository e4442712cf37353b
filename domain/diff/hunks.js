import { diffArrays } from "diff";

/**
 * The differences between two lists of strings, in order: the items `from` up to `to` of `before`
 * give way to `added`. Null if that takes more than `limits` ({ timeout, maxEditLength }) allow.
 */
export function hunksBetween(before, after, limits) {
    const parts = diffArrays(before, after, limits);
    if (!parts) return null;
    const hunks = [];
    let position = 0;
    let open = null;
    for (const { added, removed, count, value } of parts) {
        if (!added && !removed) open = null;
        else if (!open) hunks.push((open = { from: position, to: position, added: [] }));
        if (added) open.added = open.added.concat(value);
        else position += count;
        if (removed) open.to = position;
    }
    return hunks;
}

/** The same differences with what lies between them: a list of { same } and { removed, added }. */
export function stretchesBetween(before, after, limits) {
    const hunks = hunksBetween(before, after, limits);
    if (!hunks) return null;
    const stretches = hunks.flatMap(({ from, to, added }, index) => [
        { same: before.slice(hunks[index - 1]?.to ?? 0, from) },
        { removed: before.slice(from, to), added },
    ]);
    stretches.push({ same: before.slice(hunks.at(-1)?.to ?? 0) });
    return stretches.filter(({ same }) => same?.length !== 0);
}

import { STARTER_CATEGORY, STARTER_STATUSES } from "../../../../domain/starters.js";
import { nameKey } from "../../../../domain/text.js";

const starterOf = ({ builtIn, builtInKey }) =>
    builtIn
        ? STARTER_CATEGORY
        : STARTER_STATUSES.find((status) => status.builtInKey === builtInKey);

/** The label here that stands for an exported one: the same built-in, or else one of its name. */
export function findTwin(stored, here, exported) {
    const builtIn = starterOf(stored) && here.find((own) => starterOf(own) === starterOf(stored));
    if (builtIn) return builtIn;
    // A built-in that is about to take another name is not this label.
    const isRenamed = (own) =>
        isAsGiven(own) && exported.some((other) => starterOf(other) === starterOf(own));
    return here.find((own) => nameKey(own.name) === nameKey(stored.name) && !isRenamed(own));
}

/** Whether a label is a built-in that the user has left as it came. */
export function isAsGiven(label) {
    const starter = starterOf(label);
    const same = ([field, value]) => label[field] === value;
    return Boolean(starter) && !label.hidden && Object.entries(starter).every(same);
}

/**
 * Two rounds of edits that give labels other fields, each { table, id, payload }. Names are cleared
 * first, since two labels may be trading theirs.
 */
export const restyle = (edits) => [
    edits
        .filter(({ payload }) => payload.name)
        .map(({ table, id }) => ({ table, id, payload: { name: id.slice(0, 30) } })),
    edits,
];

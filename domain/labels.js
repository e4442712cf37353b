import { unusedColor } from "./colors.js";
import { STARTER_STATUSES } from "./starters.js";
import { nameKey } from "./text.js";

/** What a new category or status starts with: a colour of its own, and the last place. */
export const newLabel = (labels) => ({
    color: unusedColor(labels.map(({ color }) => color)),
    // Before the first sync, the built-ins have their places but are not on the device.
    sortOrder: Math.max(STARTER_STATUSES.length, ...labels.map(({ sortOrder }) => sortOrder + 1)),
});

/**
 * The { id, sortOrder } of each label that must change for the list to keep this order. The labels
 * trade the numbers that they have, so those outside the move keep theirs.
 */
export function sortOrderChanges(ordered) {
    const places = ordered.map(({ sortOrder }) => sortOrder).sort((a, b) => a - b);
    // Two devices may each have added a label at the same place.
    for (let index = 1; index < places.length; index++) {
        places[index] = Math.max(places[index], places[index - 1] + 1);
    }
    return ordered
        .map(({ id }, index) => ({ id, sortOrder: places[index] }))
        .filter(({ sortOrder }, index) => sortOrder !== ordered[index].sortOrder);
}

const IDS = /[0-9a-f-]{36}/gi;

/** Ideas per label, from counts per group of ideas whose key holds the ids of their labels. */
export function countsByLabel(groups) {
    const counts = {};
    for (const [ids, count] of Object.entries(groups)) {
        for (const id of ids.match(IDS) ?? []) counts[id] = (counts[id] ?? 0) + count;
    }
    return counts;
}

export const bySortOrder = (a, b) =>
    a.sortOrder - b.sortOrder || (a.createdAt + a.id < b.createdAt + b.id ? -1 : 1);

export const withoutHidden = (labels) => labels.filter((label) => !label.hidden);

// The app's own choices, which stand in the same chip rows and pickers as the user's labels.
const OWN_CHOICES = {
    category: ["All", "Uncategorised", "Uncategorized"].map(nameKey),
    status: ["No status"].map(nameKey),
};

/** The name of a "category" or "status", marked if one of the app's own choices has it too. */
export const distinctName = ({ name }, noun) =>
    OWN_CHOICES[noun].includes(nameKey(name)) ? `${name} (your ${noun})` : name;

import { replaceEqualDeep } from "@tanstack/react-query";

/**
 * A new result with the objects of the last wherever they are equal, so that their rows are not drawn
 * again. The library compares lists place by place; here a record that has moved is found by its id.
 */
export function keepUnchanged(before, after) {
    const shared = replaceEqualDeep(before, after);
    if (shared === before || shared === after) return shared;
    if (!Array.isArray(after)) {
        const keep = ([key, value]) => [key, keepUnchanged(before[key], value)];
        return Object.fromEntries(Object.entries(after).map(keep));
    }
    const byId = new Map(before.map((item) => [item?.id, item]));
    return shared.map((item) => (item?.id ? replaceEqualDeep(byId.get(item.id), item) : item));
}

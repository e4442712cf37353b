import { newLabel } from "../../../../domain/labels.js";
import { TABLES } from "../../../../domain/tables.js";
import { nameKey } from "../../../../domain/text.js";
import { cutToFit } from "./fit.js";

/** A column of hashtags should not bury the user's own statuses. */
export const MOST_NEW_LABELS = 60;

/** Finds categories or statuses by name, and lists in `made` those that it had to add. */
export function labelFinder(table, holdings, colors) {
    const existing = holdings.named[table];
    const ids = new Map(existing.map(({ id, name }) => [nameKey(name), id]));
    const made = [];

    function add(name, color) {
        const { id, here } = holdings.place(table, nameKey(name));
        if (here) return id;
        if (made.length === MOST_NEW_LABELS) return undefined;
        made.push({ id, name, ...newLabel([...existing, ...made]), ...(color && { color }) });
        return id;
    }

    return {
        made,
        /** { id, cut }. There is no id once too many have been added. */
        find(value) {
            const whole = value.replace(/\s+/g, " ");
            const name = cutToFit(whole, TABLES[table].fields.name.limit).trim();
            const key = nameKey(name);
            if (!ids.has(key)) ids.set(key, add(name, colors.get(value)));
            return { id: ids.get(key), cut: name !== whole };
        },
    };
}

import { TABLES } from "../tables.js";
import { cutText, nameKey } from "../text.js";

/** Gives the entry the next free number if another live record has its name: "Tutorials (2)". */
export function numberTakenName(set, entry) {
    const { table, record } = entry;
    if (!set.isNameTaken(entry, record.name)) return;
    const { limit } = TABLES[table].fields.name;
    // A longer number leaves less room for the name, so each length has a stem of its own.
    for (let digits = 1; ; digits++) {
        const stem = cutText(record.name.trim(), limit - " ()".length - digits).trimEnd();
        const key = `${table} ${digits} ${nameKey(stem)}`;
        const named = (number) => `${stem} (${number})`;
        let number = set.numbersTried.get(key) ?? Math.max(2, 10 ** (digits - 1));
        while (number < 10 ** digits && set.isNameTaken(entry, named(number))) number++;
        set.numbersTried.set(key, number);
        if (number < 10 ** digits) {
            record.name = named(number);
            return;
        }
    }
}

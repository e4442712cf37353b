import crc32 from "crc-32";
import { v5 } from "uuid";
import { countOf, formatCount } from "../../../../domain/text.js";
import { checkTableSize } from "./limits.js";

const NAMED = 5;

/** A cell is text, or a list where the source has one, such as a card's labels. */
export const cellText = (cell = "") => (Array.isArray(cell) ? cell.join(", ") : cell).trim();

/** "“A”, “B” and 3 more", for the lines of a summary. */
export function nameSome(names) {
    const shown = names.slice(0, NAMED).map((name) => {
        const characters = [...name.slice(0, 130).replace(/\s+/g, " ")];
        return `“${characters.slice(0, 60).join("")}${characters.length > 60 ? "…" : ""}”`;
    });
    const more = names.length - shown.length;
    return shown.join(", ") + (more > 0 ? ` and ${formatCount(more)} more` : "");
}

/** A summary's line about some things, or nothing if there are none. */
export const tally = (count, noun, reason) =>
    count > 0 ? [`${countOf(count, noun)}: ${reason}`] : [];

// v5's SHA-1 over thousands of whole scripts would take a phone minutes.
const checksum = (text) => `${text.length}:${crc32.str(text)}`;

const contentKey = (cells) =>
    v5(
        JSON.stringify(
            cells
                .map((cell) => cellText(cell).replaceAll("\r\n", "\n"))
                .filter(Boolean)
                .map(checksum)
                .sort(),
        ),
        v5.URL,
    );

/**
 * The shape that every reader yields.
 *
 * - `columns`: [{ name, role }], where only a source that knows the role gives one
 * - `rows`: [{ cells, id, archived }]. Each gains a `key` that is the same whenever it is read: its
 *   `id` in the source, or else its contents and how many equal rows came before it
 * - `leftOut`: a line for each kind of thing that the source held and the sheet does not
 * - `colors`: a Map of the source's own colours for its labels
 */
export function makeSheet({ name, columns, rows, leftOut = [], colors = new Map(), ...rest }) {
    checkTableSize(name, rows.length, columns.length);
    const seen = new Map();
    const keyed = rows.map(({ id, ...row }) => {
        const key = id ?? contentKey(row.cells);
        seen.set(key, (seen.get(key) ?? 0) + 1);
        return { ...row, key: `${key}#${seen.get(key)}` };
    });
    return { name, columns, rows: keyed, leftOut, colors, ...rest };
}

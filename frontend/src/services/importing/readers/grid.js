import { roleNamed } from "../columns.js";
import { isDate } from "../dates.js";
import { checkTableSize } from "../limits.js";
import { makeSheet, nameSome, tally } from "../sheet.js";
import { guessStage } from "../vocabulary.js";

export const LEADING_ROWS = 20;
const LONGEST_HEADER = 60;

const filled = (row) => row.filter(Boolean);
const isNumber = (cell) => /^[\d\s.,%]+$/.test(cell);
const isData = (cell) => /^https?:/.test(cell) || isNumber(cell) || isDate(cell);

/** Trimmed, with every line break as \n, and without the empty cells at its end. */
export function tidyRow(row) {
    const cells = row.map((cell) => cell.replace(/\r\n?/g, "\n").trim());
    while (cells.at(-1) === "") cells.pop();
    return cells;
}

/** The row that names most of the columns that we know, above or at the first full one. */
export function findHeader(grid) {
    const leading = grid.slice(0, LEADING_ROWS);
    const widths = leading.map((row) => filled(row).length);
    const widest = Math.max(0, ...widths);
    const firstFull = widths.indexOf(widest);
    const scores = leading
        .slice(0, firstFull + 1)
        .map((row) => filled(row).filter(roleNamed).length - filled(row).filter(isData).length);
    const score = Math.max(0, ...scores);
    if (score > 0) return { at: scores.indexOf(score), score };
    return { at: widths.findIndex((width) => width > widest / 2), score };
}

const looksLikeNames = (row) =>
    row.length > 1 &&
    !filled(row).some((cell) => cell.length > LONGEST_HEADER || isData(cell) || guessStage(cell));

const isRule = (row) => /^[-=_*`~\s]*$/.test(row.join(""));

function isTotal(row) {
    const [label, ...sums] = filled(row);
    return /^(?:grand )?totals?:?$/i.test(label) && sums.length > 0 && sums.every(isNumber);
}

const letterOf = (index) =>
    (index >= 26 ? letterOf(Math.floor(index / 26) - 1) : "") +
    String.fromCharCode(65 + (index % 26));

/**
 * A sheet from tidy rows, none of them empty. Whether they have a header is worked out unless
 * `hasHeader` says, and the sheet's `reread` gives it again with the other answer.
 */
export function sheetFromGrid(source, hasHeader) {
    const { name, grid, pasted, leftOut = [] } = source;
    const width = grid.reduce((widest, row) => Math.max(widest, row.length), 0);
    checkTableSize(name, 0, width);
    const { at, score } = findHeader(grid);
    hasHeader ??= score > 0 || (!pasted && grid.length > 1 && looksLikeNames(grid[at]));

    const names = (hasHeader && grid[at]) || [];
    const above = hasHeader ? grid.slice(0, at).map((row) => filled(row).join(" ")) : [];
    const below = hasHeader ? grid.slice(at + 1) : grid;
    const repeatsHeader = (row) =>
        names.length > 1 && row.length === names.length && row.every((c, i) => c === names[i]);
    const rows = below.filter((row) => !repeatsHeader(row) && !isRule(row) && !isTotal(row));
    return makeSheet({
        name,
        columns: Array.from({ length: width }, (_, index) => ({
            name: names[index]?.replace(/\s+/g, " ") || `Column ${letterOf(index)}`,
        })),
        rows: rows.map((cells) => ({ cells })),
        leftOut: [
            ...tally(above.length, "line", `above the column names (${nameSome(above)}).`),
            ...tally(
                below.length - rows.length,
                "row",
                "only a dividing line, a total, or the column names again.",
            ),
            ...leftOut,
        ],
        hasHeader,
        reread: () => sheetFromGrid(source, !hasHeader),
    });
}

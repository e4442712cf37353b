import Papa from "papaparse";
import { checkTableSize, checkTextSize, ImportError } from "../limits.js";
import { decode, extensionOf } from "./decode.js";
import { findHeader, LEADING_ROWS, sheetFromGrid, tidyRow } from "./grid.js";

const DELIMITERS = [",", ";", "\t", "|"];
const SAMPLE_LENGTH = 20_000;

// What a spreadsheet's export, ours too, puts before text that would be taken for a formula.
const FORMULA_GUARD = /^'(?=[=+\-@])/;

/** Tidy rows, without the blank ones unless they are asked for. `delimiter` may be left for Papa to guess. */
export function parseGrid(name, text, delimiter, { keepBlank } = {}) {
    const grid = [];
    let rowNumber = 0;
    Papa.parse(text.replace(/\r\n?/g, "\n"), {
        delimiter,
        delimitersToGuess: DELIMITERS,
        newline: "\n",
        skipEmptyLines: true,
        step({ data, errors }) {
            rowNumber += 1;
            if (errors.some(({ type }) => type === "Quotes")) {
                throw new ImportError(
                    `Row ${rowNumber} of “${name}” has a quotation mark that is not closed, so the cells after it cannot be told apart. Save it again as CSV UTF-8 or .xlsx.`,
                );
            }
            const row = tidyRow(data).map((cell) => cell.replace(FORMULA_GUARD, ""));
            if (row.length > 0 || keepBlank) grid.push(row);
            checkTableSize(name, grid.length - LEADING_ROWS, row.length);
        },
    });
    return grid;
}

/** The delimiter that splits the header into names that we know. A title above it misleads Papa. */
function headerDelimiter(text) {
    const scores = DELIMITERS.map((delimiter) => {
        const options = { delimiter, preview: LEADING_ROWS, skipEmptyLines: "greedy" };
        const grid = Papa.parse(text.slice(0, SAMPLE_LENGTH), options).data.map(tidyRow);
        return findHeader(grid).score;
    });
    const best = Math.max(...scores);
    return best > 0 ? DELIMITERS[scores.indexOf(best)] : undefined;
}

// A spreadsheet quotes a copied cell only if it must, so “"Why?" she asked” arrives bare.
const OPENS_WITH_QUOTE = /(?<=^|\t)(?:("[^"]*(?:""[^"]*)*")(?=\t|$)|"[^\t\r\n]*)/gm;
const quoteBareCells = (text) =>
    text.replace(OPENS_WITH_QUOTE, (cell, quoted) => quoted ?? `"${cell.replaceAll('"', '""')}"`);

/** A CSV or TSV file, as one sheet. */
export function readDelimited(file) {
    const { name } = file;
    const text = decode(file, "Save it as CSV UTF-8 or as .xlsx, and choose that.");
    const tabbed = extensionOf(name) === "tsv";
    const grid = tabbed
        ? parseGrid(name, quoteBareCells(text), "\t")
        : parseGrid(name, text, headerDelimiter(text));
    return [sheetFromGrid({ name, grid })];
}

/** Rows copied from a spreadsheet, or any list with one idea to a line. */
export function readPasted(text) {
    const name = "Pasted rows";
    checkTextSize(name, text.length);
    const delimiter = text.includes("\t") ? "\t" : (headerDelimiter(text) ?? "\t");
    const grid = parseGrid(name, delimiter === "\t" ? quoteBareCells(text) : text, delimiter);
    return [sheetFromGrid({ name, grid, pasted: true })];
}

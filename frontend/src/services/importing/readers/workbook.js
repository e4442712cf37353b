import { strFromU8, zipSync } from "fflate";
import readXlsxFile from "read-excel-file/universal";
import { roleNamed } from "../columns.js";
import { checkTableSize, ImportError } from "../limits.js";
import { tally } from "../sheet.js";
import { listArchive, unpackText } from "./archive.js";
import { LEADING_ROWS, sheetFromGrid, tidyRow } from "./grid.js";

const XML_PART = /^xl\/(?!drawings\/|theme\/).*\.xml(?:\.rels)?$/;
const FILLED_CELL = /<(?:\w+:)?c [^<>]*?\br="([A-Z]+)(\d+)"[^<>/]*>/g;
const ERROR_CELL = /<(?:\w+:)?c [^<>]*?\bt="e"/g;
const LINK = /relationships\/hyperlink"/g;

/** A workbook's dates have no time zone, and arrive as if in UTC. */
function textOf(cell) {
    if (!(cell instanceof Date)) return String(cell ?? "");
    const minute = new Date(Math.round(cell.getTime() / 60_000) * 60_000).toJSON() ?? "";
    const [day, time] = [minute.slice(0, 10), minute.slice(11, 16)];
    // A time alone is stored as a moment of the day on which Excel's calendar starts.
    if (day < "1904-01-02") return time;
    return time === "00:00" ? day : `${day} ${time}`;
}

/** The library pads a sheet out to its furthest cell, so one stray cell could fill the memory. */
function checkExtent(name, xml) {
    for (const [, letters, row] of xml.matchAll(FILLED_CELL)) {
        const column = [...letters].reduce(
            (sum, letter) => sum * 26 + letter.charCodeAt(0) - 64,
            0,
        );
        checkTableSize(name, row - LEADING_ROWS, column);
    }
}

function leftOutOf(entries, sheetXml) {
    const count = (pattern) => entries.filter(({ path }) => pattern.test(path)).length;
    const found = (pattern) => sheetXml.flatMap((xml) => xml.match(pattern) ?? []).length;
    return [
        ...tally(count(/^xl\/media\//), "image", "only the workbook's text is imported."),
        ...tally(found(LINK), "link", "a cell that is a link keeps only the text that it shows."),
        ...tally(found(ERROR_CELL), "cell", "an error such as #REF! is read as empty."),
        ...(count(/^xl\/comments/) > 0 ? ["Comments on cells: only the cells are imported."] : []),
    ];
}

/** Each sheet of an .xlsx file. */
export async function readWorkbook(file) {
    const entries = listArchive(file);
    const parts = unpackText(
        file,
        entries.filter(({ path }) => XML_PART.test(path)),
    );
    const sheetXml = parts
        .filter(({ name }) => name.startsWith("xl/worksheets/"))
        .map(({ bytes }) => strFromU8(bytes));
    for (const xml of sheetXml) checkExtent(file.name, xml);
    // The library would inflate a large part in a Worker, which a phone lacks, and with no limit.
    const uncompressed = zipSync(Object.fromEntries(parts.map((part) => [part.name, part.bytes])), {
        level: 0,
    });
    const sheets = await readXlsxFile(uncompressed).catch((cause) => {
        throw new ImportError(
            `“${file.name}” is not a workbook that can be read. Open it, and save it again as .xlsx or CSV UTF-8.`,
            { cause },
        );
    });
    const leftOut = leftOutOf(entries, sheetXml);
    const read = sheets.map(({ sheet: name, data }) => {
        const grid = data.map((row) => tidyRow(row.map(textOf))).filter((row) => row.length > 0);
        return sheetFromGrid({ name: sheets.length > 1 ? name : file.name, grid, leftOut });
    });
    // A cover or a page of instructions often comes before the calendar.
    const isKnown = ({ columns }) => columns.some(({ name }) => roleNamed(name));
    return [...read.filter(isKnown), ...read.filter((sheet) => !isKnown(sheet))];
}

import { formatSize } from "../../../../domain/files.js";
import { formatCount } from "../../../../domain/text.js";

const MIB = 1024 * 1024;

/** All the chosen files together. A Notion export with its images is the large case. */
export const MAX_CHOSEN_BYTES = 500 * MIB;
/** The text that is read, after unpacking. 5,000 ideas with 15,000 scripts take about 30 MB. */
export const MAX_TEXT_BYTES = 150 * MIB;
export const MAX_ROWS = 20_000;
export const MAX_COLUMNS = 200;

/** A file that cannot be imported. The message names the cause and the way out. */
export class ImportError extends Error {
    name = "ImportError";
}

export function checkChosenSize(files) {
    const size = files.reduce((sum, file) => sum + (file.size ?? 0), 0);
    if (size <= MAX_CHOSEN_BYTES) return;
    throw new ImportError(
        `That is ${formatSize(size)}, and an import can be at most ${formatSize(MAX_CHOSEN_BYTES)}. ` +
            "Export again without images and files, or unzip it and choose only the .csv or .json file.",
    );
}

export function checkTextSize(name, size) {
    if (size <= MAX_TEXT_BYTES) return;
    throw new ImportError(
        `“${name}” holds more than ${formatSize(MAX_TEXT_BYTES)} of text, the most that one import reads. Split it into smaller parts.`,
    );
}

export function checkTableSize(name, rows, columns) {
    const [limit, noun] = rows > MAX_ROWS ? [MAX_ROWS, "rows"] : [MAX_COLUMNS, "columns"];
    if (rows <= MAX_ROWS && columns <= MAX_COLUMNS) return;
    throw new ImportError(
        `“${name}” has more than ${formatCount(limit)} ${noun}, the most that one import takes. Split it into smaller parts.`,
    );
}

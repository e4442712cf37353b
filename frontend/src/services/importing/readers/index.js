import { ImportError } from "../limits.js";
import { listArchive } from "./archive.js";
import { isBackup, readBackup, readBackupArchive } from "./backup.js";
import { decodeJson, extensionOf } from "./decode.js";
import { readDelimited, readPasted } from "./delimited.js";
import { readNotion } from "./notion.js";
import { readPage, sheetFromPages, TEXT_EXTENSIONS } from "./texts.js";
import { isTrello, readTrello } from "./trello.js";
import { readWorkbook } from "./workbook.js";

const WAYS_OUT = [
    [/^(?:docx?|pdf|rtf|odt|pages)$/, "Save it as plain text or Markdown, and choose that."],
    [/^(?:xls|xlsb|ods|numbers|gsheet)$/, "Save it as .xlsx or CSV UTF-8, and choose that."],
    [/^html?$/, "If it is from Notion, export again with the format “Markdown & CSV”."],
    [/^/, "Choose a .csv, .tsv, .xlsx, .zip, .json, .txt or .md file."],
];

// Some Android apps name a file without its extension.
const EXTENSION_BY_TYPE = {
    "text/csv": "csv",
    "text/comma-separated-values": "csv",
    "text/tab-separated-values": "tsv",
    "text/plain": "txt",
    "text/markdown": "md",
    "application/json": "json",
    "application/zip": "zip",
    "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet": "xlsx",
};

function readJson(file) {
    const json = decodeJson(file);
    if (isBackup(json)) return { backup: readBackup(json, file.name) };
    if (isTrello(json)) return { sheets: readTrello(json, file.name) };
    throw new ImportError(
        `“${file.name}” is not a Trello board or an export of this app. In Trello, open the board's menu and choose Export as JSON.`,
    );
}

function readZip(file) {
    const backup = readBackupArchive(file, listArchive(file));
    return backup ? { backup } : { archive: file };
}

const asSheets = (read) => async (file) => ({ sheets: await read(file) });

const READERS = new Map([
    ["csv", asSheets(readDelimited)],
    ["tsv", asSheets(readDelimited)],
    ["xlsx", asSheets(readWorkbook)],
    ["xlsm", asSheets(readWorkbook)],
    ["json", readJson],
    ["zip", readZip],
    ...TEXT_EXTENSIONS.map((extension) => [extension, (file) => ({ page: readPage(file) })]),
]);

const kindOf = ({ name, mimeType }) =>
    READERS.has(extensionOf(name)) ? extensionOf(name) : EXTENSION_BY_TYPE[mimeType];

async function readOne(file) {
    const read = READERS.get(kindOf(file));
    if (!read) {
        const [, wayOut] = WAYS_OUT.find(([pattern]) => pattern.test(extensionOf(file.name)));
        throw new ImportError(
            `“${file.name}” is a kind of file that cannot be imported. ${wayOut}`,
        );
    }
    const bytes = await file.read();
    if (bytes.length === 0) {
        throw new ImportError(`“${file.name}” is empty. Download or save it again.`);
    }
    return read({ name: file.name, bytes });
}

/**
 * Reads chosen files, each { name, mimeType, read }, as { backup } or { sheets }. A file that cannot
 * be read is named in the summary of the others. With no others, it throws an ImportError.
 */
export async function readFiles(files) {
    const results = [];
    for (const file of files) {
        results.push(
            await readOne(file).catch((error) => {
                if (error instanceof ImportError) return { error };
                throw error;
            }),
        );
    }
    const all = (part) => results.flatMap((result) => result[part] ?? []);
    const [backup] = all("backup");
    if (backup && files.length > 1) {
        throw new ImportError(`“${backup.name}” is a whole workspace. Choose it by itself.`);
    }
    if (backup) return { backup };

    const sheets = [
        ...all("sheets"),
        ...(all("archive").length > 0 ? readNotion(all("archive")) : []),
        sheetFromPages(all("page"), {}),
    ].filter(({ rows }) => rows.length > 0);
    if (sheets.length === 0) {
        const nothing = `“${files[0].name}” has no rows, cards or pages in it. Check that it is the right file.`;
        throw all("error")[0] ?? new ImportError(nothing);
    }
    return { sheets, unread: all("error").map(({ message }) => message) };
}

/** The same for pasted text. */
export function readText(text) {
    const sheets = readPasted(text).filter(({ rows }) => rows.length > 0);
    if (sheets.length === 0)
        throw new ImportError("Paste at least one row below the column names.");
    return { sheets, unread: [] };
}

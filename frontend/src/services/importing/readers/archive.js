import { unzipSync } from "fflate";
import { checkTextSize, ImportError } from "../limits.js";

const CLUTTER = /(?:^|\/)(?:__MACOSX\/|\.DS_Store$|Thumbs\.db$)|\/$/;

const slashed = (path) => path.replaceAll("\\", "/");

function unzip({ name, bytes }, filter) {
    try {
        return unzipSync(bytes, { filter });
    } catch (cause) {
        throw new ImportError(
            `“${name}” is damaged, cut short or locked with a password. Download or save it again.`,
            { cause },
        );
    }
}

/** [{ path, size }] of the files in a .zip, with nothing unpacked. */
export function listArchive(file) {
    const entries = [];
    unzip(file, ({ name, originalSize, size }) => {
        const path = slashed(name);
        if (!CLUTTER.test(path)) entries.push({ path, size: Math.max(originalSize, size) });
        return false;
    });
    return entries;
}

export const totalSize = (entries) => entries.reduce((sum, { size }) => sum + size, 0);

/** Unpacks some listed entries as [{ name, bytes }]. None can outgrow the size that was listed. */
export function unpack(file, entries) {
    const wanted = new Set(entries.map(({ path }) => path));
    const unpacked = unzip(file, ({ name }) => wanted.has(slashed(name)));
    return Object.entries(unpacked).map(([path, bytes]) => ({ name: slashed(path), bytes }));
}

/** The same, refused before any work if it is more text than an import reads. */
export function unpackText(file, entries) {
    checkTextSize(file.name, totalSize(entries));
    return unpack(file, entries);
}

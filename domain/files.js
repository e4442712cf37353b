import { MAX_FILE_BYTES } from "./limits.js";
import { RuleError } from "./records.js";
import { TABLES } from "./tables.js";
import { cutText, isBlank } from "./text.js";

export const UNKNOWN_TYPE = "application/octet-stream";

const SIZE_UNITS = ["B", "KB", "MB", "GB"];

/** "0 B", "1.5 KB", "25 MB". It rounds up, so that a file over the limit never reads as within it. */
export function formatSize(bytes) {
    const power = Math.min(Math.floor(Math.log2(bytes || 1) / 10), SIZE_UNITS.length - 1);
    return `${Math.ceil((bytes / 1024 ** power) * 10) / 10} ${SIZE_UNITS[power]}`;
}

export function checkFileSize(name, bytes) {
    if (bytes <= MAX_FILE_BYTES) return;
    const limit = formatSize(MAX_FILE_BYTES);
    const message = `“${name}” is ${formatSize(bytes)}. A file can be at most ${limit}.`;
    throw new RuleError("too_large", message, "sizeBytes");
}

/** The record for a picked file, which is titled with its name until the user changes that. */
export function describeFile({ name, mimeType }, sizeBytes) {
    const fileName = cutText(name, TABLES.files.fields.fileName.limit);
    const title = isBlank(fileName) ? "Untitled file" : fileName;
    return { title, fileName, mimeType: mimeType || UNKNOWN_TYPE, sizeBytes };
}

// SVG and HTML can hold scripts, so they are only ever shown as their text.
const KINDS = {
    image: /^image\/(?:png|jpeg|gif|webp|avif|bmp|heic|heif)$/i,
    pdf: /^application\/pdf$/i,
    text: /^text\/|[/+](?:json|xml|x-subrip)$/i,
};

/** How a file can be previewed: "image", "pdf", "text" or "other". */
export const kindOf = ({ mimeType }) =>
    Object.keys(KINDS).find((kind) => KINDS[kind].test(mimeType)) ?? "other";

/** Whether a browser's own viewer shows the file, with no risk of running it. */
export const opensInBrowser = (file) => ["image", "pdf"].includes(kindOf(file));

/** The text in a file's first bytes, or null if they are not plain UTF-8. */
export function textIn(bytes) {
    try {
        const text = new TextDecoder("utf-8", { fatal: true }).decode(bytes, { stream: true });
        return text.includes("\0") ? null : text;
    } catch {
        return null;
    }
}

const MAX_NAME_BYTES = 255;
// Android reads a file's address as a java.net.URI, which refuses brackets and bars.
const UNSAFE_IN_NAME = /[/\\[\]|^\p{Cc}]|^\.+$/gu;

/** The file's name as a folder can hold it. A long one loses its start, and keeps its extension. */
export function nameOnDisk({ fileName, title }) {
    const characters = [...(fileName || title).replace(UNSAFE_IN_NAME, "_")];
    while (new TextEncoder().encode(characters.join("")).length > MAX_NAME_BYTES)
        characters.shift();
    return characters.join("");
}

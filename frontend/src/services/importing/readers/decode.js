import { checkTextSize, ImportError } from "../limits.js";

/** A file's text, without its byte-order mark. `wayOut` says how to save one that is not UTF-8. */
export function decode({ name, bytes }, wayOut) {
    checkTextSize(name, bytes.length);
    const refusal = `“${name}” is not UTF-8 text, so its letters cannot be read safely. ${wayOut}`;
    let text;
    try {
        text = new TextDecoder("utf-8", { fatal: true }).decode(bytes);
    } catch (cause) {
        throw new ImportError(refusal, { cause });
    }
    // UTF-16 with no byte-order mark passes for UTF-8.
    if (text.includes("\0")) throw new ImportError(refusal);
    return text;
}

export function decodeJson(file) {
    const wayOut = "Export it again, and choose the new file without editing it.";
    const text = decode(file, wayOut);
    try {
        return JSON.parse(text);
    } catch (cause) {
        throw new ImportError(`“${file.name}” is damaged or cut short. ${wayOut}`, { cause });
    }
}

export const baseName = (path) => path.slice(path.lastIndexOf("/") + 1);

export const folderOf = (path) => path.slice(0, path.lastIndexOf("/") + 1);

export const extensionOf = (path) => /\.([^./]+)$/.exec(path)?.[1].toLowerCase() ?? "";

export const withoutExtension = (path) => baseName(path).replace(/\.[^.]+$/, "");

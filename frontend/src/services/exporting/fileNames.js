import { cutText, isBlank, nameKey } from "../../../../domain/text.js";

// At four bytes each this is within every disk's 255, and it leaves room in Windows' 260 for a path.
const LONGEST_STEM = 56;
// With the marks that reverse text, which can disguise an extension.
const FORBIDDEN = /[<>:"/\\|?*\p{Cc}\u202A-\u202E\u2066-\u2069]/gu;
const WINDOWS_DEVICE = /^(?:con|prn|aux|nul|conin\$|conout\$|(?:com|lpt)[\d¹²³])(?= *(?:\.|$))/i;

const trimmed = (text) => text.replace(/^[. ]+|[. ]+$/g, "");

function safeStem(text) {
    const tidy = trimmed(text.normalize().replace(FORBIDDEN, " ").replace(/\s+/g, " "));
    const stem = trimmed(cutText(tidy, LONGEST_STEM));
    return isBlank(stem) ? "Untitled" : stem.replace(WINDOWS_DEVICE, "$&_");
}

/** A name that Windows, macOS, Linux and phones all accept. `extension` has its dot. */
export const safeFileName = (text, extension) => safeStem(text) + extension;

/** Gives safe names within one folder, numbering those that would collide: "Lamp (2).md". */
export function createNamer() {
    const taken = new Set();
    const lastNumbers = new Map();
    return (text, extension) => {
        const stem = safeStem(text);
        const key = nameKey(stem + extension);
        let name = stem + extension;
        while (taken.has(nameKey(name))) {
            lastNumbers.set(key, (lastNumbers.get(key) ?? 1) + 1);
            name = `${stem} (${lastNumbers.get(key)})${extension}`;
        }
        taken.add(nameKey(name));
        return name;
    };
}

/** [stem, extension] of a stored file. */
export function splitName({ fileName, title }) {
    const name = fileName || title;
    const [extension = ""] = /\.[a-z\d]{1,10}$/i.exec(name) ?? [];
    return [name.slice(0, name.length - extension.length), extension];
}

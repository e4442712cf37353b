import { FORMATS } from "./formats.js";

/** What a version is called: its own name, or else its format's. */
export const versionName = ({ name, format }) => name?.trim() || FORMATS[format].name;

/** Each version's name by id, numbered where several share one: "Story", "Story (2)". */
export function versionNames(versions) {
    const counts = new Map();
    return Object.fromEntries(
        versions.map((version) => {
            const name = versionName(version);
            const count = (counts.get(name) ?? 0) + 1;
            counts.set(name, count);
            return [version.id, count > 1 ? `${name} (${count})` : name];
        }),
    );
}

import { FORMATS } from "./formats.js";
import { TABLES } from "./tables.js";
import { cutText, isBlank } from "./text.js";

const COPY = " copy";

/** The texts that make up a version. Its name is typed too, but is no part of them. */
export const SCRIPT_FIELDS = ["hook", "body", "whyItWorks"];

/** What a version is called: its own name, or else its format's. */
export const versionName = ({ name, format }) => name?.trim() || FORMATS[format].name;

/** A copy of "Approved" is not itself approved. */
export const copyName = ({ name }) =>
    isBlank(name)
        ? ""
        : cutText(name.trim(), TABLES.versions.fields.name.limit - COPY.length) + COPY;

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

import { FORMATS } from "../../../../domain/formats.js";

/** Each version's format by id, numbered where several share one: "Story", "Story (2)". */
export function versionNames(versions) {
    const counts = {};
    return Object.fromEntries(
        versions.map(({ id, format }) => {
            counts[format] = (counts[format] ?? 0) + 1;
            return [id, FORMATS[format].name + (counts[format] > 1 ? ` (${counts[format]})` : "")];
        }),
    );
}

import { hash } from "node:crypto";
import { TABLES } from "../../../domain/tables.js";
import { toFingerprint, writtenFields, writtenText } from "../../../domain/writtenText.js";

// An outline is a record with a fingerprint in place of its text. It is stored beside the stamps,
// so that a merge can look at an idea's scripts and kept copies without reading them.

export const fingerprint = (text) => toFingerprint(hash("sha256", text));

/** Only children have one, since a record can have any number of them. */
export const hasOutline = (table) =>
    Boolean(TABLES[table].parent) && writtenFields(table).length > 0;

export function outlineOf({ table, record }) {
    const text = writtenText(table, record);
    const bare = { ...record };
    for (const field of writtenFields(table)) delete bare[field];
    return { record: bare, fingerprint: text && fingerprint(text) };
}

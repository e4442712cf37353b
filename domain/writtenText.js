import { TABLE_NAMES, TABLES } from "./tables.js";

// A delete says which texts its author had, each by a fingerprint, so that it never erases others.

const FINGERPRINT_LENGTH = 16;

const fieldsByTable = Object.fromEntries(
    TABLE_NAMES.map((table) => {
        const { fields } = TABLES[table];
        return [table, Object.keys(fields).filter((name) => fields[name].limit)];
    }),
);

/** The fields that hold a person's words: typed text, names, and a kept copy's text. */
export const writtenFields = (table) => fieldsByTable[table];

/** All the words of a record as one text. No stored text holds the separator. */
export const writtenText = (table, record) =>
    writtenFields(table)
        .map((field) => record[field])
        .filter(Boolean)
        .join("\0");

export const toFingerprint = (sha256Hex) => sha256Hex.slice(0, FINGERPRINT_LENGTH);

/** The tables whose deleted records wait in Recently deleted. */
export const RESTORABLE_TABLES = TABLE_NAMES.filter((table) => {
    const { staysDeleted, deleteOnly } = TABLES[table];
    return !staysDeleted && !deleteOnly && writtenFields(table).length > 0;
});

import { TABLE_NAMES, TABLES, typedFields } from "./tables.js";

// How the tables belong together, worked out from their declarations.

function forEachTable(derive) {
    const answers = Object.fromEntries(TABLE_NAMES.map((table) => [table, derive(table)]));
    return (table) => answers[table];
}

const hasTypedText = (table) => typedFields(table).length > 0;

/** The tables with text that a person types, which can have drafts and kept copies. */
export const TYPED_TABLES = TABLE_NAMES.filter(hasTypedText);

/** The [name, field] pairs of a table's fields that point at synced records. */
export const referenceFields = forEachTable((table) =>
    Object.entries(TABLES[table].fields).filter(([, field]) => field.refersTo),
);

/** The table that `parent` points at. A kept copy has none, as its parent can be in any. */
export const parentTable = forEachTable((table) => {
    const { parent, fields } = TABLES[table];
    return fields[parent]?.refersTo;
});

const childrenOf = (table) => TABLE_NAMES.filter((other) => parentTable(other) === table);

/** The tables whose records are purged with a record of this one. */
export const childTables = forEachTable((table) => [
    ...childrenOf(table),
    ...(hasTypedText(table) ? ["conflicts"] : []),
]);

/** The child tables with typed text. Writing one of those counts as editing the parent. */
export const typedChildTables = forEachTable((table) => childrenOf(table).filter(hasTypedText));

/** The [table, id] of the record that writing this one counts as editing, or null. */
export function editedParent(table, record) {
    const id = record?.[TABLES[table].parent];
    return id && hasTypedText(table) ? [parentTable(table), id] : null;
}

/** The child tables whose text a search finds a record of this one by. */
export const searchedChildTables = forEachTable((table) =>
    childrenOf(table).filter((child) => TABLES[child].searchable),
);

/** A link with a derived id has no text to erase, so it stays until what it links is purged. */
export const isPurgedAlone = (table) => !TABLES[table].derivedId || hasTypedText(table);

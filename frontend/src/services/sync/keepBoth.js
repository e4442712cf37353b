import { fieldError } from "../../../../domain/records.js";
import { TABLES } from "../../../../domain/tables.js";
import { findRecord } from "../database/records.js";

// An idea, file or post is more than its text, so the other text is added to what it has.
const JOINED = {
    ideas: { field: "description", separator: "\n\n" },
    files: { field: "title", separator: " / " },
    posts: { field: "caption", separator: "\n\n" },
};

/** A copy's id, so that two devices that both keep both make one record, and not twins. */
async function idForSecond(db, { table, id }) {
    return (await findRecord(db, table, id))?.purged ? db.newId() : id;
}

/** The edits that leave each device's texts together: one's in the record, the other's in a second. */
async function split(db, record, copies, shared) {
    const longest = copies.reduce((a, b) => (b.text.length > a.text.length ? b : a));
    const { table } = longest;
    const [first, second] = [{}, { ...shared }];
    for (const { field, text, device } of copies) {
        if (device === longest.device) second[field] = text;
        else [first[field], second[field]] = [text, record[field]];
    }
    const making = { table, id: await idForSecond(db, longest), payload: second };
    if (Object.keys(first).length === 0) return [making];
    return [making, { table, id: record.id, payload: first, keepEarlierText: true }];
}

/** The edits that keep both a record's texts and those of its copies. */
export function keepBoth(db, record, copies) {
    const [{ table }] = copies;
    if (!JOINED[table]) {
        const declared = Object.keys(TABLES[table].fields).map((field) => [field, record[field]]);
        return split(db, record, copies, Object.fromEntries(declared));
    }
    const { field, separator } = JOINED[table];
    const joined = [record[field], ...copies.map(({ text }) => text)]
        .filter(Boolean)
        .join(separator);
    if (table === "ideas" && fieldError(table, field, joined)) {
        return split(db, record, copies, { title: record.title, categoryId: record.categoryId });
    }
    return [{ table, id: record.id, payload: { [field]: joined } }];
}

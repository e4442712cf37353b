import { losesText, textsOf } from "../../../../domain/history.js";
import { withInitials } from "../../../../domain/records.js";
import { typedFields } from "../../../../domain/tables.js";
import { RESTORABLE_TABLES } from "../../../../domain/writtenText.js";
import { keepTexts } from "../database/history.js";
import { findRecords, storeRecords } from "../database/records.js";
import { noteDeletedText } from "../deleted/notices.js";

async function noteArrivals(db, table, records) {
    const shown = await findRecords(
        db,
        table,
        records.map(({ id }) => id),
    );
    const known = records.filter(({ id, purged }) => !purged && shown.has(id));
    const replaced = known
        .filter(({ id }) => !shown.get(id).purged)
        .map((record) => ({ record, id: record.id, texts: textsOf(table, shown.get(record.id)) }))
        .filter(({ record, texts }) =>
            losesText(texts, textsOf(table, withInitials(table, record))),
        );
    await keepTexts(db, replaced, "sync");
    const unseen = known.filter(
        ({ id, unseenTextAt }) => unseenTextAt && unseenTextAt !== shown.get(id).unseenTextAt,
    );
    await noteDeletedText(db, table, unseen);
}

/** Stores what a sync brings. Text that it replaces goes to History, and text that it deletes is told of. */
export async function storeArrivals(db, table, records) {
    const holdsWords = typedFields(table).length > 0 || RESTORABLE_TABLES.includes(table);
    if (holdsWords && records.length > 0) await noteArrivals(db, table, records);
    await storeRecords(db, table, records);
}

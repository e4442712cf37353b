import { fieldError } from "../../../../domain/records.js";
import { editedParent, parentTable, TYPED_TABLES } from "../../../../domain/relations.js";
import { TABLES } from "../../../../domain/tables.js";
import { findRecord, listRecords } from "../database/records.js";
import { writeEdits } from "../database/writeEdits.js";

const CHILD_TABLES = TYPED_TABLES.filter(parentTable);

/**
 * Kept copies of live records, as { copy, record, idea }. With an id, only those of that record
 * and, for an idea, of its children.
 */
export async function listConflicts(db, id) {
    const copies = await listRecords(db, "conflicts", {
        orderBy: "createdAt DESC",
        ...(id && {
            where: `recordId IN (SELECT ? ${CHILD_TABLES.map(
                (table) => `UNION ALL SELECT id FROM ${table}
                WHERE account = ${db.account} AND ${TABLES[table].parent} = ?`,
            ).join(" ")})`,
            params: Array(CHILD_TABLES.length + 1).fill(id),
        }),
    });
    const conflicts = [];
    for (const copy of copies) {
        const record = await findRecord(db, copy.table, copy.recordId);
        if (!record || record.deletedAt) continue;
        const parent = editedParent(copy.table, record);
        const idea = parent && (await findRecord(db, ...parent));
        if (!idea?.deletedAt) conflicts.push({ copy, record, idea });
    }
    return conflicts;
}

/** An idea or file is more than its text, so the other text is added to what it has. */
function keepBoth(db, { table, field, text }, record) {
    const joined = (name, separator) => ({
        table,
        id: record.id,
        payload: { [name]: [record[name], text].filter(Boolean).join(separator) },
    });
    if (table === "ideas") {
        const edit = joined("description", "\n\n");
        if (!fieldError(table, "description", edit.payload.description)) return edit;
        const { title, categoryId } = record;
        return { table, id: db.newId(), payload: { title, categoryId, [field]: text } };
    }
    if (table === "files") return joined(field, " / ");
    if (TABLES[table].derivedId) return joined(field, "\n\n");
    return { table, id: db.newId(), payload: { ...record, [field]: text } };
}

/** Settles a conflict by keeping the "current" text, the "other" one, or "both". */
export const settleConflict = (workspace, copy, keep) =>
    workspace.transact(async (db) => {
        const { table, recordId: id, field, text } = copy;
        const edits = {
            current: [],
            other: [{ table, id, payload: { [field]: text }, keepEarlierText: true }],
            both: [keepBoth(db, copy, await findRecord(db, table, id))],
        };
        await writeEdits(db, [...edits[keep], { table: "conflicts", id: copy.id, op: "delete" }]);
    });

import { parentTable } from "../../../../domain/relations.js";
import { TABLES } from "../../../../domain/tables.js";

/** Notes that search must look at these records again. Indexing itself waits for a quiet moment. */
export async function markForIndexing(db, table, records) {
    if (!TABLES[table].searchable) return;
    const kind = parentTable(table) ?? table;
    const field = TABLES[table].parent ?? "id";
    const ids = new Set(records.map((record) => record[field]).filter(Boolean));
    await db.run(
        `INSERT OR IGNORE INTO searchBacklog SELECT ${db.account}, ?, value FROM json_each(?)`,
        [kind, JSON.stringify([...ids])],
    );
}

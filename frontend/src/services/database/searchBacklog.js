/** For each searchable table: the kind of record that a hit shows, and the field with its id. */
const FOUND_AS = {
    ideas: { kind: "ideas", field: "id" },
    versions: { kind: "ideas", field: "ideaId" },
    notes: { kind: "notes", field: "id" },
};

/** Notes that search must look at these records again. Indexing itself waits for a quiet moment. */
export async function markForIndexing(db, table, records) {
    if (!FOUND_AS[table]) return;
    const { kind, field } = FOUND_AS[table];
    const ids = new Set(records.map((record) => record[field]).filter(Boolean));
    await db.run(
        `INSERT OR IGNORE INTO searchBacklog SELECT ${db.account}, ?, value FROM json_each(?)`,
        [kind, JSON.stringify([...ids])],
    );
}

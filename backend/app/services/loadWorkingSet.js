import { idSchema } from "../../../domain/fields.js";
import { referencesIn } from "../../../domain/merge/references.js";
import { WorkingSet } from "../../../domain/merge/WorkingSet.js";
import { childTables, editedParent } from "../../../domain/relations.js";
import { TABLES, typedFields } from "../../../domain/tables.js";
import { writtenFields } from "../../../domain/writtenText.js";
import { fingerprint } from "../database/outlines.js";

const anyId = idSchema("id");

function idsByTable(pairs) {
    const groups = new Map();
    for (const [table, id] of pairs) {
        if (!groups.has(table)) groups.set(table, new Set());
        groups.get(table).add(id);
    }
    return groups;
}

const targetOf = ({ table, recordId }) => [table, recordId];

/**
 * Loads all that merging these changes can look at, with a few queries per table. Only the records
 * that they name, and their parents, come with their text. Children and kept copies are outlines.
 */
export async function loadWorkingSet(records, changes) {
    const set = new WorkingSet(fingerprint);
    async function load(find, pairs) {
        for (const [table, ids] of idsByTable(pairs)) {
            for (const entry of await find(table, ids)) set.add(entry);
        }
    }
    const missing = (pairs) =>
        pairs.filter(([table, id]) => !set.get(table, id) && anyId.safeParse(id).success);
    const withOp = (wanted) => changes.filter(({ op }) => op === wanted);

    async function loadDescendants(parents, find, isWanted) {
        const families = [...idsByTable(parents)].flatMap(([table, ids]) =>
            childTables(table)
                .filter(isWanted)
                .flatMap((child) => [...ids].map((id) => [child, id])),
        );
        if (families.length === 0) return;
        await load(find, families);
        const children = families.flatMap(([table, id]) =>
            set.childrenOf(id, table).map(({ record }) => [table, record.id]),
        );
        await loadDescendants(children, find, isWanted);
    }
    // A settled copy has no text, so only a purge has business with it.
    const withText = (table, ids) =>
        records.outlinesWithParents(table, ids, { liveOnly: table === "conflicts" });

    for (const table of new Set(changes.map((change) => change.table))) {
        if (!TABLES[table].uniqueName) continue;
        for (const entry of await records.live(table)) set.add(entry);
    }
    await load(records.withIds, missing(changes.map(targetOf)));
    const stored = changes.map((change) => set.get(...targetOf(change))).filter(Boolean);
    const parents = stored.map(({ table, record }) => editedParent(table, record));
    await load(records.withIds, missing(parents.filter(Boolean)));
    await load(
        records.outlinesWithIds,
        missing(changes.flatMap(({ table, payload }) => referencesIn(table, payload))),
    );

    const copiesNeeded = withOp("upsert").flatMap(({ table, recordId }) => {
        const id = table === "conflicts" && set.get(table, recordId)?.record.recordId;
        return id || typedFields(table).length > 0 ? [["conflicts", id || recordId]] : [];
    });
    await load(withText, copiesNeeded);
    await loadDescendants(
        withOp("delete").map(targetOf),
        withText,
        (table) => writtenFields(table).length > 0,
    );
    await loadDescendants(withOp("purge").map(targetOf), records.outlinesWithParents, () => true);
    return set;
}

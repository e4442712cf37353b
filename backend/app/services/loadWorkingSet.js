import { idSchema } from "../../../domain/fields.js";
import { referencesIn } from "../../../domain/merge/references.js";
import { WorkingSet } from "../../../domain/merge/WorkingSet.js";
import { childTables, editedParent, typedChildTables } from "../../../domain/relations.js";
import { TABLES, typedFields } from "../../../domain/tables.js";

const anyId = idSchema("id");

function idsByTable(pairs) {
    const groups = new Map();
    for (const [table, id] of pairs) {
        if (!groups.has(table)) groups.set(table, new Set());
        groups.get(table).add(id);
    }
    return groups;
}

/** The [table, parent id] pairs of the children that a change looks at. */
function childrenNeeded({ table, recordId, op }) {
    if (op === "purge") return childTables(table).map((child) => [child, recordId]);
    if (op === "delete") return typedChildTables(table).map((child) => [child, recordId]);
    return typedFields(table).length > 0 ? [["conflicts", recordId]] : [];
}

/** Loads all that merging these changes can look at, with a few queries per table. */
export async function loadWorkingSet(records, changes) {
    const set = new WorkingSet();
    async function load(find, pairs) {
        for (const [table, ids] of idsByTable(pairs)) {
            for (const entry of await find(table, ids)) set.add(entry);
        }
    }
    const loadMissing = (pairs) =>
        load(
            records.withIds,
            pairs.filter(([table, id]) => !set.get(table, id) && anyId.safeParse(id).success),
        );

    for (const table of new Set(changes.map((change) => change.table))) {
        if (!TABLES[table].uniqueName) continue;
        for (const entry of await records.all(table)) set.add(entry);
    }
    await load(
        records.withIds,
        changes.map(({ table, recordId }) => [table, recordId]),
    );
    await loadMissing(
        changes.flatMap(({ table, recordId, payload }) => {
            const parent = editedParent(table, set.get(table, recordId)?.record);
            return [...referencesIn(table, payload), ...(parent ? [parent] : [])];
        }),
    );
    await load(records.withParents, changes.flatMap(childrenNeeded));

    let purged = changes.filter(({ op }) => op === "purge");
    while (purged.length > 0) {
        purged = purged.flatMap(({ table, recordId }) =>
            childTables(table)
                .flatMap((child) => set.childrenOf(recordId, child))
                .map((entry) => ({ table: entry.table, recordId: entry.record.id, op: "purge" })),
        );
        await load(records.withParents, purged.flatMap(childrenNeeded));
    }
    return set;
}

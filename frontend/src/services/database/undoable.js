import { difference } from "../../../../domain/changes.js";
import { withPayload } from "../../../../domain/records.js";
import { findRecords } from "./records.js";
import { writeEdits } from "./writeEdits.js";

/** Each edit of a live record, cut down to what it changes, with the edit that reverses it. */
async function pairWithReversals(db, edits) {
    const pairs = [];
    for (const table of new Set(edits.map((edit) => edit.table))) {
        const ofTable = edits.filter((edit) => edit.table === table);
        const ids = ofTable.map(({ id }) => id);
        const records = await findRecords(db, table, ids);
        for (const { id, payload } of ofTable) {
            const before = records.get(id);
            // Any edit would bring a deleted record back.
            if (!before || before.deletedAt) continue;
            const after = withPayload(table, before, payload);
            const edit = { table, id, payload: difference(table, after, before) };
            const reversal = { table, id, payload: difference(table, before, after) };
            if (Object.keys(edit.payload).length > 0) pairs.push({ edit, reversal });
        }
    }
    return pairs;
}

/**
 * Writes the { table, id, payload } edits that `plan(db)` gives, and resolves with a change:
 * `count`, the records that really changed, and `undo`. That also takes back an `earlier` change.
 */
export async function writeUndoably(workspace, plan, earlier) {
    const pairs = await workspace.transact(async (db) => {
        const planned = await pairWithReversals(db, await plan(db));
        const edits = planned.map(({ edit }) => edit);
        await writeEdits(db, edits);
        return planned;
    });
    const reversals = mergeEdits([
        ...pairs.map(({ reversal }) => reversal),
        ...(earlier?.reversals ?? []),
    ]);
    return {
        count: pairs.length,
        reversals,
        undo: () => writeUndoably(workspace, () => reversals),
    };
}

/** One edit for each record, in which the later of two values wins. */
function mergeEdits(edits) {
    const byId = new Map();
    for (const edit of edits) {
        byId.set(edit.id, { ...edit, payload: { ...byId.get(edit.id)?.payload, ...edit.payload } });
    }
    return [...byId.values()];
}

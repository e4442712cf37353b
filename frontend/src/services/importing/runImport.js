import { TABLE_NAMES } from "../../../../domain/tables.js";
import { drafts } from "../database/keyedRows.js";
import { LOCAL_EDIT, writeEdits } from "../database/writeEdits.js";
import { addToReceipt, startReceipt } from "./receipt.js";

// A first batch shows progress at once. Later ones are as large as still lets Cancel feel prompt.
const FIRST_BATCH = 25;
const LARGEST_BATCH = 2000;
const BATCH_MS = 700;

/** Every commit writes the indexes again, so batches grow for as long as they stay within their time. */
const nextSize = (size, elapsed) =>
    Math.min(Math.ceil((size * BATCH_MS) / Math.max(elapsed, BATCH_MS / 2)), LARGEST_BATCH);

// The write path stores a run of edits to one table in a few statements.
const byTable = (edits) =>
    TABLE_NAMES.flatMap((name) => edits.filter(({ table }) => table === name));

// After each batch, a sync and a count of the growing queue would compete for the database.
const TOLD_AT_END = [LOCAL_EDIT, "changes"];
const quietly = (db) => ({
    ...db,
    touch: (table) => TOLD_AT_END.includes(table) || db.touch(table),
});

async function writeUnits(db, units) {
    const edits = byTable(units.flatMap((unit) => unit.edits()));
    await writeEdits(quietly(db), edits);
    const unsaved = units.flatMap(({ draft }) => draft ?? []);
    for (const draft of unsaved) await drafts.put(db, draft.table, new Map([[draft.id, draft]]));
    await addToReceipt(db, { edits, drafts: unsaved, units: units.length });
}

/** The units that go in the next transaction. A stored file goes alone, after its bytes. */
function nextBatch(units, start, size) {
    const batch = units.slice(start, start + size);
    const firstFile = batch.findIndex(({ file }) => file);
    return firstFile === -1 ? batch : batch.slice(0, Math.max(1, firstFile));
}

/**
 * Carries out a plan, until it is done or `signal` is aborted. `onProgress` hears a share from 0 to 1.
 * `keepFile` is the files feature's `keep`. A plan has:
 *
 * - `preparations`: rounds of edits to labels, which go first, and `labels`, the new ones among them
 * - `units`: [{ table, edits(), file, draft }]. Each is stored whole or not at all
 * - `name`, `counts`, `already`, `changed` and `leftOut`, for the summary
 */
export async function runImport({ workspace, keepFile }, plan, { signal, onProgress } = {}) {
    await workspace.transact(async (db) => {
        await startReceipt(db, plan);
        for (const edits of plan.preparations) await writeEdits(quietly(db), edits);
        await addToReceipt(db, { edits: plan.labels, looks: plan.preparations.flat() });
    });
    try {
        let size = FIRST_BATCH;
        for (let done = 0; done < plan.units.length && !signal?.aborted;) {
            const batch = nextBatch(plan.units, done, size);
            const [{ file }] = batch;
            const started = workspace.now();
            const write = (db) => writeUnits(db, batch);
            await (file ? keepFile(file.id, file.bytes, write) : workspace.transact(write));
            if (batch.length === size) size = nextSize(size, workspace.now() - started);
            done += batch.length;
            onProgress?.(done / plan.units.length);
        }
    } finally {
        await workspace.transact((db) => TOLD_AT_END.forEach(db.touch));
    }
}

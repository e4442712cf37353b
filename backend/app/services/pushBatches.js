import { batchesOf } from "../database/batches.js";

// Small changes can name very long scripts, so only this much is in memory at once.
const CHANGES_PER_BATCH = 200;
const STORED_BYTES_PER_BATCH = 8 * 2 ** 20;

/** A push's changes, from `readChange`, in batches whose records are few and small enough. */
export async function* pushBatches(records, changes) {
    for (const group of batchesOf(changes, CHANGES_PER_BATCH)) {
        const sizes = await records.sizesOf(group.filter(({ error }) => !error));
        let [batch, named, bytes] = [[], new Set(), 0];
        for (const change of group) {
            const { recordId } = change;
            if (bytes > STORED_BYTES_PER_BATCH && !named.has(recordId)) {
                yield batch;
                [batch, named, bytes] = [[], new Set(), 0];
            }
            if (!named.has(recordId)) bytes += sizes.get(recordId) ?? 0;
            named.add(recordId);
            batch.push(change);
        }
        yield batch;
    }
}

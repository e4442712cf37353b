import { randomUUID } from "node:crypto";
import { readChange } from "../../../domain/merge/change.js";
import { mergeChange } from "../../../domain/merge/mergeChange.js";
import { RuleError } from "../../../domain/records.js";
import { findApplied, rememberApplied } from "../database/syncState.js";
import { locateCursor } from "./cursor.js";
import { createExpander } from "./expandSplices.js";
import { loadWorkingSet } from "./loadWorkingSet.js";
import { pushBatches } from "./pushBatches.js";

const rejected = (id, { code, message }) => ({ id, status: "rejected", error: { code, message } });

async function mergeBatch({ trx, records, save }, ownerId, changes, { now, expand }) {
    const wellFormed = changes.filter(({ error }) => !error);
    const ids = wellFormed.map(({ id }) => id);
    const appliedBefore = await findApplied(trx, ownerId, ids);
    const set = await loadWorkingSet(records, wellFormed);
    const appliedNow = new Set();

    const results = changes.map((change) => {
        const { id } = change;
        if (change.error) return rejected(id, change.error);
        if (!appliedBefore.has(id) && !appliedNow.has(id)) {
            try {
                mergeChange(set, expand(set, change), { now, newId: randomUUID });
            } catch (error) {
                if (error instanceof RuleError) return rejected(id, error);
                throw error;
            }
            appliedNow.add(id);
        }
        return { id, status: "applied" };
    });

    await save([...set.touched]);
    await rememberApplied(trx, ownerId, [...appliedNow], now);
    return results;
}

/** Merges a device's changes in one transaction, and answers with a result for each. */
export function createPush({ workspaces, now }) {
    return (ownerId, { changes, cursor }) =>
        workspaces.writeAs(ownerId, async (writer) => {
            if (cursor) await locateCursor(writer.trx, ownerId, cursor);
            const expand = createExpander();
            const results = [];
            for await (const batch of pushBatches(writer.records, changes.map(readChange))) {
                const context = { now: now(), expand };
                results.push(...(await mergeBatch(writer, ownerId, batch, context)));
            }
            return results;
        });
}

import { randomUUID } from "node:crypto";
import { splitForEcho } from "../../../domain/echo.js";
import { readChange } from "../../../domain/merge/change.js";
import { toInstant } from "../../../domain/merge/entries.js";
import { mergeChange } from "../../../domain/merge/mergeChange.js";
import { RuleError } from "../../../domain/records.js";
import { findOwnCommits } from "../database/commits.js";
import { fingerprint } from "../database/outlines.js";
import { findApplied, rememberApplied } from "../database/syncState.js";
import { locateCursor, toCursor } from "./cursor.js";
import { createExpander } from "./expandSplices.js";
import { loadWorkingSet } from "./loadWorkingSet.js";
import { pushBatches } from "./pushBatches.js";
import { requireAgreement } from "./versions.js";

const MAX_ECHOED = 20;

/** An entry as a pull lists it, with a fingerprint in place of what its author already has. */
function echoOf({ table, record, stored }) {
    const { authored, rest } = splitForEcho(table, record);
    const hash = fingerprint(JSON.stringify(authored));
    return { table, changedAt: stored.times, record: rest, hash };
}

const rejected = (id, { code, message }) => ({ id, status: "rejected", error: { code, message } });

async function mergeBatch({ trx, records, save }, ownerId, changes, { now, epoch, expand }) {
    const wellFormed = changes.filter(({ error }) => !error);
    const ids = wellFormed.map(({ id }) => id);
    const appliedBefore = await findApplied(trx, ownerId, ids);
    const set = await loadWorkingSet(records, wellFormed);
    const times = wellFormed.flatMap(({ resent }) => Object.values(resent ?? {}));
    const storedTimes = wellFormed.flatMap(({ resent, table, recordId }) =>
        resent ? Object.values(set.get(table, recordId)?.stored?.times ?? {}) : [],
    );
    const isOwnCommit = await findOwnCommits(trx, ownerId, [...times, ...storedTimes], now);
    const context = { now, newId: randomUUID, epoch, isOwnCommit };
    const appliedNow = new Set();

    const results = changes.map((change) => {
        const { id } = change;
        if (change.error) return rejected(id, change.error);
        if (!appliedBefore.has(id) && !appliedNow.has(id)) {
            try {
                mergeChange(set, expand(set, change), context);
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

/**
 * Merges a device's changes in one transaction, and answers with a result for each. A client that
 * lacks nothing else also gets their `echo`, which saves it a pull.
 */
export function createPush({ workspaces, now }) {
    return (ownerId, { changes, ...stated }) => {
        async function merge(writer) {
            requireAgreement(stated);
            const { epoch, counter, reached } = await locateCursor(writer.trx, ownerId, stated);
            const expand = createExpander();
            const results = [];
            for await (const batch of pushBatches(writer.records, changes.map(readChange))) {
                const context = { now: now(), epoch, expand };
                results.push(...(await mergeBatch(writer, ownerId, batch, context)));
            }
            const receipt = await toCursor(writer.trx, ownerId, epoch, writer.lastNumber());
            const isSmall = writer.lastNumber() - counter <= MAX_ECHOED;
            if (!stated.client || reached < counter || !isSmall) return { results, receipt };
            const records = (await writer.records.after(counter)).map(echoOf);
            return { results, receipt, echo: { records, serverTime: toInstant(now()) } };
        }
        const onlyRemoves = changes.every((change) => ["delete", "purge"].includes(change?.op));
        return workspaces.writeAs(ownerId, merge, { metered: !onlyRemoves, client: stated.client });
    };
}

import { closeGaps, listItems, priorityEdit } from "../campaigns/priorities.js";
import { IN_LIST } from "../database/database.js";
import { writeUndoably } from "../database/undoable.js";
import { writeEdits } from "../database/writeEdits.js";

/**
 * Sets fields on several ideas, and resolves with the change (see writeUndoably). `payload` is the
 * same for all, or a function of each { id }.
 */
export function setOnIdeas(workspace, ids, payload) {
    const payloadFor = typeof payload === "function" ? payload : () => payload;
    return writeUndoably(workspace, () =>
        ids.map((id) => ({ table: "ideas", id, payload: payloadFor({ id }) })),
    );
}

/**
 * Sends ideas to Recently deleted, and resolves with { count, undo }. The Undo also gives their
 * campaigns the order that they had.
 */
export async function deleteIdeas(workspace, ids) {
    const edits = ids.map((id) => ({ table: "ideas", id }));
    const orders = new Map();
    await workspace.transact(async (db) => {
        const campaigns = await db.all(
            `SELECT DISTINCT +campaignId AS id FROM campaignItems
            WHERE account = ${db.account} AND ideaId ${IN_LIST}`,
            [JSON.stringify(ids)],
        );
        for (const { id } of campaigns) orders.set(id, await listItems(db, id));
        await writeEdits(
            db,
            edits.map((edit) => ({ ...edit, op: "delete" })),
        );
        for (const id of orders.keys()) await closeGaps(db, id);
    });
    const undo = () =>
        workspace.transact(async (db) => {
            await writeEdits(db, [...edits, ...[...orders.values()].flat().map(priorityEdit)]);
            for (const id of orders.keys()) await closeGaps(db, id);
        });
    return { count: ids.length, undo };
}

/** How many of the ideas have each set of statuses, for countsByLabel. */
export const countStatusSets = (workspace, ids) =>
    workspace.read(async (db) => {
        const rows = await db.all(
            `SELECT statusIds, count(*) AS count FROM ideas
            WHERE account = ${db.account} AND id ${IN_LIST} GROUP BY +statusIds`,
            [JSON.stringify(ids)],
        );
        return Object.fromEntries(rows.map(({ statusIds, count }) => [statusIds, count]));
    });

import { writeUndoably } from "../database/undoable.js";
import { addToCampaign } from "./campaigns.js";
import { shownItems } from "./priorities.js";

const listMemberships = (workspace, campaignId) =>
    workspace.list("campaignItems", { where: "campaignId = ?", params: [campaignId] });

/** Adds ideas to a campaign, and resolves with { count, undo } for those that were not in it. */
export async function addManyToCampaign(workspace, campaignId, ideaIds) {
    const before = new Set((await listMemberships(workspace, campaignId)).map(({ id }) => id));
    await addToCampaign(workspace, campaignId, ideaIds);
    const removals = (await listMemberships(workspace, campaignId))
        .filter(({ id }) => !before.has(id))
        .map(({ id }) => ({ table: "campaignItems", id, op: "delete" }));
    return { count: removals.length, undo: () => workspace.write(removals) };
}

/** SQL for the `ideaCount` and `publishedCount` of the campaign whose id is given as SQL. */
export function progressOf(db, campaignId) {
    const count = (where) => `(SELECT count(*) FROM ${shownItems(db, campaignId)} AND ${where})`;
    const stage = "(SELECT stage FROM ideas WHERE account = items.account AND id = ideaId)";
    return { ideaCount: count("1"), publishedCount: count(`${stage} = 'published'`) };
}

/** { ideaCount, publishedCount }. */
export function readProgress(db, campaignId) {
    const { ideaCount, publishedCount } = progressOf(db, "?");
    return db.get(`SELECT ${ideaCount} AS ideaCount, ${publishedCount} AS publishedCount`, [
        campaignId,
        campaignId,
    ]);
}

/** Ticks a campaign's deadline off, and resolves with the change (see writeUndoably). */
export const meetDeadline = (workspace, { id, deadline }) =>
    writeUndoably(workspace, () => [
        { table: "campaigns", id, payload: { deadlineMet: deadline } },
    ]);

import { renumber } from "../../../../domain/campaigns.js";
import { writeEdits } from "../database/writeEdits.js";

/**
 * The items of a campaign, which is given as SQL, less those whose idea is missing or deleted. As two
 * tests, it reads only indexes.
 */
export const shownItems = (db, campaignId) => `campaignItems AS items
    WHERE account = ${db.account} AND campaignId = ${campaignId} AND deletedAt IS NULL
    AND EXISTS (SELECT 1 FROM ideas WHERE ideas.account = items.account AND ideas.id = ideaId)
    AND ideaId NOT IN (SELECT id FROM ideas WHERE account = ${db.account} AND deletedAt > '')`;

/** By priority. Two devices can give one to two ideas, and then the later drag comes first. */
export const listItems = (db, campaignId, limit = -1) =>
    db.all(
        `SELECT id, ideaId, priority FROM ${shownItems(db, "?")}
        ORDER BY priority, updatedAt DESC, id LIMIT ${limit}`,
        [campaignId],
    );

export const itemEdit = (id, payload) => ({ table: "campaignItems", id, payload });
export const priorityEdit = ({ id, priority }) => itemEdit(id, { priority });

/** Stamped just after what each item holds, so that it never beats a drag on another device. */
const numberInOrder = (db, items) =>
    writeEdits(
        db,
        renumber(items).map((move) => ({ ...priorityEdit(move), at: 0 })),
    );

export const closeGaps = async (db, campaignId) =>
    numberInOrder(db, await listItems(db, campaignId));

/** An idea that comes back goes ahead of the one that took its number. */
export async function reclaimPlace(db, campaignId, ideaId) {
    const isBack = (item) => Number(item.ideaId === ideaId);
    const items = await listItems(db, campaignId);
    await numberInOrder(
        db,
        items.sort((a, b) => a.priority - b.priority || isBack(b) - isBack(a)),
    );
}

/** Numbers each campaign of an idea 1..n, after that idea was deleted or restored. */
export async function renumberAround(db, ideaId) {
    const memberships = await db.all(
        `SELECT campaignId FROM campaignItems
        WHERE account = ${db.account} AND ideaId = ? AND deletedAt IS NULL`,
        [ideaId],
    );
    for (const { campaignId } of memberships) await reclaimPlace(db, campaignId, ideaId);
}

const listMisnumbered = (db) =>
    db.all(
        `SELECT id FROM campaigns WHERE account = ${db.account} AND deletedAt IS NULL AND
            (SELECT max(priority) > count(*) OR count(DISTINCT priority) < count(*)
            FROM ${shownItems(db, "campaigns.id")})`,
    );

/** Closes the gaps and ties that a merge of two devices' work leaves, once it has all arrived. */
export function startPriorities({ workspace }) {
    let changed = true;
    return {
        stop: workspace.subscribe((tables) => {
            changed ||= tables.has("campaignItems") || tables.has("ideas");
        }),
        async syncStep() {
            if (!changed) return;
            changed = false;
            for (const { id } of await workspace.read(listMisnumbered)) {
                await workspace.transact((db) => closeGaps(db, id));
            }
        },
    };
}

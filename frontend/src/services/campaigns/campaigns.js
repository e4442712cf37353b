import { campaignItemId, renumber } from "../../../../domain/campaigns.js";
import { IN_LIST } from "../database/database.js";
import { findRecords, NEWEST_FIRST, parseRows } from "../database/records.js";
import { writeEdits } from "../database/writeEdits.js";
import { listCards } from "../ideas/cards.js";
import {
    closeGaps,
    itemEdit,
    listItems,
    priorityEdit,
    reclaimPlace,
    shownItems,
} from "./priorities.js";

const restoringEdit = (id) => itemEdit(id, {});

/** Campaigns, newest first, each with its `ideaCount`. */
export async function listCampaigns(db, limit) {
    const rows = await db.all(
        `SELECT json_set(data, '$.ideaCount', (SELECT count(*) FROM ${shownItems(db, "page.id")})) AS data
        FROM (SELECT * FROM campaigns WHERE account = ${db.account} AND deletedAt IS NULL
            ORDER BY ${NEWEST_FIRST} LIMIT ${limit}) AS page
        ORDER BY ${NEWEST_FIRST}`,
    );
    return parseRows(rows);
}

export const listEveryCampaign = (workspace) =>
    workspace.list("campaigns", { orderBy: NEWEST_FIRST });

/** The first `limit` ideas of a campaign as cards, by priority. */
export async function listCampaignCards(db, campaignId, limit) {
    const ids = (await listItems(db, campaignId, limit)).map(({ ideaId }) => ideaId);
    const cards = await listCards(db, {
        where: `id ${IN_LIST}`,
        params: [JSON.stringify(ids)],
        orderBy: "id",
    });
    const byId = new Map(cards.map((card) => [card.id, card]));
    return ids.map((id) => byId.get(id));
}

export const listCampaignsOfIdea = (workspace, ideaId) =>
    workspace.list("campaigns", {
        where: `id IN (SELECT campaignId FROM campaignItems AS items
            WHERE items.account = campaigns.account AND ideaId = ? AND items.deletedAt IS NULL)`,
        params: [ideaId],
        orderBy: NEWEST_FIRST,
    });

/** Resolves with the new campaign's id. */
export const createCampaign = (workspace, fields) => workspace.create("campaigns", fields);

export const editCampaign = (workspace, id, fields) => workspace.update("campaigns", id, fields);

/** Its ideas stay. Resolves with a function that brings it back. */
export async function deleteCampaign(workspace, id) {
    await workspace.remove("campaigns", id);
    return () => workspace.update("campaigns", id, {});
}

/** Puts ideas at the end of a campaign. One that is in it already keeps its place. */
export const addToCampaign = (workspace, campaignId, ideaIds) =>
    workspace.transact(async (db) => {
        const items = ideaIds.map((ideaId) => ({ id: campaignItemId(campaignId, ideaId), ideaId }));
        const known = await findRecords(
            db,
            "campaignItems",
            items.map(({ id }) => id),
        );
        const { last } = await db.get(
            `SELECT coalesce(max(priority), 0) AS last FROM ${shownItems(db, "?")}`,
            [campaignId],
        );
        const edits = items
            .filter(({ id }) => !known.has(id) || known.get(id).deletedAt)
            .flatMap(({ id, ideaId }, index) => [
                ...(known.has(id) ? [restoringEdit(id)] : []),
                itemEdit(id, { campaignId, ideaId, priority: last + index + 1 }),
            ]);
        await writeEdits(db, edits);
    });

/** Takes an idea out of a campaign and closes the gap. Resolves with a function that undoes it. */
export async function removeFromCampaign(workspace, campaignId, ideaId) {
    const removed = await workspace.transact(async (db) => {
        const items = (await listItems(db, campaignId)).filter((item) => item.ideaId === ideaId);
        await writeEdits(
            db,
            items.map(({ id }) => ({ table: "campaignItems", id, op: "delete" })),
        );
        await closeGaps(db, campaignId);
        return items;
    });
    return () =>
        workspace.transact(async (db) => {
            await writeEdits(
                db,
                removed.map(({ id }) => restoringEdit(id)),
            );
            await reclaimPlace(db, campaignId, ideaId);
        });
}

/**
 * Orders a campaign that may be only partly loaded: `ideaIds` come first, and the ideas not named
 * follow as they were. With `lastToEnd`, the last one named goes behind those too.
 */
export const reorderCampaign = (workspace, campaignId, ideaIds, { lastToEnd } = {}) =>
    workspace.transact(async (db) => {
        const ranks = new Map(ideaIds.map((id, index) => [id, index]));
        if (lastToEnd) ranks.set(ideaIds.at(-1), ideaIds.length + 1);
        const rankOf = ({ ideaId }) => ranks.get(ideaId) ?? ideaIds.length;
        const items = (await listItems(db, campaignId)).sort((a, b) => rankOf(a) - rankOf(b));
        await writeEdits(db, renumber(items, ideaIds.length).map(priorityEdit));
    });

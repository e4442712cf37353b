import {
    listCampaignCards,
    listCampaigns,
    listCampaignsOfIdea,
    listEveryCampaign,
} from "../services/campaigns/campaigns.js";
import { readProgress } from "../services/campaigns/members.js";
import { CARD_TABLES, findCards } from "../services/ideas/cards.js";
import { useLocalQuery } from "./useLocalQuery.js";
import { usePagedQuery } from "./usePagedQuery.js";

const ITEM_CARD_TABLES = [...CARD_TABLES, "campaignItems"];

/** Campaigns with their counts, a page at a time. */
export const useCampaignPages = () =>
    usePagedQuery(["campaignPages"], ["campaigns", "campaignItems", "ideas"], (workspace, limit) =>
        workspace.read((db) => listCampaigns(db, limit)),
    );

/** Every campaign, without counts; undefined while loading. */
export const useCampaigns = () =>
    useLocalQuery(["campaigns"], ["campaigns"], listEveryCampaign).data;

export const useCampaignsOfIdea = (ideaId) =>
    useLocalQuery(["campaignsOfIdea", ideaId], ["campaigns", "campaignItems"], (workspace) =>
        listCampaignsOfIdea(workspace, ideaId),
    ).data;

/** A campaign's ideas by priority, a page at a time. */
export const useCampaignCards = (campaignId) =>
    usePagedQuery(["campaignCards", campaignId], ITEM_CARD_TABLES, (workspace, limit) =>
        workspace.read((db) => listCampaignCards(db, campaignId, limit)),
    );

/** The ideas that match a search and are not in the campaign yet, a page at a time. */
export const useCardsToAdd = (campaignId, search) =>
    usePagedQuery(
        ["cardsToAdd", campaignId, search],
        ITEM_CARD_TABLES,
        (workspace, limit) =>
            findCards(workspace, { search, outsideCampaignId: campaignId }, limit),
        { search },
    );

/** { ideaCount, publishedCount }; undefined while loading. */
export const useCampaignProgress = (campaignId) =>
    useLocalQuery(["campaignProgress", campaignId], ["campaignItems", "ideas"], (workspace) =>
        workspace.read((db) => readProgress(db, campaignId)),
    ).data;

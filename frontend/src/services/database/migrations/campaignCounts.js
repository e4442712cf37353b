export const campaignCounts = `
    -- With the idea, so that counting a campaign's items reads none of their rows.
    DROP INDEX items_by_campaign;
    CREATE INDEX items_by_campaign
        ON campaignItems (account, campaignId, deletedAt, priority, id, ideaId)
`;

export const shortChanges = `
    -- The change with splices in place of its long texts, where that is shorter.
    ALTER TABLE changes ADD COLUMN short TEXT;

    -- Sizes are bytes from here on.
    UPDATE changes SET size =
        (SELECT octet_length(change) FROM changeBodies WHERE position = changes.position);

    -- Without the state, which changes twice for every entry of a push.
    DROP INDEX changes_by_record;
    CREATE INDEX changes_by_record ON changes (account, kind, recordId)
`;

export const unseenText = `
    -- Why a text was kept, if not for the user's own editing: 'sync' or 'conflict'. The one row with
    -- 'run' is the text from before the deleting that is under way, and does not show yet.
    ALTER TABLE history ADD COLUMN reason TEXT;
    CREATE INDEX history_runs ON history (account, versionId) WHERE reason = 'run';

    -- What this device signs its typed text with.
    CREATE TABLE deviceIds (account INTEGER PRIMARY KEY, id TEXT NOT NULL);

    -- Deleted records that hold text which their delete never saw, until the user has been told.
    CREATE TABLE deleteNotices (
        account INTEGER NOT NULL, kind TEXT NOT NULL, id TEXT NOT NULL,
        PRIMARY KEY (account, kind, id)
    ) WITHOUT ROWID
`;

export const queue = `
    -- The PendingChange queue. state goes from 'queued' to 'sent' to 'acknowledged'.
    CREATE TABLE changes (
        position INTEGER PRIMARY KEY, account INTEGER NOT NULL,
        kind TEXT NOT NULL, recordId TEXT NOT NULL, priority INTEGER NOT NULL,
        state TEXT NOT NULL DEFAULT 'queued', attempts INTEGER NOT NULL DEFAULT 0,
        size INTEGER NOT NULL
    );
    CREATE INDEX changes_by_record ON changes (account, kind, recordId, state);

    -- Apart from the queue, so that a change of state does not write a script to disk again.
    CREATE TABLE changeBodies (position INTEGER PRIMARY KEY, change TEXT NOT NULL);
    CREATE TRIGGER drop_change_body AFTER DELETE ON changes
        BEGIN DELETE FROM changeBodies WHERE position = OLD.position; END;

    -- The last pulled state of each record that has changes in the queue; null for a new one.
    CREATE TABLE bases (
        account INTEGER NOT NULL, kind TEXT NOT NULL, id TEXT NOT NULL, data TEXT NOT NULL,
        PRIMARY KEY (account, kind, id)
    );

    CREATE TABLE rejections (
        account INTEGER NOT NULL, kind TEXT NOT NULL, id TEXT NOT NULL, data TEXT NOT NULL,
        PRIMARY KEY (account, kind, id)
    );

    -- Records that a restored server has not yet shown that it holds.
    CREATE TABLE unconfirmed (
        account INTEGER NOT NULL, kind TEXT NOT NULL, id TEXT NOT NULL,
        PRIMARY KEY (account, kind, id)
    ) WITHOUT ROWID
`;

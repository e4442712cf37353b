export const team = `
    -- The server's last word on this account's own team and the teams that it is on.
    CREATE TABLE teamState (account INTEGER PRIMARY KEY, data TEXT NOT NULL);

    -- Other owners' ideas. position is the server's order, by recording date.
    CREATE TABLE assignedIdeas (
        account INTEGER NOT NULL, id TEXT NOT NULL, position INTEGER NOT NULL,
        awaited INTEGER NOT NULL, hasScript INTEGER NOT NULL, data TEXT NOT NULL,
        PRIMARY KEY (account, id)
    );
    CREATE INDEX assigned_in_order ON assignedIdeas (account, position, awaited, hasScript, id);

    -- Each "Mark recorded" that waits to be sent.
    CREATE TABLE recordedMarks (
        account INTEGER NOT NULL, id TEXT NOT NULL, PRIMARY KEY (account, id)
    ) WITHOUT ROWID
`;

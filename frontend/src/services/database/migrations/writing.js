export const writing = `
    CREATE TABLE drafts (
        account INTEGER NOT NULL, kind TEXT NOT NULL, id TEXT NOT NULL, data TEXT NOT NULL,
        PRIMARY KEY (account, kind, id)
    );

    CREATE TABLE history (
        id INTEGER PRIMARY KEY, account INTEGER NOT NULL, versionId TEXT NOT NULL,
        keptAt TEXT NOT NULL, size INTEGER NOT NULL, data TEXT NOT NULL
    );
    CREATE INDEX history_by_version ON history (account, versionId, id, size);

    CREATE TABLE searchWords (
        account INTEGER NOT NULL, kind TEXT NOT NULL, id TEXT NOT NULL, words TEXT NOT NULL,
        PRIMARY KEY (account, kind, id)
    );

    CREATE TABLE searchBacklog (
        account INTEGER NOT NULL, kind TEXT NOT NULL, id TEXT NOT NULL,
        PRIMARY KEY (account, kind, id)
    ) WITHOUT ROWID
`;

// Apart from searchWords, so that a search for words never reads through whole scripts.
export const phrases = `
    CREATE TABLE searchTexts (
        account INTEGER NOT NULL, kind TEXT NOT NULL, id TEXT NOT NULL, text TEXT NOT NULL,
        PRIMARY KEY (account, kind, id)
    );
    INSERT OR IGNORE INTO searchBacklog SELECT account, kind, id FROM searchWords
`;

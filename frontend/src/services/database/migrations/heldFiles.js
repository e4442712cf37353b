export const heldFiles = `
    -- The files whose bytes are whole on this device, each with the state of its upload.
    CREATE TABLE heldFiles (
        account INTEGER NOT NULL, id TEXT NOT NULL,
        tries INTEGER NOT NULL, retryAt INTEGER NOT NULL, failure TEXT,
        PRIMARY KEY (account, id)
    )
`;

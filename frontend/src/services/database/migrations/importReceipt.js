export const importReceipt = `
    CREATE TABLE importReceipt (
        position INTEGER PRIMARY KEY, account INTEGER NOT NULL, data TEXT NOT NULL
    )
`;

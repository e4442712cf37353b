// `data` is the whole record as JSON. It comes last so that a query on the other columns never
// reads through a long script.
export const recordTable = (name, columns = "") => `
    CREATE TABLE ${name} (
        account INTEGER NOT NULL, id TEXT NOT NULL,
        createdAt TEXT, updatedAt TEXT, deletedAt TEXT, ${columns}
        data TEXT NOT NULL,
        PRIMARY KEY (account, id)
    );`;

export const records = `
    CREATE TABLE accounts (
        id INTEGER PRIMARY KEY AUTOINCREMENT, userId TEXT NOT NULL UNIQUE, syncState TEXT NOT NULL
    );

    ${recordTable("categories")}
    ${recordTable("statuses")}
    ${recordTable("campaigns")}

    ${recordTable(
        "ideas",
        `categoryId TEXT, stage TEXT, statusIds TEXT, recordDate TEXT, publishDate TEXT,
        nextDate TEXT,`,
    )}
    CREATE INDEX ideas_newest ON ideas (account, deletedAt, createdAt, id);
    CREATE INDEX ideas_by_stage ON ideas (account, deletedAt, stage, categoryId, statusIds);
    CREATE INDEX ideas_by_next_date
        ON ideas (account, deletedAt, stage, nextDate IS NULL, nextDate, createdAt DESC);
    CREATE INDEX ideas_by_record_date ON ideas (account, recordDate) WHERE recordDate IS NOT NULL;
    CREATE INDEX ideas_by_publish_date ON ideas (account, publishDate)
        WHERE publishDate IS NOT NULL;

    ${recordTable("versions", "ideaId TEXT,")}
    CREATE INDEX versions_by_idea ON versions (account, ideaId, deletedAt, updatedAt);
    CREATE INDEX versions_deleted ON versions (account, deletedAt) WHERE deletedAt IS NOT NULL;

    ${recordTable("campaignItems", "campaignId TEXT, ideaId TEXT, priority INTEGER,")}
    CREATE INDEX items_by_campaign ON campaignItems (account, campaignId, deletedAt, priority, id);
    CREATE INDEX items_by_idea ON campaignItems (account, ideaId);

    ${recordTable("notes")}
    CREATE INDEX notes_newest ON notes (account, deletedAt, createdAt, id);

    ${recordTable("todos", "dueAt TEXT, remindAt TEXT, done INTEGER,")}
    CREATE INDEX todos_by_due_time ON todos (account, deletedAt, done, dueAt);
    CREATE INDEX todos_soonest
        ON todos (account, deletedAt, done, dueAt IS NULL, dueAt, createdAt DESC);
    CREATE INDEX todos_last_changed ON todos (account, deletedAt, done, updatedAt);
    CREATE INDEX todos_by_reminder ON todos (account, deletedAt, done, remindAt);

    ${recordTable("files", "ideaId TEXT,")}
    CREATE INDEX files_newest ON files (account, deletedAt, createdAt, id);

    ${recordTable("conflicts", "recordId TEXT,")}
    CREATE INDEX conflicts_by_record ON conflicts (account, deletedAt, recordId)
`;

import { recordTable } from "./records.js";

export const tracking = `
    -- day is the post's own date or else its idea's, and none while that idea is deleted.
    ${recordTable("posts", "ideaId TEXT, platform TEXT, publishDate TEXT, posted INTEGER, day TEXT,")}
    CREATE INDEX posts_by_idea ON posts (account, ideaId, deletedAt, posted, day, updatedAt);
    CREATE INDEX posts_by_day ON posts (account, posted, day, createdAt, id) WHERE day IS NOT NULL;
    CREATE INDEX posts_by_platform ON posts (account, deletedAt, platform, createdAt, ideaId);

    ALTER TABLE ideas ADD COLUMN postCount INTEGER NOT NULL DEFAULT 0;
    ALTER TABLE ideas ADD COLUMN stageSince TEXT;
    UPDATE ideas SET stageSince = updatedAt;
    CREATE INDEX ideas_published ON ideas (account, deletedAt, stage, publishDate, createdAt, id);

    -- What is still to do, so that Up next never reads what is done.
    CREATE INDEX ideas_to_record ON ideas (account, recordDate, createdAt, id)
        WHERE deletedAt IS NULL AND stage IN ('idea', 'scripting', 'ready');
    CREATE INDEX ideas_to_publish ON ideas (account, publishDate, createdAt, id)
        WHERE deletedAt IS NULL AND postCount = 0 AND stage != 'published';
    CREATE INDEX ideas_undated ON ideas (account, stageSince, id, recordDate, publishDate)
        WHERE deletedAt IS NULL AND nextDate IS NULL AND stage NOT IN ('idea', 'published');

    CREATE INDEX campaigns_by_deadline ON campaigns (account, data ->> 'deadline')
        WHERE deletedAt IS NULL;
    CREATE INDEX files_by_idea ON files (account, deletedAt, ideaId, createdAt, id)
`;

import { progressOf } from "../campaigns/members.js";
import { shownItems } from "../campaigns/priorities.js";

const IDEA = "json_remove(data, '$.description')";
const UNRECORDED = "stage IN ('idea', 'scripting', 'ready')";
const DEADLINE = "data ->> 'deadline'";

function campaignSource(db) {
    const items = `SELECT 1 FROM ${shownItems(db, "campaigns.id")}`;
    const unpublished = `${items} AND 'published' !=
        (SELECT stage FROM ideas WHERE account = items.account AND id = ideaId)`;
    const met = `(${DEADLINE} IS data ->> 'deadlineMet'
        OR (NOT EXISTS (${unpublished}) AND EXISTS (${items})))`;
    const { ideaCount, publishedCount } = progressOf(db, "campaigns.id");
    return {
        at: DEADLINE,
        open: ["campaigns_by_deadline", `deletedAt IS NULL AND NOT ${met}`],
        done: ["campaigns_by_deadline", `deletedAt IS NULL AND ${met}`],
        record: `json_set(data, '$.title', data ->> 'name',
            '$.ideaCount', ${ideaCount}, '$.publishedCount', ${publishedCount})`,
    };
}

/**
 * The SQL for each of ENTRY_KINDS: what it is dated `at` (an instant if `timed`), the [index,
 * condition] that finds those still `open` and those `done`, and the `record`, with a `title`.
 */
export const sourcesOf = (db) => ({
    record: {
        at: "recordDate",
        open: ["ideas_to_record", `deletedAt IS NULL AND ${UNRECORDED}`],
        done: ["ideas_by_record_date", `deletedAt IS NULL AND NOT ${UNRECORDED}`],
        record: IDEA,
    },
    // An idea's posts stand in for its publish date.
    publish: {
        at: "publishDate",
        open: ["ideas_to_publish", "deletedAt IS NULL AND postCount = 0 AND stage != 'published'"],
        done: ["ideas_published", "deletedAt IS NULL AND postCount = 0 AND stage = 'published'"],
        record: IDEA,
    },
    post: {
        at: "day",
        open: ["posts_by_day", "posted = 0"],
        done: ["posts_by_day", "posted = 1"],
        record: `json_set(json_remove(data, '$.caption'), '$.title', (SELECT data ->> 'title'
            FROM ideas WHERE account = posts.account AND id = posts.ideaId))`,
    },
    todo: {
        at: "dueAt",
        timed: true,
        open: ["todos_by_due_time", "deletedAt IS NULL AND done = 0"],
        done: ["todos_by_due_time", "deletedAt IS NULL AND done = 1"],
        record: "data",
    },
    deadline: campaignSource(db),
});

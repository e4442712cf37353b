import { IN_LIST } from "./database.js";

/** The column of `posts` that holds the id of a row of each table. */
const POINTERS = { ideas: "ideaId", posts: "id" };

/** The ideas whose posts' days may change when these rows do. Ask before a row loses its idea. */
export async function ideasWithPosts(db, table, records) {
    if (!POINTERS[table]) return [];
    const rows = await db.all(
        `SELECT ideaId FROM posts
        WHERE account = ${db.account} AND ${POINTERS[table]} ${IN_LIST}`,
        [JSON.stringify(records.map(({ id }) => id))],
    );
    const arriving = table === "posts" ? records : [];
    return [...new Set([...rows, ...arriving].map(({ ideaId }) => ideaId).filter(Boolean))];
}

/**
 * Works out the columns that depend on both an idea and its posts, so that lists by date need no
 * join: each post's `day`, and the idea's `postCount` and `nextDate` (as in domain/ideas.js).
 */
export async function refreshPostDays(db, ideaIds) {
    if (ideaIds.length === 0) return;
    const params = [JSON.stringify(ideaIds)];
    await db.run(
        `UPDATE posts SET day = (SELECT coalesce(posts.publishDate, ideas.publishDate) FROM ideas
            WHERE account = ${db.account} AND id = posts.ideaId
                AND +ideas.deletedAt IS NULL AND posts.deletedAt IS NULL)
        WHERE account = ${db.account} AND ideaId ${IN_LIST}`,
        params,
    );
    const itsPosts = `posts WHERE account = ${db.account} AND ideaId = ideas.id AND deletedAt IS NULL`;
    await db.run(
        `UPDATE ideas SET postCount = (SELECT count(*) FROM ${itsPosts}),
            nextDate = (SELECT min(day) FROM (
                SELECT day FROM ${itsPosts} AND +posted = 0
                UNION ALL SELECT ideas.recordDate WHERE ideas.stage IN ('idea', 'scripting', 'ready')
                UNION ALL SELECT ideas.publishDate
                    WHERE ideas.stage != 'published' AND NOT EXISTS (SELECT 1 FROM ${itsPosts})))
        WHERE account = ${db.account} AND id ${IN_LIST}`,
        params,
    );
}

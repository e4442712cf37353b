import { dayOfPost, distinctPlatforms, postId } from "../../../../domain/posts.js";
import { nameKey } from "../../../../domain/text.js";
import { findRecord, findRecords, listRecords } from "../database/records.js";
import { writeUndoably } from "../database/undoable.js";
import { writeEdits } from "../database/writeEdits.js";

const MOST_OFFERED = 12;
const NOT_OUT_YET = { posted: false, publishDate: null, url: null };

/** An idea's posts in the order they were added, which no tick or new date changes. */
const listPosts = (db, ideaId) =>
    listRecords(db, "posts", { where: "ideaId = ?", params: [ideaId], orderBy: "+createdAt, id" });

export const readPosts = (workspace, ideaId) => workspace.read((db) => listPosts(db, ideaId));

/** The platforms `used` before, latest first, and those of the `last` other idea to get a post. */
export async function recallPlatforms(db, ideaId) {
    const live = `account = ${db.account} AND deletedAt IS NULL`;
    // Beside max(), SQLite takes ideaId from the latest row.
    const used = await db.all(
        `SELECT platform, ideaId, max(createdAt) AS latest FROM posts WHERE ${live} AND ideaId != ?
        GROUP BY platform ORDER BY latest DESC, platform LIMIT ${MOST_OFFERED}`,
        [ideaId],
    );
    const last = used.length > 0 ? await listPosts(db, used[0].ideaId) : [];
    const namesOf = (posts) => distinctPlatforms(posts.map(({ platform }) => platform));
    return { used: namesOf(used), last: namesOf(last) };
}

/** Adds a post for each platform that the idea lacks. A deleted one comes back with its caption. */
export const addPosts = (workspace, ideaId, platforms) =>
    workspace.transact(async (db) => {
        const present = (await listPosts(db, ideaId)).map(({ platform }) => nameKey(platform));
        const posts = distinctPlatforms(platforms)
            .filter((platform) => !present.includes(nameKey(platform)))
            .map((platform) => ({ ideaId, platform: platform.trim() }));
        const deleted = await findRecords(db, "posts", posts.map(postId));
        const now = db.clock();
        // A new one names no other field, so it undoes nothing that another device has done to it.
        const edits = posts.map((post, index) => ({
            table: "posts",
            id: postId(post),
            payload: deleted.has(postId(post)) ? { ...post, ...NOT_OUT_YET } : post,
            at: now + index,
        }));
        await writeEdits(db, edits);
    });

/** Resolves with the change (see writeUndoably), whose Undo covers an `earlier` one. */
export const setOnPost = (workspace, id, payload, earlier) =>
    writeUndoably(workspace, () => [{ table: "posts", id, payload }], earlier);

/** Ticks a post off as having gone out on `day`, and resolves with the change. */
export const markPosted = (workspace, id, day) =>
    setOnPost(workspace, id, { posted: true, publishDate: day });

/** The day its first post went out, if all of an idea's have and it is not Published yet. */
export const dayToOfferPublished = (workspace, ideaId) =>
    workspace.read(async (db) => {
        const idea = await findRecord(db, "ideas", ideaId);
        const posts = await listPosts(db, ideaId);
        if (idea.stage === "published" || !posts.every(({ posted }) => posted)) return null;
        return posts
            .map((post) => dayOfPost(post, idea))
            .filter(Boolean)
            .sort()[0];
    });

import { versionToRecord } from "../../../../domain/ideas.js";
import { dayOfPost } from "../../../../domain/posts.js";
import { blankRecord, withPayload } from "../../../../domain/records.js";

/** The record that a first edit will make. */
export const recordOf = ({ table, id, payload, createdAt }) =>
    withPayload(table, blankRecord(table, id, createdAt), payload);

/** The plan's first ideas as cards, each with its `versions` and `posts`. */
export const previewCards = ({ units }, count) =>
    units
        .filter(({ table }) => table === "ideas")
        .slice(0, count)
        .map((unit) => {
            const edits = unit.edits();
            const [[idea], versions, posts] = ["ideas", "versions", "posts"].map((name) =>
                edits.filter(({ table }) => table === name).map(recordOf),
            );
            return {
                ...idea,
                versions,
                posts,
                versionCount: versions.length,
                hook: versionToRecord(idea, versions)?.hook,
                nextPostDay: posts
                    .filter(({ posted }) => !posted)
                    .map((post) => dayOfPost(post, idea))
                    .sort()[0],
                postCount: posts.length,
                postedCount: posts.filter(({ posted }) => posted).length,
            };
        });

import { bySortOrder } from "../../../../domain/labels.js";
import { versionNames } from "../../../../domain/versions.js";

function byIdea(records) {
    const groups = new Map();
    for (const record of records) {
        if (!groups.has(record.ideaId)) groups.set(record.ideaId, []);
        groups.get(record.ideaId).push(record);
    }
    return (ideaId) => groups.get(ideaId) ?? [];
}

/** Each idea, newest first, with what it refers to by name and what belongs to it. */
export function viewIdeas({ records, byId }) {
    const [versionsOf, postsOf, itemsOf, filesOf] = [
        records.versions,
        records.posts,
        records.campaignItems,
        records.files,
    ].map(byIdea);
    const statuses = [...records.statuses].sort(bySortOrder);
    return [...records.ideas].reverse().map((idea) => {
        const names = versionNames(versionsOf(idea.id));
        return {
            ...idea,
            category: byId.get(idea.categoryId)?.name,
            statuses: statuses
                .filter(({ id }) => idea.statusIds.includes(id))
                .map(({ name }) => name),
            campaigns: itemsOf(idea.id).map(({ campaignId }) => byId.get(campaignId).name),
            versions: versionsOf(idea.id).map((version) => ({
                ...version,
                name: names[version.id],
            })),
            posts: postsOf(idea.id).map((post) => ({ ...post, version: names[post.versionId] })),
            files: filesOf(idea.id),
        };
    });
}

/** "TikTok, posted 2027-01-05, Story, https://…" */
export function describePost({ platform, posted, publishDate, version, url }, idea) {
    const state = [posted ? "posted" : "to post", publishDate ?? idea.publishDate];
    return [platform, state.filter(Boolean).join(" "), version, url].filter(Boolean).join(", ");
}

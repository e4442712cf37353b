import { v5 } from "uuid";
import { formatCount, nameKey } from "./text.js";

export const USUAL_PLATFORMS = [
    "TikTok",
    "Reels",
    "Shorts",
    "YouTube",
    "Facebook",
    "LinkedIn",
    "X",
    "Pinterest",
];

/** The same on every device, so two that add one platform to one idea make a single post. */
export const postId = ({ ideaId, platform }) =>
    v5(`video-script-planner:post:${ideaId}:${nameKey(platform)}`, v5.URL);

/** The platforms, each once and as it was first spelt. */
export function distinctPlatforms(platforms) {
    const byKey = new Map();
    for (const name of platforms) if (!byKey.has(nameKey(name))) byKey.set(nameKey(name), name);
    return [...byKey.values()];
}

/** A post with no date of its own follows its idea's. */
export const dayOfPost = (post, idea) => post.publishDate ?? idea.publishDate;

/** "1 of 3 posted". */
export const describeProgress = (done, total, verb) =>
    `${formatCount(done)} of ${formatCount(total)} ${verb}`;

/**
 * The payload, if any, for a post whose idea is published on `publishDate`. One that `wentOut` is
 * ticked. Any other stays on its day, even if that was only the idea's planned one.
 */
export function postOnPublishing(post, idea, { publishDate, wentOut = [] }) {
    if (wentOut.includes(post.id)) return { posted: true, publishDate };
    const losesItsDay = !post.publishDate && idea.publishDate !== publishDate;
    return losesItsDay ? { publishDate: idea.publishDate } : null;
}

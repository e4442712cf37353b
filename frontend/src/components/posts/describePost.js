import { dayOfPost } from "../../../../domain/posts.js";
import { formatDay } from "../../services/days.js";

/** When a post went out or is due, in words, with its tone. */
export function describePost(post, idea, today) {
    const day = dayOfPost(post, idea);
    if (post.posted) return { text: day ? `Posted ${formatDay(day)}` : "Posted" };
    if (!day) return { text: "No date yet", tone: "muted" };
    if (day === today) return { text: "Today", tone: "warning" };
    return day < today
        ? { text: `${formatDay(day)} · Overdue`, tone: "error" }
        : { text: formatDay(day) };
}

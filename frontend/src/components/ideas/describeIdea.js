import { nextDate } from "../../../../domain/ideas.js";
import { distinctName } from "../../../../domain/labels.js";
import { formatDay } from "../../services/days.js";

export function categoryName(category) {
    if (!category) return "Uncategorised";
    return category.hidden ? `${category.name} (hidden)` : distinctName(category, "category");
}

/** The idea's next date in words, with its tone, or null. */
export function describeNextDate(idea, today) {
    const next = nextDate(idea);
    if (!next) return null;
    if (next.day === today)
        return { text: `${next.step} today`, tone: "warning", weight: "semibold" };
    const text = `${next.step} ${formatDay(next.day)}`;
    return next.day < today
        ? { text: `${text} · Overdue`, tone: "error", weight: "semibold" }
        : { text, tone: "secondary" };
}

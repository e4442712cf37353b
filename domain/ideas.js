import { hasReached } from "./stages.js";
import { TABLES } from "./tables.js";
import { cutText, fitsLimit, isBlank, LINE_BREAK } from "./text.js";

const TITLE_LIMIT = TABLES.ideas.fields.title.limit;

/**
 * The soonest day on which the idea still needs something: { step, day }, or null. On a card with
 * a `postCount`, the `nextPostDay` takes the place of the publish date.
 */
export function nextDate({ stage, recordDate, publishDate, postCount, nextPostDay }) {
    const release = postCount
        ? { step: "Post", day: nextPostDay }
        : { step: "Publish", day: stage !== "published" && publishDate };
    const record = recordDate && !hasReached(stage, "recorded");
    if (record && !(release.day && release.day < recordDate)) {
        return { step: "Record", day: recordDate };
    }
    return release.day ? release : null;
}

/** The statuses that an idea shows, given all live statuses in their order. */
export const shownStatuses = (idea, statuses) =>
    statuses.filter((status) => !status.hidden && idea.statusIds.includes(status.id));

/** The version to record or share: the chosen one, or else the newest. */
export const versionToRecord = (idea, versions) =>
    versions.find((version) => version.id === idea.chosenVersionId) ??
    versions.reduce((a, b) => (a?.createdAt > b.createdAt ? a : b), null);

const linesOf = (text) => {
    const lines = text.split(LINE_BREAK);
    return lines.slice(
        Math.max(
            0,
            lines.findIndex((line) => !isBlank(line)),
        ),
    );
};

/** The first line with words in it, cut to fit a title. */
export const titleFrom = (text) => cutText(linesOf(text)[0].trim(), TITLE_LIMIT);

export const titleWithSuffix = (title, suffix) =>
    cutText(title, TITLE_LIMIT - suffix.length) + suffix;

/** Shares text that was put into the title between title and description, dropping none. */
export function splitTitle(text, description) {
    const [first, ...rest] = linesOf(text);
    const overflow = fitsLimit(first.trim(), TITLE_LIMIT) ? rest : [first, ...rest];
    const parts = [overflow.join("\n").trim(), description];
    return { title: titleFrom(text), description: parts.filter(Boolean).join("\n\n") };
}

/** A link as people paste it, without stray spaces and with https:// if it names no scheme. */
export function tidyLink(typed) {
    const link = typed.trim();
    if (link === "") return null;
    return /^[^\s:/]+\.[^\s:/]+(?:\/|$)/.test(link) ? `https://${link}` : link;
}

import { secondsOf } from "./speech.js";

/**
 * The sections of a script that has been read: [{ title, offset, start, seconds }]. `offset` is
 * where the heading stands in the script's text, and `start` counts the hook too.
 */
export function sectionsOf({ hook, body }) {
    const sections = [];
    let start = hook.reduce((sum, line) => sum + secondsOf(line), 0);
    let offset = 0;
    for (const line of body) {
        const seconds = secondsOf(line);
        if (line.kind === "heading") {
            sections.push({ title: line.parts[0].text, offset, start, seconds });
        } else if (sections.length > 0) {
            sections.at(-1).seconds += seconds;
        }
        start += seconds;
        offset += line.source.length;
    }
    return sections;
}

/** How many slides a carousel's script has. Blank lines separate them. */
export const countSlides = ({ body }) =>
    body.filter(
        (line, index) => line.kind !== "blank" && (body[index - 1]?.kind ?? "blank") === "blank",
    ).length;

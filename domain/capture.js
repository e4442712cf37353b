import { splitTitle } from "./ideas.js";
import { findLinks, linkParts } from "./links.js";
import { isRule, withoutBold } from "./script/line.js";
import { isBlank, LINE_BREAK } from "./text.js";

export const MAX_LIST_ITEMS = 500;

// A sign or a point before a digit is part of a number, as in "-10% off" and "1.5x speed".
const BULLET = /[*+]\s|[-–—](?![\d$€£>–—-])|[•◦▪▫●○■□‣⁃·・→➤☐☑✓✔\uF000-\uF0FF]\uFE0F?|o\t/;
const NUMBER = /\(?\d{1,3}(?:[.):](?![\d.])| [-–—] |[、．）])|\(?[a-z][.)]\s|\d\uFE0F?\u20E3/;
const CHECKBOX = /\[[ xX]?\]\s/;
const MARKER = new RegExp(`^\\s*(?:${BULLET.source}|${NUMBER.source})?\\s*(?:${CHECKBOX.source})?`);
const LIST_HEADING = /^#+ |[:：]$/;

const LINK_WORDS = /\[([^[\]]*)\]\(\s*\)/g;
const EMPTY_BRACKETS = /\(\s*\)|\[\s*\]|<\s*>|"\s*"/g;
const LOOSE_ENDS = /^[ :|,.–—-]+|[ :|,–—-]+$/g;
const WORDY_SLUG = /^[a-z\d]+(?:[-_][a-z\d]+){2,}$/i;
const ID_AT_END = / (?=\w*\d)\w{6,}$/;

const joinTexts = (texts, gap) => texts.filter(Boolean).join(gap);

/** The words in a link's path, as a blog's has, or else its site. */
function titleForLink(url) {
    const { site, path } = linkParts(url);
    const slug = path
        .replace(/\.\w+$/, "")
        .split("/")
        .findLast((part) => WORDY_SLUG.test(part) && /(?:^|[-_])[a-z]{3,}[-_][a-z]+\b/.test(part));
    if (!slug) return `Link from ${site}`;
    const words = slug.replace(/[-_]/g, " ").replace(ID_AT_END, "");
    return words[0].toUpperCase() + words.slice(1);
}

function withoutLinks(line, links) {
    const words = links
        .reduceRight(
            (rest, { text, start }) => rest.slice(0, start) + rest.slice(start + text.length),
            line,
        )
        .replace(LINK_WORDS, "$1")
        .replace(EMPTY_BRACKETS, "")
        .replace(/\s+/g, " ")
        .replace(/ ([.,])(?= |$)/g, "$1");
    return words.replace(LOOSE_ENDS, "");
}

/**
 * Shares pasted or shared text between a title and the description so far, dropping none of it.
 * The title is the first line, and any links in that line move to the description.
 */
export function ideaFrom(text, description = "") {
    const [first = "", ...others] = text.trimStart().split(LINE_BREAK);
    const links = findLinks(first);
    if (links.length === 0) return splitTitle(text, description);

    const rest = others.join("\n").trim();
    const addresses = links.map((link) => link.text).join("\n");
    const words = withoutLinks(first, links);
    const nextLine = rest.split("\n", 1)[0];
    if (isBlank(words) && rest && findLinks(nextLine).length === 0) {
        return splitTitle(`${rest}\n${addresses}`, description);
    }
    const title = isBlank(words) ? titleForLink(links[0].url) : words;
    return splitTitle(joinTexts([title, addresses, rest], "\n"), description);
}

/** One text from the pieces that another app shared, which often repeat each other. */
export function sharedText(pieces) {
    const texts = [...new Set(pieces.map((piece) => piece.trim()))];
    const isRepeated = (piece) => texts.some((other) => other !== piece && other.includes(piece));
    return joinTexts(
        texts.filter((piece) => !isRepeated(piece)),
        "\n",
    );
}

export const withoutMarker = (line) => line.replace(MARKER, "").trim();

const isHeading = (line) => withoutMarker(line) === line.trim() && LIST_HEADING.test(line.trim());

const indentOf = (line) => line.length - line.trimStart().length;

/**
 * The ideas in a pasted list, as [{ title, description }], or null if it is not a list. An indented
 * line or a bare link belongs to the item above it, and a heading to the item below.
 */
export function listedIdeas(text) {
    const lines = withoutBold(text)
        .split(LINE_BREAK)
        .filter((line) => !isBlank(withoutMarker(line)) && !isRule(line));
    const itemIndent = indentOf(lines.find((line) => !isHeading(line)) ?? "");
    const items = [];
    let headings = [];
    for (const line of lines) {
        const words = withoutMarker(line);
        const isBareLink = words === line.trim() && findLinks(words)[0]?.text === words;
        const last = items.at(-1);
        if (last && (indentOf(line) > itemIndent + 1 || (isBareLink && !last.isBareLink))) {
            last.details.push(line.trim());
        } else if (isHeading(line)) {
            headings.push(words);
        } else {
            items.push({ words, isBareLink, details: headings });
            headings = [];
        }
    }
    if (items.length < 2 || items.length > MAX_LIST_ITEMS) return null;
    items.at(-1).details.push(...headings);
    return items.map(({ words, details }) => ideaFrom(words, details.join("\n")));
}

/** Whether a change to a title put in lines or a link at once, which typing never does. */
export function isPasted(before, after) {
    if (LINE_BREAK.test(after)) return true;
    const added = findLinks(after).filter(({ text }) => !before.includes(text));
    // A link that is being typed or corrected was already there, but for a character.
    return added.some(
        ({ text, start }) =>
            Math.abs(after.length - before.length) > 1 ||
            before.slice(start, start + 4) !== text.slice(0, 4),
    );
}

import { cutText } from "./text.js";

// Chinese and Japanese punctuation follows a link with no space between.
const LINK =
    /\b(?:https?:\/\/|www\.)[\w[\u00C0-\u1FFF\u3040-\uD7FF](?:(?!\]\()[^\s<>"“”«»…、。，！？；：（）「」『』【】])*/gi;
const PARTS = /^https?:\/\/(?:[^/?#\\]*@)?(?:www\.)?([^/?#\\]*)([^?#]*)/i;
const ENDS_A_SENTENCE = ".,;:!?'’*";
const OPENERS = { ")": "(", "]": "[", "}": "{" };
const LABEL_LENGTH = 20;

/** Drops the sentence's own punctuation from the end, but keeps a bracket that the link opened. */
function trimLink(link) {
    const count = (character) => link.split(character).length;
    const spare = Object.fromEntries(
        Object.entries(OPENERS).map(([closer, opener]) => [closer, count(closer) - count(opener)]),
    );
    let end = link.length;
    while (ENDS_A_SENTENCE.includes(link[end - 1]) || spare[link[end - 1]]-- > 0) end--;
    return link.slice(0, end);
}

/** The web addresses in a text, as { text, start, url }. A `url` is always http or https. */
export const findLinks = (text) =>
    [...text.matchAll(LINK)].map((match) => {
        const link = trimLink(match[0]);
        const url = /^www/i.test(link)
            ? `https://${link}`
            : link.replace(/^\w+/, (scheme) => scheme.toLowerCase());
        return { text: link, start: match.index, url };
    });

/** The site that a link really leads to, without "www.", and the path on it. */
export function linkParts(url) {
    const [, site, path] = url.match(PARTS);
    return { site: site.toLowerCase(), path: path.replace(/\/$/, "") };
}

/** A link in short: "example.com/reel/…". The site is never cut, since it says where a tap goes. */
export function linkLabel(url) {
    const { site, path } = linkParts(url);
    const start = cutText(path, Math.max(1, LABEL_LENGTH - site.length));
    return site + start + (start === path ? "" : "…");
}

import { findLinks, linkParts } from "../links.js";
import { isBlank } from "../text.js";
import { countSpeech } from "./speech.js";

// What Word and Google Docs put on the clipboard, and how it looked there.
const PASTED_FORMS = [
    [/^\s*(?:[\uF000-\uF0FF]\s*|[o§·]\t)/, "• "],
    [/[\t\u00A0]+/g, " "],
    // eslint-disable-next-line no-control-regex -- Word's non-breaking hyphen
    [/\x1E/g, "\u2011"],
    // eslint-disable-next-line no-control-regex -- Word's optional hyphen, and its other marks
    [/[\0-\x1F\u00AD\uFEFF\uFFFC]/g, ""],
];
const HEADING = /^#{1,6} +(?=\S)/;
const RULE = /^(?:[-*_=—–─] *){3,}$/;
const MARKDOWN_LINK = /(!?)\[([^[\]]*)\]\((?:[a-z]+:|www\.|[/#])(?:[^()]|\([^()]*\))*\)/gi;
const BOLD = /\*\*([^*\n]+)\*\*/g;
const CUE = /([[［][^[\]［］]*[\]］])/;
const BRACKET = /[[\]［］]/g;
const OPENING_BRACKETS = "[［";

const EMPTY_LINE = { source: "\n", kind: "blank", parts: [], ...countSpeech("") };

export const isRule = (line) => RULE.test(line.trim());
export const withoutBold = (text) => text.replace(BOLD, "$1");

const spoken = (text) => ({ text, spoken: true });
const silent = (text) => ({ text, spoken: false });

/** A bare link is not read out, so only its site is shown. */
function splitAtLinks(text) {
    const parts = [];
    let end = 0;
    for (const link of findLinks(text)) {
        parts.push(spoken(text.slice(end, link.start)), silent(linkParts(link.url).site));
        end = link.start + link.text.length;
    }
    return [...parts, spoken(text.slice(end))];
}

function partsOf(kind, text) {
    if (kind === "blank") return [];
    if (kind === "heading") return [silent(text.replace(HEADING, ""))];
    return text
        .split(CUE)
        .flatMap((piece, index) => (index % 2 ? silent(piece) : splitAtLinks(piece)))
        .filter((part) => part.text);
}

function kindOf(text) {
    if (HEADING.test(text)) return "heading";
    return isBlank(text) || isRule(text) ? "blank" : "text";
}

/**
 * One line of a script. Its `kind` is "heading", "text" or "blank" (as a rule is), and its `parts`
 * are what a reader sees of it: [{ text, spoken }]. It also has the counts of its speech, and says
 * which brackets it leaves for other lines to match.
 */
export function readLine(source) {
    if (source === "\n") return EMPTY_LINE;
    const text = PASTED_FORMS.reduce(
        (line, [form, look]) => line.replace(form, look),
        withoutBold(source),
    )
        .replace(MARKDOWN_LINK, (_, image, words) => (image ? `[${words}]` : words))
        .trim();
    const kind = kindOf(text);
    const parts = partsOf(kind, text);
    const brackets = text.match(BRACKET);
    const speech = parts.filter((part) => part.spoken).map((part) => part.text);
    return {
        source,
        kind,
        parts,
        ...countSpeech(speech.join(" ")),
        hasBrackets: brackets !== null,
        closesCue: brackets !== null && !OPENING_BRACKETS.includes(brackets[0]),
        opensCue: brackets !== null && OPENING_BRACKETS.includes(brackets.at(-1)),
    };
}

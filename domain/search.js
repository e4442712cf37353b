import { cleanText } from "./text.js";

const NON_ASCII_RUN = /[^\0-\x7F]+/g;
// Accents, Hebrew and Arabic vowel points, and invisible marks. Vowel signs that spell a word, as
// in Hindi or Thai, stay.
const IGNORED_MARKS =
    /[\u0300-\u036F]|[\u0591-\u05BD]|[\u05BF\u05C1\u05C2\u05C7]|[\u064B-\u065F]|\u0670|\u0640|[\uFE00-\uFE0F]|\u00AD|[\u200B-\u200F]/g;
// Letters and punctuation that Unicode does not decompose into what people type for them.
const PLAIN_FORMS = {
    ß: "ss",
    æ: "ae",
    œ: "oe",
    ø: "o",
    đ: "d",
    ð: "d",
    ħ: "h",
    ł: "l",
    ı: "i",
    ς: "σ",
    "‘": "'",
    "’": "'",
    ʼ: "'",
    "“": '"',
    "”": '"',
    "„": '"',
    "‐": "-",
    "–": "-",
    "—": "-",
};
const HAS_PLAIN_FORM = new RegExp(`[${Object.keys(PLAIN_FORMS).join("")}]`, "g");

const foldRun = (run) =>
    run
        .normalize("NFKD")
        .toLowerCase()
        .replace(IGNORED_MARKS, "")
        .replace(HAS_PLAIN_FORM, (character) => PLAIN_FORMS[character])
        .normalize("NFC");

/** Text without case or accents, as search compares it. */
export const foldText = (text) => text.toLowerCase().replace(NON_ASCII_RUN, foldRun);

/** The distinct folded words of a query or a text. No match spans a space, so these are enough. */
export const searchWords = (text) => [...new Set(foldText(cleanText(text)).match(/\S+/g))];

const LEAD_IN = 30;
const EXCERPT_LENGTH = 140;
const MARKED_CHARACTER = /[^][\p{M}\u1160-\u11FF\uFF9E\uFF9F]*/gu;

function splitAtHits(line, words) {
    const characters = line.match(MARKED_CHARACTER);
    const sources = [];
    let folded = "";
    characters.forEach((character, index) => {
        folded += foldText(character);
        while (sources.length < folded.length) sources.push(index);
    });
    const hits = new Set();
    for (const word of words) {
        for (let at = folded.indexOf(word); at >= 0; at = folded.indexOf(word, at + word.length)) {
            sources.slice(at, at + word.length).forEach((index) => hits.add(index));
        }
    }
    const firstHit = characters.findIndex((_, index) => hits.has(index));
    const start = Math.max(0, firstHit - LEAD_IN);
    const parts = start > 0 ? [{ text: "…", hit: false }] : [];
    characters.slice(start, start + EXCERPT_LENGTH).forEach((character, offset) => {
        const hit = hits.has(start + offset);
        if (parts.at(-1)?.hit === hit) parts.at(-1).text += character;
        else parts.push({ text: character, hit });
    });
    return parts;
}

const WORDS_AROUND_HIT = { before: 4, after: 24 };

/** The passage around the first of the words in the text, as [{ text, hit }], or null. */
export function findExcerpt(text, words) {
    const holdsWord = (piece) => {
        const folded = foldText(piece);
        return words.some((word) => folded.includes(word));
    };
    const line = text.split("\n").find(holdsWord);
    if (line === undefined) return null;
    const pieces = line.trim().split(/\s+/);
    const at = pieces.findIndex(holdsWord);
    const start = Math.max(0, at - WORDS_AROUND_HIT.before);
    const passage = pieces.slice(start, at + WORDS_AROUND_HIT.after).join(" ");
    return splitAtHits(start > 0 ? `…${passage}` : passage, words);
}

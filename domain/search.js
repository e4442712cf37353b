import { cleanText, cutText } from "./text.js";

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

const fold = (text) => foldText(cleanText(text));

// Curly quotes and dashes have been folded by the time that these apply.
const PUNCTUATION = `.,;:!?¿¡"'()«»‹›。、「」『』،؛؟*-`;
const WORD_EDGES = new RegExp(`^[${PUNCTUATION}]+|[${PUNCTUATION}]+$`, "g");
const GAP = `[\\s[\\]${PUNCTUATION}]`;
// Anything between two words but the single space that most have.
const ODD_GAPS = new RegExp(`${GAP}{2,}|(?! )${GAP}`, "g");
const QUOTED = /["«「]([^"«»「」]*)["»」]/g;
const BETWEEN_TEXTS = "\n";
// SQLite limits expressions and patterns, and a pasted page is found by its start anyway.
const MAX_TERMS = 64;
const MAX_TERM_LENGTH = 1000;

/** Folded text with one space for all that stands between words, as phrases are compared. */
const phraseForm = (folded) => folded.replace(ODD_GAPS, " ").trim();

const bareWord = (word) => word.replace(WORD_EDGES, "").replace(/^\[(.+)\]$/, "$1") || word;

const isPhrase = (term) => term.includes(" ");

/**
 * What a query looks for, folded: its words without the punctuation around them, and any phrases
 * in quotes. A phrase is a term with a space in it. Punctuation that stands alone is looked for.
 */
export function searchTerms(query) {
    const phrases = [];
    const rest = fold(query).replace(QUOTED, (quoted, inside) => {
        if (!isPhrase(inside.trim()) || !phraseForm(inside)) return quoted;
        phrases.push(phraseForm(inside));
        return " ";
    });
    const terms = new Set([...phrases, ...(rest.match(/\S+/g) ?? []).map(bareWord)]);
    return [...terms].slice(0, MAX_TERMS).map((term) => cutText(term, MAX_TERM_LENGTH).trim());
}

/** The single `words` that a match must hold, and the `phrases` that it must hold too. */
export const splitTerms = (terms) => ({
    words: [...new Set(terms.flatMap((term) => term.split(" ")))].slice(0, MAX_TERMS),
    phrases: terms.filter(isPhrase),
});

/**
 * What search keeps of a record's texts: its distinct `words`, which are quick to scan, and its
 * whole `text`, in which no phrase runs from one of them into the next.
 */
export function searchEntry(texts) {
    const folded = texts.filter(Boolean).map(fold);
    return {
        words: [...new Set(folded.join(" ").match(/\S+/g))].join(" "),
        text: folded.map(phraseForm).join(BETWEEN_TEXTS),
    };
}

const patternOf = (term) => term.replace(/[\\^$.*+?()[\]{}|]/g, "\\$&").replaceAll(" ", `${GAP}+`);

/** Matches any of the terms in folded text, the longest first. */
export const hitPattern = (terms) =>
    new RegExp(
        [...terms]
            .sort((a, b) => b.length - a.length)
            .map(patternOf)
            .join("|"),
        "g",
    );

/** The terms that none of the texts holds. */
export function missingTerms(texts, terms) {
    if (terms.length === 0) return terms;
    const { words, text } = searchEntry(texts);
    return terms.filter((term) => !(isPhrase(term) ? text : words).includes(term));
}

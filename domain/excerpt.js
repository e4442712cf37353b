import { foldText, hitPattern } from "./search.js";

// A card shows two lines, and a long run with no spaces takes a line of its own.
const LEAD_IN = 30;
const LEAD_IN_WITHOUT_SPACES = 12;
const EXCERPT_LENGTH = 140;
const WORDS_AROUND_HIT = { before: 4, after: 24 };
const MARKED_CHARACTER = /[^][\p{M}\u1160-\u11FF\uFF9E\uFF9F]*/gu;

/** The indexes of the characters that are part of a hit. */
function findHits(characters, pattern) {
    const sources = [];
    let folded = "";
    characters.forEach((character, index) => {
        folded += foldText(character);
        while (sources.length < folded.length) sources.push(index);
    });
    return new Set(
        [...folded.matchAll(pattern)].flatMap(({ 0: hit, index }) =>
            sources.slice(index, index + hit.length),
        ),
    );
}

function splitAtHits(passage, pattern) {
    const characters = passage.match(MARKED_CHARACTER);
    const hits = findHits(characters, pattern);
    const [firstHit = 0] = hits;
    const unspaced = firstHit - characters.lastIndexOf(" ", firstHit) - 1;
    const leadIn = unspaced > LEAD_IN_WITHOUT_SPACES ? LEAD_IN_WITHOUT_SPACES : LEAD_IN;
    const start = Math.max(0, firstHit - leadIn);
    const parts = start > 0 ? [{ text: "…", hit: false }] : [];
    characters.slice(start, start + EXCERPT_LENGTH).forEach((character, offset) => {
        const hit = hits.has(start + offset);
        if (parts.at(-1)?.hit === hit) parts.at(-1).text += character;
        else parts.push({ text: character, hit });
    });
    return parts;
}

const occurrences = (text, character) => text.split(character).length - 1;

/** The passage around the first of the search terms in the text, as [{ text, hit }], or null. */
export function findExcerpt(text, terms) {
    const pattern = hitPattern(terms);
    const folded = foldText(text);
    const [hit] = folded.matchAll(pattern);
    if (!hit) return null;
    // Folding keeps the line breaks, so they lead back to the text as it was typed.
    const firstLine = occurrences(folded.slice(0, hit.index), "\n");
    const lines = text.split("\n").slice(firstLine, firstLine + occurrences(hit[0], "\n") + 1);
    const pieces = lines.join(" ").trim().split(/\s+/);
    const line = foldText(pieces.join(" "));
    const at = occurrences(line.slice(0, Math.max(0, line.search(pattern))), " ");
    const start = Math.max(0, Math.min(at, pieces.length - 1) - WORDS_AROUND_HIT.before);
    const passage = pieces.slice(start, at + WORDS_AROUND_HIT.after).join(" ");
    return splitAtHits(start > 0 ? `…${passage}` : passage, pattern);
}

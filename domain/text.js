// Without the u flag, which makes the scan of a long script several times slower.
const LONE_SURROGATE = /[\uD800-\uDBFF](?![\uDC00-\uDFFF])|[\uDC00-\uDFFF](?<![\uD800-\uDBFF].)/g;
const SURROGATE_PAIR = /[\uD800-\uDBFF][\uDC00-\uDFFF]/g;
const VISIBLE = /[^\s\p{Cf}\p{Cc}]/u;
// A base with its marks, skin tones and joined emoji, or a flag. Hermes has no Intl.Segmenter.
const CHARACTER =
    /[\u{1F1E6}-\u{1F1FF}]{2}|[^](?:[\p{M}\u{1F3FB}-\u{1F3FF}\u{E0020}-\u{E007F}]|\u200D[^]?)*/gu;

// Word writes a soft line break as \v, and a page break as \f.
export const LINE_BREAK = /\r\n|[\r\n\v\f\x85\u2028\u2029]/;

/** Removes the two things that a database cannot store; all else stays as typed. */
export const cleanText = (text) => text.replaceAll("\0", "").replace(LONE_SURROGATE, "\uFFFD");

/** Length in code points, the unit of every limit. */
export const textLength = (text) => text.replace(SURROGATE_PAIR, "_").length;

export const fitsLimit = (text, limit) => text.length <= limit || textLength(text) <= limit;

export const isBlank = (text) => !VISIBLE.test(text);

/** The longest start of the text within the limit that ends between two characters. */
export function cutText(text, limit) {
    if (text.length <= limit) return text;
    let kept = "";
    let room = limit;
    for (const [character] of text.matchAll(CHARACTER)) {
        room -= textLength(character);
        if (room < 0) break;
        kept += character;
    }
    return kept;
}

/** Two names are the same when their keys are. Upper case last makes ß, ẞ and SS agree. */
export const nameKey = (name) => name.trim().toLowerCase().toUpperCase().normalize("NFC");

// toLocaleString would build one of these for each call.
let counts;
export const formatCount = (count) => (counts ??= new Intl.NumberFormat("en-US")).format(count);

/** "1 idea", "1,200 ideas". */
export const countOf = (count, noun) => `${formatCount(count)} ${noun}${count === 1 ? "" : "s"}`;

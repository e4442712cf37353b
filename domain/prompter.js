import { cutText, isBlank, LINE_BREAK } from "./text.js";

// A phone cannot draw one very tall piece of text, so a long paragraph is shown in several.
const LONGEST_PASSAGE = 240;
const UP_TO_A_BREAK = [/^[^]{60,}(?:[.!?…؟।]["'”’»)]*\s+|[。！？][」』”）]*)/u, /^[^]+\s/u];

const FIRST_STRONG = /[\p{L}\u200E\u200F]/u;
const RIGHT_TO_LEFT = /[\u0590-\u08FF\u200F\uFB1D-\uFDFF\uFE70-\uFEFC\u{1E800}-\u{1EFFF}]/u;
const DIRECTION_MARKS = { ltr: "\u200E", rtl: "\u200F" };

const LINE_SPACING = 1.3;
const AVERAGE_LETTER_WIDTH = 0.56;
const DRAWN_AHEAD = 5000;
const DRAWN_BEHIND = 1500;

const SPEED_PERIOD_MS = 10_000;
const SMOOTH_STEP_MS = 50;
const LONGEST_STALL_MS = 500;

export const NO_SCRIPT = "Add a script first";

/** Whether there is anything to read out or share. */
export const hasScript = (script) => Boolean(script) && !isBlank(script.hook + script.body);

const directionOf = (text) =>
    RIGHT_TO_LEFT.test(text.match(FIRST_STRONG)?.[0] ?? "") ? "rtl" : "ltr";

function firstPiece(text) {
    if (text.length <= LONGEST_PASSAGE) return text;
    const head = text.slice(0, LONGEST_PASSAGE + 1);
    const tidy = UP_TO_A_BREAK.map((pattern) => head.match(pattern)?.[0]).find(Boolean);
    // The head may end in half a code point.
    const whole = [...head].slice(0, -2);
    return tidy ?? (cutText(head, whole.length) || whole.join(""));
}

function splitParagraph(paragraph, isHook) {
    const direction = directionOf(paragraph);
    const passages = [];
    let rest = paragraph.trim();
    do {
        const piece = firstPiece(rest);
        // Android takes the direction from a text's first letter, whatever its style says.
        const mark = directionOf(piece) === direction ? "" : DIRECTION_MARKS[direction];
        passages.push({ text: mark + piece.trimEnd(), direction, isHook });
        rest = rest.slice(piece.length).trimStart();
    } while (rest);
    return passages;
}

/** The hook and then the script as { text, direction, isHook }. A run of blank lines is one. */
export function splitScript({ hook, body }) {
    const passagesOf = (text, isHook) =>
        text.split(LINE_BREAK).flatMap((paragraph) => splitParagraph(paragraph, isHook));
    return [...passagesOf(`${hook}\n`, true), ...passagesOf(body, false)]
        .filter(({ text }, index, all) => text || all[index - 1]?.text)
        .filter(({ text }, index, all) => text || index < all.length - 1);
}

export const lineHeightFor = (size) => Math.round(size * LINE_SPACING);

/** Where each passage starts, and lastly where the script ends. Unmeasured heights are estimated. */
export function stackPassages(passages, measuredHeights, { size, width }) {
    const lettersPerLine = Math.max(1, width / (size * AVERAGE_LETTER_WIDTH));
    const tops = [0];
    passages.forEach(({ text }, index) => {
        const lines = Math.max(1, Math.ceil(text.length / lettersPerLine));
        tops.push(tops[index] + (measuredHeights[index] ?? lines * lineHeightFor(size)));
    });
    return tops;
}

/** The stretch to draw around a passage: its `first` index, and its `tops` with its end. */
export function stretchAround(tops, index) {
    let first = index;
    let end = index + 1;
    while (first > 0 && tops[index] - tops[first] < DRAWN_BEHIND) first--;
    while (end < tops.length - 1 && tops[end] - tops[index + 1] < DRAWN_AHEAD) end++;
    return { first, tops: tops.slice(first, end + 1) };
}

/**
 * How far down the script a place lies. A place is a passage's index plus the part of it that has
 * been read, so it names the same words at any text size or width.
 */
export function offsetOf({ first, tops }, place) {
    "worklet";
    const within = Math.min(Math.max(place - first, 0), tops.length - 1);
    const index = Math.min(Math.floor(within), tops.length - 2);
    return tops[index] + (within - index) * (tops[index + 1] - tops[index]);
}

/** The place that lies `distance` further down, within the stretch. */
export function movePlace(stretch, place, distance) {
    "worklet";
    const { first, tops } = stretch;
    const offset = Math.max(offsetOf(stretch, place) + distance, tops[0]);
    const next = tops.findIndex((top) => top > offset);
    if (next === -1) return first + tops.length - 1;
    return first + next - 1 + (offset - tops[next - 1]) / (tops[next] - tops[next - 1]);
}

/** Distance per millisecond, at a speed in lines per ten seconds. */
export const paceOf = (speed, size) => (speed * lineHeightFor(size)) / SPEED_PERIOD_MS;

/**
 * The milliseconds that a frame should `spend` scrolling, and those still `owed` after it. A stall
 * is made up over the next few frames, so that the text neither leaps nor falls behind.
 */
export function spendTime(owedBefore, elapsed) {
    "worklet";
    const due = owedBefore + Math.min(elapsed, LONGEST_STALL_MS);
    const spend = Math.min(due, Math.max(SMOOTH_STEP_MS, due / 3));
    return { spend, owed: due - spend };
}

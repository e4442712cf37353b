import { cutText } from "../text.js";
import { secondsOf } from "./speech.js";

// A phone cannot draw one very tall piece of text, so a long paragraph is shown in several.
const LONGEST_PASSAGE = 240;
const UP_TO_A_BREAK = [/^[^]{60,}(?:[.!?…؟।]["'”’»)]*\s+|[。！？][」』”）]*)/u, /^[^]+\s/u];

const FIRST_STRONG = /[\p{L}\u200E\u200F]/u;
const RIGHT_TO_LEFT = /[\u0590-\u08FF\u200F\uFB1D-\uFDFF\uFE70-\uFEFC\u{1E800}-\u{1EFFF}]/u;
const DIRECTION_MARKS = { ltr: "\u200E", rtl: "\u200F" };

const GAP = { text: "", parts: [], direction: "ltr", seconds: 0 };

const textOf = (parts) => parts.map((part) => part.text).join("");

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

/** Takes the next `length` characters off a stack of parts. */
function takeParts(stack, length) {
    const taken = [];
    for (let room = length; room > 0; room -= taken.at(-1).text.length) {
        const { text, spoken } = stack.pop();
        taken.push({ text: text.slice(0, room), spoken });
        if (text.length > room) stack.push({ text: text.slice(room), spoken });
    }
    return taken;
}

const speechLength = (parts) => textOf(parts.filter((part) => part.spoken)).length;

function splitLine(line) {
    if (line.kind === "blank") return [GAP];
    const stack = [...line.parts].reverse();
    const secondsPerLetter = secondsOf(line) / Math.max(1, speechLength(line.parts));
    let rest = textOf(line.parts);
    const direction = directionOf(rest);
    const passages = [];
    while (rest) {
        const after = rest.slice(firstPiece(rest).length).trimStart();
        const parts = takeParts(stack, rest.length - after.length);
        const seconds = speechLength(parts) * secondsPerLetter;
        parts.at(-1).text = parts.at(-1).text.trimEnd();
        // Android takes the direction from a text's first letter, whatever its style says.
        if (directionOf(textOf(parts)) !== direction) {
            parts[0].text = DIRECTION_MARKS[direction] + parts[0].text;
        }
        const startsSection = line.kind === "heading" && passages.length === 0;
        passages.push({ text: textOf(parts), parts, direction, seconds, startsSection });
        rest = after;
    }
    return passages;
}

/**
 * What the prompter draws of a script that has been read, the hook first: [{ text, parts,
 * direction, seconds, isHook, startsSection }]. A run of blank lines is one passage without text.
 */
export function passagesOf({ hook, body }) {
    const opening = hook
        .flatMap(splitLine)
        .map((passage) => ({ ...passage, isHook: true, startsSection: false }));
    return [...opening, GAP, ...body.flatMap(splitLine)]
        .filter(({ text }, index, all) => text || all[index - 1]?.text)
        .filter(({ text }, index, all) => text || index < all.length - 1);
}

import { FORMATS } from "./formats.js";
import { countOf } from "./text.js";

const WORDS_PER_SECOND = 150 / 60;

// Scripts written without spaces go by characters. The rates are our own estimates.
const UNSPACED_SCRIPTS = [
    { perSecond: 4, letters: /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\u30FC]/gu },
    { perSecond: 12, letters: /(?!\p{P})[\p{sc=Thai}\p{sc=Lao}\p{sc=Khmer}\p{sc=Myanmar}]/gu },
];
const CUE = /[[［][^[\]［］]*[\]］]/g;
const EMOJI = /\d\uFE0F?\u20E3|\p{Extended_Pictographic}/gu;
const WORD = /[\p{L}\p{N}][^\s—…，。、！？]*/gu;

/** How long the hook and script take to say, and what was counted. */
export function measureScript({ hook, body }) {
    let spoken = `${hook.replace(CUE, " ")}\n${body.replace(CUE, " ")}`.replace(EMOJI, " ");
    let characters = 0;
    let characterSeconds = 0;
    for (const { perSecond, letters } of UNSPACED_SCRIPTS) {
        spoken = spoken.replace(letters, () => {
            characters += 1;
            characterSeconds += 1 / perSecond;
            return " ";
        });
    }
    const words = spoken.match(WORD)?.length ?? 0;
    const wordSeconds = words / WORDS_PER_SECOND;
    const unit =
        characterSeconds > wordSeconds
            ? { name: "character", perSecond: characters / characterSeconds }
            : { name: "word", perSecond: WORDS_PER_SECOND };
    return { words, characters, seconds: wordSeconds + characterSeconds, unit };
}

/** m:ss */
export function formatDuration(seconds) {
    const whole = Math.round(seconds);
    return `${Math.floor(whole / 60)}:${String(whole % 60).padStart(2, "0")}`;
}

export const describeLength = ({ words, characters }) =>
    [
        (words > 0 || characters === 0) && countOf(words, "word"),
        characters > 0 && countOf(characters, "character"),
    ]
        .filter(Boolean)
        .join(", ");

/** Whether a measured script is "short", "right" or "long" for its format, and what to do. */
export function judgeLength({ seconds, unit }, format) {
    const { min, max } = FORMATS[format];
    const amount = (gap) => countOf(Math.max(1, Math.round(gap * unit.perSecond)), unit.name);
    // Judged on the time as shown, so that 0:20 is never called too long for 0:20.
    const shown = Math.round(seconds);
    if (shown > max) return { fit: "long", advice: `Cut about ${amount(seconds - max)}` };
    if (shown < min) return { fit: "short", advice: `Add about ${amount(min - seconds)}` };
    return { fit: "right", advice: "On target" };
}

import { FORMATS } from "./formats.js";
import { readScript } from "./script/reader.js";
import { WORDS_PER_SECOND } from "./script/speech.js";
import { countOf } from "./text.js";

/** How long a script that has been read takes to say, and what was counted. */
export function measureLines({ hook, body }) {
    const lines = hook.concat(body);
    let [words, characters, characterSeconds] = [0, 0, 0];
    for (const line of lines) {
        words += line.words;
        characters += line.characters;
        characterSeconds += line.characterSeconds;
    }
    const wordSeconds = words / WORDS_PER_SECOND;
    const unit =
        characterSeconds > wordSeconds
            ? { name: "character", perSecond: characters / characterSeconds }
            : { name: "word", perSecond: WORDS_PER_SECOND };
    return { words, characters, seconds: wordSeconds + characterSeconds, unit };
}

export const measureScript = (script) => measureLines(readScript(script));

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

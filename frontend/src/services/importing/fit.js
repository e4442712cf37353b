import { FORMATS } from "../../../../domain/formats.js";
import { measureScript } from "../../../../domain/readTime.js";
import { cutText, fitsLimit } from "../../../../domain/text.js";

/** The longest start that fits. A "character" longer than the limit is cut within itself. */
export const cutToFit = (text, limit) =>
    fitsLimit(text, limit) ? text : cutText(text, limit) || [...text].slice(0, limit).join("");

/** The text in pieces that each fit, cut at a line's end where there is one near. */
export function splitToFit(text, limit) {
    const pieces = [];
    for (let rest = text; rest !== "" || pieces.length === 0;) {
        let piece = cutToFit(rest.slice(0, 2 * limit + 2), limit);
        const lineEnd = piece.lastIndexOf("\n") + 1;
        if (piece.length < rest.length && lineEnd > piece.length / 2)
            piece = piece.slice(0, lineEnd);
        pieces.push(piece);
        rest = rest.slice(piece.length);
    }
    return pieces;
}

const SHORT_FORMATS = ["s15_20", "s60"];
// Far more than any short holds, and measuring thousands of long scripts takes a phone seconds.
const SURELY_LONG = 6000;
const SAMPLE = 400;

/** Reading every long script would be a third of an import, so a clear case goes by its start. */
function roughSeconds({ hook, body }) {
    const secondsIn = (text) => measureScript({ hook: "", body: text }).seconds;
    const samples = body.length / SAMPLE;
    const estimate = samples > 3 ? secondsIn(body.slice(0, SAMPLE)) * samples : 0;
    if (estimate >= FORMATS.youtube.min) return estimate;
    return secondsIn(hook) + secondsIn(body.slice(0, SURELY_LONG));
}

/** The format that a column named, or else the one of the three lengths that the script is nearest. */
export function formatFor(script, named) {
    if (named && named !== "short") return named;
    const seconds = roughSeconds(script);
    const candidates = named ? SHORT_FORMATS : [...SHORT_FORMATS, "youtube"];
    const miss = (format) => Math.max(FORMATS[format].min / seconds, seconds / FORMATS[format].max);
    return candidates.reduce((best, format) => (miss(format) < miss(best) ? format : best));
}

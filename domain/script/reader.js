import { LINE_BREAK } from "../text.js";
import { readLine } from "./line.js";

const AT_BREAKS = new RegExp(`(${LINE_BREAK.source})`);

/** Each line with the break that ends it, so that together they are the text. */
function splitLines(text) {
    const pieces = text.split(AT_BREAKS);
    return pieces
        .map((piece, index) => index % 2 === 0 && piece + (pieces[index + 1] ?? ""))
        .filter(Boolean);
}

/** The lines of `text`, reading only those that differ from the lines of an earlier text. */
function reread(earlier, text) {
    let [head, start] = [0, 0];
    for (; head < earlier.length; head++) {
        const { source } = earlier[head];
        if (!text.startsWith(source, start)) break;
        start += source.length;
    }
    while (head > 0 && text[start - 1] !== "\n") start -= earlier[--head].source.length;

    let [tail, end] = [earlier.length, text.length];
    for (; tail > head; tail--) {
        const { source } = earlier[tail - 1];
        if (end - source.length < start || !text.endsWith(source, end)) break;
        end -= source.length;
    }
    while (tail < earlier.length && end > start && text[end - 1] !== "\n") {
        end += earlier[tail++].source.length;
    }

    const changed = splitLines(text.slice(start, end)).map(readLine);
    return earlier.slice(0, head).concat(changed, earlier.slice(tail));
}

const bracketedLines = new WeakMap();

/** The line as it reads with a cue's missing brackets put around it. */
function bracketed(line, before, after) {
    if (line.kind !== "text") return line;
    const text = before + line.source.trim() + after;
    if (bracketedLines.get(line)?.text !== text) {
        bracketedLines.set(line, { text, line: { ...readLine(text), source: line.source } });
    }
    return bracketedLines.get(line).line;
}

/** Makes a cue that runs over several lines a cue on each of them. */
function joinCues(lines) {
    const joined = lines.slice();
    let opened = -1;
    for (let index = 0; index < lines.length; index++) {
        const line = lines[index];
        if (!line.hasBrackets) continue;
        if (opened >= 0 && line.closesCue) {
            joined[opened] = bracketed(
                lines[opened],
                joined[opened] === lines[opened] ? "" : "[",
                "]",
            );
            for (let inner = opened + 1; inner < index; inner++) {
                joined[inner] = bracketed(lines[inner], "[", "]");
            }
            joined[index] = bracketed(line, "[", "");
        }
        opened = line.opensCue ? index : -1;
    }
    return joined;
}

/**
 * A function that splits { hook, body } into the lines of each (see readLine). It remembers its last
 * script, so that after a keystroke it reads one paragraph.
 */
export function createScriptReader() {
    let [hook, body] = [[], []];
    return (script) => {
        [hook, body] = [reread(hook, script.hook), reread(body, script.body)];
        return { hook: joinCues(hook), body: joinCues(body) };
    };
}

export const readScript = (script) => createScriptReader()(script);

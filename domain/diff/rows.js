import { countOf } from "../text.js";

// A row is { spans }, each span { text, mark }, or a folded stretch, { folded, label }.

const CONTEXT_LENGTH = 160;
const ROW_LENGTH = 2000;
const ROW_SPANS = 90;

const countMatches = (text, pattern) => text.match(pattern)?.length ?? 0;
const withoutOuterBreaks = (text) => text.replace(/^\s*\n/, "").trimEnd();

/** How much of an unchanged stretch belongs to the line of the change before it. */
function lengthOfHead(text) {
    const lineEnd = text.indexOf("\n");
    if (lineEnd >= 0 && lineEnd <= CONTEXT_LENGTH) return lineEnd;
    return text.slice(0, CONTEXT_LENGTH).replace(/\s\S*$|[\uD800-\uDBFF]$/, "").length;
}

/** The same, for the change after it. */
function lengthOfTail(text) {
    const lineLength = text.length - text.lastIndexOf("\n") - 1;
    if (lineLength <= CONTEXT_LENGTH) return lineLength;
    return text.slice(-CONTEXT_LENGTH).replace(/^\S*\s|^[\uDC00-\uDFFF]/, "").length;
}

/** An unchanged stretch as { head, folded, label, tail }, or null if it is too short to fold. */
function fold(text, { startsLine, endsText }) {
    const from = startsLine ? 0 : lengthOfHead(text);
    const to = text.length - (endsText ? 0 : lengthOfTail(text));
    const folded = withoutOuterBreaks(text.slice(from, Math.max(from, to)));
    const lines = countMatches(folded, /\S[^\n]*/g);
    if (lines < 2 && folded.length <= CONTEXT_LENGTH) return null;
    const isWholeLines = (from === 0 || text[from] === "\n") && (endsText || text[to - 1] === "\n");
    const words = () => countMatches(folded, /[\u2E80-\u9FFF]|[^\s\u2E80-\u9FFF]+/g);
    const label =
        isWholeLines || lines > 2
            ? countOf(lines, "unchanged line")
            : countOf(words(), "unchanged word");
    return { head: text.slice(0, from), folded, label, tail: text.slice(to) };
}

/** A text in parts that end at line breaks, each small enough to draw at once. */
export function splitIntoRows(text) {
    const rows = [];
    let start = 0;
    for (let end; (end = text.indexOf("\n", start + ROW_LENGTH)) >= 0; start = end + 1) {
        rows.push(text.slice(start, end));
    }
    return [...rows, text.slice(start)];
}

/** A change of spacing alone has nothing to strike through or underline, so it gets signs. */
const visible = (text) => (text.trim() ? text : text.replace(/[^\n]/g, "·").replace(/\n/g, "¶\n"));

/** The rows that show one text's pieces from `compareTexts`. */
export function rowsOf(pieces) {
    const rows = [];
    let spans = [];
    function endRow() {
        if (spans.length > 0) spans.at(-1).text = spans.at(-1).text.replace(/\n$/, "");
        if (spans.length > 0) rows.push({ spans });
        spans = [];
    }
    function add(text, mark) {
        splitIntoRows(text).forEach((part, index) => {
            if (index > 0) endRow();
            if (part) spans.push({ text: part, mark });
        });
    }

    pieces.forEach(({ same, removed, added }, index) => {
        if (!same) {
            // Beside words on the other side, spacing is no change worth a sign.
            if (removed.trim() || !added.trim()) add(visible(removed), "removed");
            if (/\S$/.test(removed) && /^\S/.test(added)) add(" ");
            if (added.trim() || !removed.trim()) add(visible(added), "added");
            else add(added);
            return;
        }
        const last = pieces[index - 1];
        const startsLine = !last || (last.added || last.removed).endsWith("\n");
        const stretch = fold(same, { startsLine, endsText: index === pieces.length - 1 });
        if (stretch) {
            add(stretch.head);
            endRow();
            rows.push({ folded: stretch.folded, label: stretch.label });
            add(stretch.tail);
        } else if (spans.length > ROW_SPANS) {
            const cut = Math.max(same.indexOf("\n"), 0) || same.indexOf(" ");
            add(same.slice(0, Math.max(cut, 0)));
            endRow();
            add(same.slice(cut + 1));
        } else {
            add(same);
        }
    });
    endRow();
    return rows;
}

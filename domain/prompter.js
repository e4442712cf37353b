import { isBlank } from "./text.js";

const LINE_SPACING = 1.3;
const AVERAGE_LETTER_WIDTH = 0.56;
const DRAWN_AHEAD = 5000;
const DRAWN_BEHIND = 1500;

// The pace is even within a run of speech, and changes little from one run to the next.
const RUN_SECONDS = 12;
const SHORTEST_RUN_SECONDS = 3;

const SPEED_PERIOD_MS = 10_000;
const SMOOTH_STEP_MS = 50;
const LONGEST_STALL_MS = 500;

export const NO_SCRIPT = "Add a script first";

/** Whether there is anything to read out or share. */
export const hasScript = (script) => Boolean(script) && !isBlank(script.hook + script.body);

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

/** The millisecond at which each of the tops is reached, at a speed in lines per ten seconds. */
export const timesAtSpeed = (tops, { speed, size }) =>
    tops.map((top) => (top * SPEED_PERIOD_MS) / (speed * lineHeightFor(size)));

/** The passages in runs of speech, as [{ end, seconds }]. A section starts a run of its own. */
function runsOf(passages) {
    const runs = [];
    let seconds = 0;
    passages.forEach((passage, index) => {
        seconds += passage.seconds;
        const next = passages[index + 1];
        if (next && !next.startsSection && (seconds < RUN_SECONDS || next.seconds === 0)) return;
        // Too little to stand alone: the text would rush through it.
        const joinsLast =
            seconds < SHORTEST_RUN_SECONDS || runs.at(-1)?.seconds < SHORTEST_RUN_SECONDS;
        if (joinsLast && runs.length > 0) seconds += runs.pop().seconds;
        runs.push({ end: index + 1, seconds });
        seconds = 0;
    });
    return runs;
}

/**
 * The millisecond at which each of the tops is reached when the text keeps pace with speech, or
 * null if nothing is said. Blank lines and cues take no time to say, so each run of speech shares
 * its time evenly over its whole height.
 */
export function timesOfSpeech(tops, passages) {
    const runs = runsOf(passages);
    if (runs[0].seconds === 0) return null;
    const times = [0];
    for (const { end, seconds } of runs) {
        const first = times.length - 1;
        const perPoint = (seconds * 1000) / (tops[end] - tops[first]);
        for (let top = first + 1; top <= end; top++) {
            times.push(times[first] + (tops[top] - tops[first]) * perPoint);
        }
    }
    return times;
}

/** Whole seconds to show. They start at the editor's rounded time, and are 0 only at the very end. */
export function secondsLeft(durationMs, elapsedMs) {
    "worklet";
    const whole = Math.max(1, Math.round(Math.round(durationMs) / 1000));
    return Math.min(whole, Math.max(0, Math.ceil(Math.round(durationMs - elapsedMs) / 1000)));
}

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

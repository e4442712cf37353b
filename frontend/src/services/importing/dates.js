import dayjs from "dayjs";
import customParseFormat from "dayjs/plugin/customParseFormat.js";

dayjs.extend(customParseFormat);

const LONGEST_DATE = 100;
const RANGE = /\s*→\s*|\s+(?:->|[-–—]|to)\s+/;
const TIME = /(?:T|,?\s+(?:at\s+)?)(\d{1,2}(?::\d{2}|\s*[ap]m\b).*)$/i;
const MIDNIGHT = /^(?:0?0:00(?::00(?:\.0+)?)?Z?|12:00(?::00)?\s*am)$/i;
const WEEKDAY = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*/;

function strictDay(text, formats) {
    const date = dayjs(text, formats, true);
    return date.isValid() ? date.format("YYYY-MM-DD") : null;
}

/** "Wed, 10th Sept. 2027" as "10 Sep 2027", which leaves few spellings to try. */
const bare = (text) =>
    text
        .toLowerCase()
        .replace(WEEKDAY, "")
        .replace(/(\d)(?:st|nd|rd|th)\b(?: of)?/, "$1")
        .replace(/\bsept\b/, "sep")
        .replace(/^(\d{4})(\d\d)(\d\d)$/, "$1 $2 $3")
        .replace(/[\s,./\-‐-―年月日]+/g, " ")
        .replace(/\b0(\d)\b(?= )|(?<=^\d{4} .*)\b0(\d)$/g, "$1$2")
        .replace(/[a-z]/, (letter) => letter.toUpperCase())
        .trim();

const UNAMBIGUOUS = ["YYYY M D", "MMMM D YYYY", "MMM D YYYY", "D MMMM YYYY", "D MMM YYYY"];

/**
 * What a cell may mean: { dayFirst, monthFirst, whole }. The two days differ only for a date such
 * as 03/04/2027, and are null where that reading fails. `whole` is false if the cell says more than
 * the day, such as a time or the end of a range.
 */
export function readDate(cell) {
    if (cell.length > LONGEST_DATE) return { dayFirst: null, monthFirst: null };
    const [start, end] = cell.normalize("NFKC").split(RANGE);
    const time = TIME.exec(start)?.[1];
    const text = bare(start.replace(TIME, ""));
    const whole = end === undefined && (!time || MIDNIGHT.test(time));
    if (/^\d\d? \d\d? \d+$/.test(text)) {
        const dayFirst = strictDay(text, ["D M YYYY", "D M YY"]);
        return { dayFirst, monthFirst: strictDay(text, ["M D YYYY", "M D YY"]), whole };
    }
    const day = strictDay(text, [...UNAMBIGUOUS, "D MMM YY"]);
    return { dayFirst: day, monthFirst: day, whole };
}

export function isDate(cell) {
    const { dayFirst, monthFirst } = readDate(cell);
    return Boolean(dayFirst ?? monthFirst);
}

/** A spreadsheet's own count of days, which a date cell shows once it has lost its format. */
const fromSerial = (cell) =>
    /^[45]\d{4}$/.test(cell)
        ? dayjs("1899-12-30").add(Number(cell), "day").format("YYYY-MM-DD")
        : cell;

/**
 * Reads a column of dates. A value such as 25/04/2027 settles the order of day and month for all of
 * it. With none, or with both kinds, `question` holds a value that the user must be asked about.
 */
export function readDateColumn(cells) {
    const readings = new Map([...new Set(cells)].map((cell) => [cell, readDate(fromSerial(cell))]));
    const all = [...readings].map(([cell, reading]) => ({ cell, ...reading }));
    const proves = (order, other) => all.some((reading) => reading[order] && !reading[other]);
    const [dayFirst, monthFirst] = [
        proves("dayFirst", "monthFirst"),
        proves("monthFirst", "dayFirst"),
    ];
    const settled = dayFirst !== monthFirst && (dayFirst ? "dayFirst" : "monthFirst");
    const doubtful = all.find((r) => r.dayFirst && r.monthFirst && r.dayFirst !== r.monthFirst);
    return {
        question: settled ? undefined : doubtful,
        /** { day, whole } for one of the cells, given the user's answer if there was a question. */
        read(cell, answer = "dayFirst") {
            const reading = readings.get(cell);
            const day = reading[settled || answer] ?? reading.dayFirst ?? reading.monthFirst;
            return { day, whole: Boolean(day) && reading.whole };
        },
    };
}

import dayjs from "dayjs";
import customParseFormat from "dayjs/plugin/customParseFormat.js";

dayjs.extend(customParseFormat);

const DAY = "YYYY-MM-DD";

// No all-number form with the year last: 3/4/2027 is March to some and April to others.
const TYPED_FORMATS = [
    DAY,
    "YYYY-M-D",
    "YYYY-MM-D",
    "YYYY-M-DD",
    "D MMM YYYY",
    "DD MMM YYYY",
    "D MMMM YYYY",
    "MMM D YYYY",
    "MMMM D YYYY",
];

/** The local YYYY-MM-DD day of a Date or an instant. */
export const toDay = (date) => dayjs(date).format(DAY);

export const today = () => toDay(new Date());

export const addDays = (day, count) => toDay(dayjs(day).add(count, "day"));

/** "Tue 12 Jan", with the year when it is not this one. */
export function formatDay(day) {
    const date = dayjs(day);
    return date.format(date.isSame(dayjs(), "year") ? "ddd D MMM" : "ddd D MMM YYYY");
}

/** The "14:30" of a Date or an instant, in the device's time zone. */
export const clockTime = (instant) => dayjs(instant).format("HH:mm");

/** "Tue 12 Jan, 14:30", in the device's time zone. */
export const formatInstant = (iso) => `${formatDay(iso)}, ${clockTime(iso)}`;

/** The day that someone typed, such as "2027-3-10" or "10 march 2027", or null. */
export function parseDay(typed) {
    const tidy = typed
        .normalize("NFKC")
        .toLowerCase()
        .replace(/[\s,]+/g, " ")
        .trim()
        .replace(/[./]/g, "-")
        .replace(/[a-z]/, (letter) => letter.toUpperCase());
    const date = dayjs(tidy, TYPED_FORMATS, true);
    return date.isValid() ? toDay(date) : null;
}

/** "09:05" from { hours, minutes }. */
export const formatTime = ({ hours, minutes }) =>
    clockTime(dayjs("2000-01-01").hour(hours).minute(minutes));

/** { hours, minutes } from a time that someone typed, such as "14:30" or "2.30 pm", or null. */
export function parseTime(typed) {
    const tidy = typed.normalize("NFKC").toLowerCase().replace(/\s/g, "").replace(".", ":");
    // On a fixed day, since today's clocks may skip the hour that was typed.
    const formats = ["HH:mm", "H:mm", "HHmm", "H", "h:mma", "ha"].map((time) => `${DAY} ${time}`);
    const time = dayjs(`2000-01-01 ${tidy}`, formats, true);
    return time.isValid() ? { hours: time.hour(), minutes: time.minute() } : null;
}

import dayjs from "dayjs";
import customParseFormat from "dayjs/plugin/customParseFormat.js";

dayjs.extend(customParseFormat);

const DAY = "YYYY-MM-DD";
const YEARS = { first: 1900, last: 2199 };

// What holds where a device does not say. As in expo-localization, Sunday is weekday 1.
const USUAL = { uses24hourClock: true, firstWeekday: 2 };
let device = USUAL;

/** Takes the device's clock and first weekday, for every time and week shown from now on. */
export function followDevice({ uses24hourClock, firstWeekday }) {
    device = {
        uses24hourClock: uses24hourClock ?? USUAL.uses24hourClock,
        firstWeekday: firstWeekday ?? USUAL.firstWeekday,
    };
}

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

/** The first day of the week that a day is in. */
export const startOfWeek = (day) =>
    addDays(day, -((dayjs(day).day() + 8 - device.firstWeekday) % 7));

/** "Tue 12 Jan", with the year when it is not this one. */
export function formatDay(day) {
    const date = dayjs(day);
    return date.format(date.isSame(dayjs(), "year") ? "ddd D MMM" : "ddd D MMM YYYY");
}

/** The "14:30" or "2:30 pm" of a Date or an instant, by the device's clock and time zone. */
export const clockTime = (instant) =>
    dayjs(instant).format(device.uses24hourClock ? "HH:mm" : "h:mm a");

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
    return date.year() >= YEARS.first && date.year() <= YEARS.last ? toDay(date) : null;
}

/** The local { hours, minutes } of a Date or an instant. */
export const timeOf = (instant) => ({
    hours: dayjs(instant).hour(),
    minutes: dayjs(instant).minute(),
});

/** The instant at which a local day reaches { hours, minutes }. */
export const instantAt = (day, { hours, minutes }) =>
    dayjs(day).hour(hours).minute(minutes).toISOString();

// Times of day are worked on a fixed day, since today's clocks may skip the hour.
const PLAIN_DAY = "2000-01-01";

/** "09:05" or "9:05 am" from { hours, minutes }. */
export const formatTime = (time) => clockTime(instantAt(PLAIN_DAY, time));

const QUARTER = 15;

/** The next quarter of an hour, in `direction` 1 or -1, round the clock. */
export function stepTime({ hours, minutes }, direction) {
    const quarters = (direction > 0 ? Math.floor : Math.ceil)(minutes / QUARTER) + direction;
    return timeOf(instantAt(PLAIN_DAY, { hours, minutes: quarters * QUARTER }));
}

const TYPED_TIMES = ["HH:mm", "H:mm", "HH", "H", "hh:mma", "h:mma", "hha", "ha"];

/** { hours, minutes } from a time that someone typed, such as "930" or "2.30 p.m.", or null. */
export function parseTime(typed) {
    const tidy = typed
        .normalize("NFKC")
        .toLowerCase()
        .replace(/\s/g, "")
        .replace(/([ap])\.?(?:m\.?)?$/, "$1m")
        .replace(/^(\d\d?)[.h]?(\d\d)(?!\d)/, "$1:$2");
    const formats = TYPED_TIMES.map((time) => `${DAY} ${time}`);
    const time = dayjs(`${PLAIN_DAY} ${tidy}`, formats, true);
    return time.isValid() ? timeOf(time) : null;
}

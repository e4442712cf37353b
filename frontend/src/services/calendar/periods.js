import dayjs from "dayjs";
import { addDays, startOfWeek, toDay } from "../days.js";

/** The weeks, from the device's first weekday, of the "month" or "week" that a day is in. */
export function weeksAround(day, period) {
    const month = dayjs(day).startOf("month");
    const [first, last] =
        period === "month" ? [toDay(month), toDay(month.endOf("month"))] : [day, day];
    const weeks = [];
    for (let start = startOfWeek(first); start <= last; start = addDays(start, 7))
        weeks.push(Array.from({ length: 7 }, (_, index) => addDays(start, index)));
    return weeks;
}

export const addPeriods = (day, count, period) => toDay(dayjs(day).add(count, period));

/** "March 2027", or "29 Mar – 4 Apr 2027" for a week. */
export function periodTitle(day, period) {
    if (period === "month") return dayjs(day).format("MMMM YYYY");
    const start = dayjs(startOfWeek(day));
    return `${start.format("D MMM")} – ${start.add(6, "day").format("D MMM YYYY")}`;
}

/** "Wednesday 10 March 2027". */
export const dayTitle = (day) => dayjs(day).format("dddd D MMMM YYYY");

/** The instants at which a local day begins and the next one does. */
export const boundsOf = (day) => [day, addDays(day, 1)].map((start) => dayjs(start).toISOString());

import dayjs from "dayjs";
import { addDays, toDay } from "../days.js";

const mondayOf = (day) => addDays(day, -((dayjs(day).day() + 6) % 7));

/** The weeks, Monday to Sunday, of the "month" or "week" that a day is in. */
export function weeksAround(day, period) {
    const month = dayjs(day).startOf("month");
    const [first, last] =
        period === "month" ? [toDay(month), toDay(month.endOf("month"))] : [day, day];
    const weeks = [];
    for (let monday = mondayOf(first); monday <= last; monday = addDays(monday, 7))
        weeks.push(Array.from({ length: 7 }, (_, index) => addDays(monday, index)));
    return weeks;
}

export const addPeriods = (day, count, period) => toDay(dayjs(day).add(count, period));

/** "March 2027", or "29 Mar – 4 Apr 2027" for a week. */
export function periodTitle(day, period) {
    if (period === "month") return dayjs(day).format("MMMM YYYY");
    const monday = dayjs(mondayOf(day));
    return `${monday.format("D MMM")} – ${monday.add(6, "day").format("D MMM YYYY")}`;
}

/** "Wednesday 10 March 2027". */
export const dayTitle = (day) => dayjs(day).format("dddd D MMMM YYYY");

/** The instants at which a local day begins and the next one does. */
export const boundsOf = (day) => [day, addDays(day, 1)].map((start) => dayjs(start).toISOString());

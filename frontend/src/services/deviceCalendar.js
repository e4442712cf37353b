import { getCalendars } from "expo-localization";

/** The device's { uses24hourClock, firstWeekday }, where Sunday is 1. */
export const deviceCalendar = () => getCalendars()[0];

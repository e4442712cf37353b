// expo-localization looks for both in a place where no browser puts them, and so gives null.
export function deviceCalendar() {
    const locale = new Intl.Locale(navigator.language);
    // Some browsers have the method, some the older property, and some neither. Monday is their 1.
    const week = locale.getWeekInfo?.() ?? locale.weekInfo;
    const { hour12 } = new Intl.DateTimeFormat(locale, { hour: "numeric" }).resolvedOptions();
    return { uses24hourClock: !hour12, firstWeekday: week && (week.firstDay % 7) + 1 };
}

const DAY_MS = 86_400_000;

/** What the calendar shows, in the order of a day's list, with the field that puts each on a day. */
export const ENTRY_KINDS = {
    record: { table: "ideas", field: "recordDate" },
    publish: { table: "ideas", field: "publishDate" },
    todo: { table: "todos", field: "dueAt" },
};

/** The same local time some days later, whatever the clocks do in between. */
function daysLater(instant, count) {
    const date = new Date(instant);
    date.setDate(date.getDate() + count);
    return date.toISOString();
}

/** The fields that change when an entry of { kind, day, record } moves to another day. */
export function rescheduled({ kind, day, record }, toDay) {
    if (kind !== "todo") return { [ENTRY_KINDS[kind].field]: toDay };
    // Days parse as UTC midnights, which are always whole days apart.
    const count = (Date.parse(toDay) - Date.parse(day)) / DAY_MS;
    return {
        dueAt: daysLater(record.dueAt, count),
        ...(record.remindAt && { remindAt: daysLater(record.remindAt, count) }),
    };
}

/** What the calendar and Up next show, in the order of a day's list, with the field that dates each. */
export const ENTRY_KINDS = {
    record: { table: "ideas", field: "recordDate" },
    publish: { table: "ideas", field: "publishDate" },
    post: { table: "posts", field: "publishDate" },
    todo: { table: "todos", field: "dueAt" },
    deadline: { table: "campaigns", field: "deadline" },
};

const KINDS = Object.keys(ENTRY_KINDS);

/** By day, then what is still to do, and then by kind. */
export const compareEntries = (a, b) =>
    Date.parse(a.day) - Date.parse(b.day) ||
    a.done - b.done ||
    KINDS.indexOf(a.kind) - KINDS.indexOf(b.kind);

/** An idea is stuck after this many days in one working stage. */
export const STUCK_AFTER_DAYS = 7;

/** iOS holds 64 notifications for an app, and does not say which it drops past that. */
export const MAX_SCHEDULED = 60;

/** iOS refuses a notification that is less than a second away. */
export const SHORTEST_NOTICE_MS = 1000;

/** The message for a reminder that cannot be set, or undefined. Only asked when one is being set. */
export const reminderError = (remindAt, now) =>
    remindAt && Date.parse(remindAt) <= now
        ? "That time has passed. Choose a later one for the reminder."
        : undefined;

export const isOverdue = ({ dueAt, done }, now) =>
    Boolean(dueAt) && !done && Date.parse(dueAt) <= now;

/** What the local clock shows, in milliseconds, so that a change of the clocks does not count. */
const onTheClock = (instant) =>
    Date.parse(instant) - new Date(instant).getTimezoneOffset() * 60_000;

function movedAlong(instant, from, to) {
    const date = new Date(instant);
    date.setMilliseconds(date.getMilliseconds() + onTheClock(to) - onTheClock(from));
    return date.toISOString();
}

/**
 * The `payload` for a new due time, and what became of the `reminder`: "kept", "moved" by as much
 * or, where that time has passed, "atDueTime" or "removed".
 */
export function withDueTime(todo, dueAt, now) {
    if (!todo.remindAt || !todo.dueAt || !dueAt || dueAt === todo.dueAt) {
        return { payload: { dueAt }, reminder: "kept" };
    }
    const outcome = (reminder, remindAt) => ({ payload: { dueAt, remindAt }, reminder });
    const moved = movedAlong(todo.remindAt, todo.dueAt, dueAt);
    if (todo.done || !reminderError(moved, now)) return outcome("moved", moved);
    return reminderError(dueAt, now) ? outcome("removed", null) : outcome("atDueTime", dueAt);
}

/** A to-do's reminder as { id, title, at }, or null if it should not alert. */
export const reminderOf = ({ id, title, remindAt, done, deletedAt }) =>
    remindAt && !done && !deletedAt ? { id, title, at: remindAt } : null;

function missingFrom(reminders, others) {
    const keyOf = ({ id, title, at }) => JSON.stringify([id, title, at]);
    const keys = new Set(others.map(keyOf));
    return reminders.filter((reminder) => !keys.has(keyOf(reminder)));
}

/** The fewest calls that turn the scheduled reminders into the wanted ones. */
export const planReminders = (scheduled, wanted) => ({
    cancel: missingFrom(scheduled, wanted),
    schedule: missingFrom(wanted, scheduled),
});

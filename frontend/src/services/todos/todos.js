import dayjs from "dayjs";
import { withDueTime } from "../../../../domain/reminders.js";
import { findRecord, NEWEST_FIRST } from "../database/records.js";
import { writeEdits } from "../database/writeEdits.js";

const REMINDER_NOTES = {
    atDueTime: "The reminder would have passed, so it is now at the due time.",
    removed: "The reminder would have passed, so it was removed.",
};

/** Open to-dos: the soonest due first, then those with no due time, newest first. */
export const listOpenTodos = (workspace, limit) =>
    workspace.list("todos", {
        where: "done = 0",
        orderBy: `dueAt IS NULL, dueAt, ${NEWEST_FIRST}`,
        limit,
    });

export const listCompletedTodos = (workspace, limit) =>
    workspace.list("todos", {
        where: "done = 1",
        orderBy: `updatedAt DESC, ${NEWEST_FIRST}`,
        limit,
    });

export const countCompletedTodos = (workspace) =>
    workspace.read(async (db) => {
        const { count } = await db.get(
            `SELECT count(*) AS count FROM todos
            WHERE account = ${db.account} AND deletedAt IS NULL AND done = 1`,
        );
        return count;
    });

export const setTodoDone = (workspace, id, done) => workspace.update("todos", id, { done });

/** The `payload` for a new due time, with a `note` for the user if the reminder could not follow. */
export function planDueTime(todo, dueAt, now) {
    const { payload, reminder } = withDueTime(todo, dueAt, now);
    return { payload, note: REMINDER_NOTES[reminder] };
}

/** Makes a to-do due on another day, at the same local time. Resolves with { note, undo }. */
export const moveTodoToDay = (workspace, id, day) =>
    workspace.transact(async (db) => {
        const todo = await findRecord(db, "todos", id);
        const dueAt = dayjs(`${day}T${dayjs(todo.dueAt).format("HH:mm:ss")}`).toISOString();
        const { payload, note } = planDueTime(todo, dueAt, workspace.now());
        await writeEdits(db, [{ table: "todos", id, payload }]);
        const before = Object.fromEntries(Object.keys(payload).map((key) => [key, todo[key]]));
        return { note, undo: () => workspace.update("todos", id, before) };
    });

import { ENTRY_KINDS, rescheduled } from "../../../../domain/calendar.js";
import { listRecords } from "../database/records.js";
import { listCards } from "../ideas/cards.js";
import { boundsOf } from "./periods.js";

// `done` is named, and `createdAt` has its "+", so that SQLite searches the indexes by date.
const dueBetween = (start, end) => `done IN (0, 1) AND dueAt >= ${start} AND dueAt < ${end}`;
const IDEA_ORDER = "+createdAt DESC, id";

/** How many entries of each kind are on each of the days: { [day]: { record, publish, todo } }. */
export async function countEntries(db, days) {
    const count = (table, where) =>
        `(SELECT count(*) FROM ${table} WHERE account = ${db.account} AND ${where})`;
    const ideasBy = (field) => count("ideas", `+deletedAt IS NULL AND ${field} = days.key`);
    const due = dueBetween("days.value ->> 0", "days.value ->> 1");
    const rows = await db.all(
        `SELECT days.key AS day, ${ideasBy("recordDate")} AS record,
            ${ideasBy("publishDate")} AS publish,
            ${count("todos", `deletedAt IS NULL AND ${due}`)} AS todo
        FROM json_each(?) AS days`,
        [JSON.stringify(Object.fromEntries(days.map((day) => [day, boundsOf(day)])))],
    );
    return Object.fromEntries(rows.map(({ day, ...counts }) => [day, counts]));
}

function recordsOn(db, { table, field }, day, limit) {
    if (table === "ideas")
        return listCards(db, { where: `${field} = ?`, params: [day], orderBy: IDEA_ORDER, limit });
    const where = dueBetween("?", "?");
    return listRecords(db, table, { where, params: boundsOf(day), orderBy: "done, dueAt", limit });
}

/** A day's first `limit` entries, each { id, kind, day, record }. */
export async function listEntries(db, day, limit) {
    const entries = [];
    for (const [kind, source] of Object.entries(ENTRY_KINDS)) {
        for (const record of await recordsOn(db, source, day, limit - entries.length))
            entries.push({ id: `${kind} ${record.id}`, kind, day, record });
    }
    return entries;
}

/** Moves an entry to another day, and resolves with a function that puts it back. */
export async function moveEntry(workspace, entry, day) {
    const { kind, record } = entry;
    const save = (payload) => workspace.update(ENTRY_KINDS[kind].table, record.id, payload);
    const payload = rescheduled(entry, day);
    await save(payload);
    return () => save(Object.fromEntries(Object.keys(payload).map((key) => [key, record[key]])));
}

import { compareEntries, ENTRY_KINDS } from "../../../../domain/calendar.js";
import { IN_LIST } from "../database/database.js";
import { writeUndoably } from "../database/undoable.js";
import { addDays, toDay } from "../days.js";
import { listCards } from "../ideas/cards.js";
import { moveTodoToDay } from "../todos/todos.js";
import { boundsOf } from "./periods.js";
import { sourcesOf } from "./sources.js";

// A span is [first day, day after the last, first instant, instant after the last]. The queries
// take several at once, by name, and leave out what is done when `openOnly`.

export const ENTRY_TABLES = ["ideas", "posts", "todos", "campaigns", "campaignItems"];

/** A span for each day, named after it. */
export const spansOfDays = (days) =>
    Object.fromEntries(days.map((day) => [day, [day, addDays(day, 1), ...boundsOf(day)]]));

/** Each kind of entry, open and done, with the SQL `within` that finds those in one of `spans`. */
function selections(db, openOnly) {
    return Object.entries(sourcesOf(db)).flatMap(([kind, source]) =>
        (openOnly ? ["open"] : ["open", "done"]).map((state) => {
            const { table } = ENTRY_KINDS[kind];
            const [index, where] = source[state];
            const [start, end] = source.timed ? [2, 3] : [0, 1];
            const within = `${table} INDEXED BY ${index} WHERE account = ${db.account} AND ${where}
                AND ${source.at} >= spans.value ->> ${start} AND ${source.at} < spans.value ->> ${end}`;
            return { ...source, kind, table, within, isDone: state === "done" };
        }),
    );
}

/** For each span, how many entries are `done`, and how many of each kind are `open`. */
export async function countEntries(db, spans, { openOnly } = {}) {
    const counted = selections(db, openOnly);
    const counts = counted.map(({ within }) => `(SELECT count(*) FROM ${within})`);
    const rows = await db.all(
        `SELECT key, json_array(${counts}) AS counts FROM json_each(?) AS spans`,
        [JSON.stringify(spans)],
    );
    function tally(numbers) {
        const sums = { open: {}, openCount: 0, done: 0 };
        counted.forEach(({ kind, isDone }, index) => {
            sums[isDone ? "done" : "openCount"] += numbers[index];
            if (!isDone && numbers[index] > 0) sums.open[kind] = numbers[index];
        });
        return sums;
    }
    return Object.fromEntries(rows.map((row) => [row.key, tally(JSON.parse(row.counts))]));
}

/** For each span, its first `limit` entries, each { id, kind, day, done, record }. */
export async function listEntries(db, spans, limit, { openOnly } = {}) {
    const selects = selections(db, openOnly).map(
        ({ kind, table, at, record, within, isDone }) =>
            `SELECT spans.key AS span, '${kind}' AS kind, ${Number(isDone)} AS isDone, ${at} AS at,
                createdAt, ${table}.id AS recordId, ${record} AS record
            FROM spans CROSS JOIN ${table} ON ${table}.rowid IN (
                SELECT rowid FROM ${within} ORDER BY ${at}, createdAt, id LIMIT ${limit})`,
    );
    const rows = await db.all(
        `WITH spans AS (SELECT key, value FROM json_each(?))
        ${selects.join(" UNION ALL ")} ORDER BY at, createdAt, recordId`,
        [JSON.stringify(spans)],
    );
    const lists = Object.fromEntries(Object.keys(spans).map((span) => [span, []]));
    for (const { span, kind, isDone, at, recordId, record } of rows) {
        const entry = { id: `${kind} ${recordId}`, kind, day: toDay(at), done: Boolean(isDone) };
        lists[span].push({ ...entry, record: JSON.parse(record) });
    }
    for (const list of Object.values(lists)) list.sort(compareEntries).splice(limit);
    return lists;
}

/** A day's first `limit` entries, in which each idea is a card. */
export async function listDay(db, day, limit) {
    const entries = (await listEntries(db, spansOfDays([day]), limit))[day];
    const ids = entries.map(({ record }) => record.id);
    const cards = await listCards(db, {
        where: `id ${IN_LIST}`,
        params: [JSON.stringify(ids)],
        orderBy: "id",
    });
    const byId = new Map(cards.map((card) => [card.id, card]));
    return entries.map((entry) => ({
        ...entry,
        record: byId.get(entry.record.id) ?? entry.record,
    }));
}

/** Puts an entry's { kind, record } on a day. Resolves with its `undo`, and any `note` to show. */
export function moveEntry(workspace, { kind, record: { id } }, day) {
    if (kind === "todo") return moveTodoToDay(workspace, id, day);
    const { table, field } = ENTRY_KINDS[kind];
    return writeUndoably(workspace, () => [{ table, id, payload: { [field]: day } }]);
}

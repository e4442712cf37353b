import dayjs from "dayjs";
import { STUCK_AFTER_DAYS } from "../../../../domain/calendar.js";
import { measureScript } from "../../../../domain/readTime.js";
import { countEntries, listEntries } from "../calendar/entries.js";
import { boundsOf } from "../calendar/periods.js";
import { IN_LIST } from "../database/database.js";
import { addDays, toDay } from "../days.js";
import { VERSION_TO_RECORD } from "../ideas/cards.js";

const OPEN_ONLY = { openOnly: true };
const DAYS_AHEAD = 7;

/** A to-do is late from its due time, and everything else from the next day. */
function spansAt(now) {
    const today = toDay(now);
    const [tomorrow, end] = [1, DAYS_AHEAD + 1].map((count) => addDays(today, count));
    const [midnight, instant] = [boundsOf(today)[1], new Date(now + 1).toISOString()];
    return {
        late: ["", today, "", instant],
        today: [today, tomorrow, instant, midnight],
        week: [tomorrow, end, midnight, boundsOf(end)[0]],
    };
}

/** Ideas long in a working stage with nothing due, which Late would list, and no date ahead. */
const stuckIdeas = (db, now) => [
    `ideas INDEXED BY ideas_undated WHERE account = ${db.account} AND deletedAt IS NULL
        AND nextDate IS NULL AND stage NOT IN ('idea', 'published') AND stageSince < ?
        AND max(coalesce(recordDate, ''), coalesce(publishDate, '')) < ?`,
    [dayjs(now).subtract(STUCK_AFTER_DAYS, "day").toISOString(), toDay(now)],
];

async function listStuck(db, now, limit) {
    const [ideas, params] = stuckIdeas(db, now);
    const rows = await db.all(
        `SELECT json_remove(data, '$.description') AS idea, stageSince FROM ${ideas}
        ORDER BY stageSince, id LIMIT ${limit}`,
        params,
    );
    return rows.map(({ idea, stageSince }) => {
        const record = JSON.parse(idea);
        const days = dayjs(now).diff(stageSince, "day");
        return { id: `stuck ${record.id}`, kind: "stuck", days, record };
    });
}

/** Gives each recording the `seconds` that its script takes to read. */
async function withReadTimes(db, entries) {
    const ids = entries.filter(({ kind }) => kind === "record").map(({ record }) => record.id);
    const scripts = await db.all(
        `SELECT ideas.id, versions.data FROM ideas CROSS JOIN versions
            ON versions.rowid = ${VERSION_TO_RECORD}
        WHERE ideas.account = ${db.account} AND ideas.id ${IN_LIST}`,
        [JSON.stringify(ids)],
    );
    const times = new Map(
        scripts.map(({ id, data }) => [`record ${id}`, measureScript(JSON.parse(data)).seconds]),
    );
    return entries.map((entry) => ({ ...entry, seconds: times.get(entry.id) }));
}

/** How many things are { late, today, week, stuck } at the time `now`. */
export async function countUpNext(db, now) {
    const [ideas, params] = stuckIdeas(db, now);
    const [{ late, today, week }, { stuck }] = await Promise.all([
        countEntries(db, spansAt(now), OPEN_ONLY),
        db.get(`SELECT count(*) AS stuck FROM ${ideas}`, params),
    ]);
    return { late: late.openCount, today: today.openCount, week: week.openCount, stuck };
}

/** The `counts`, and the first `limits[section]` entries of each section's list. */
export async function readUpNext(db, now, limits) {
    const spans = spansAt(now);
    const list = async (section) =>
        (await listEntries(db, { [section]: spans[section] }, limits[section], OPEN_ONLY))[section];
    const [today, late, week, stuck, counts] = await Promise.all([
        list("today").then((entries) => withReadTimes(db, entries)),
        list("late"),
        list("week"),
        listStuck(db, now, limits.stuck),
        countUpNext(db, now),
    ]);
    return { counts, lists: { late, today, week, stuck } };
}

import { hasScript } from "../../../../domain/prompter.js";
import { awaitsRecording } from "../../../../domain/team.js";
import { IN_LIST } from "../database/database.js";
import { LOCAL_EDIT } from "../database/writeEdits.js";

const marks = (db) => `FROM recordedMarks WHERE account = ${db.account}`;
const isMarked = (db) => `id IN (SELECT id ${marks(db)})`;
const isAwaited = (db) => `(awaited AND NOT ${isMarked(db)})`;

async function select(db, clauses, params) {
    const rows = await db.all(
        `SELECT data, ${isMarked(db)} AS marked FROM assignedIdeas
        WHERE account = ${db.account} ${clauses}`,
        params,
    );
    return rows.map(({ data, marked }) => ({
        ...JSON.parse(data),
        ...(marked && { recorded: true }),
    }));
}

/** The first ideas by recording date, with waiting marks shown as made. */
export const listAssigned = (db, { onlyAwaited, limit }) =>
    select(db, `${onlyAwaited ? `AND ${isAwaited(db)}` : ""} ORDER BY position LIMIT ${limit}`);

export const findAssigned = async (db, id) => (await select(db, "AND id = ?", [id]))[0] ?? null;

/** The earliest script that is still to be recorded, unless the held one still is. */
export async function nextToRecord(db, heldId) {
    const clauses = `AND hasScript AND ${isAwaited(db)} ORDER BY id IS ? DESC, position LIMIT 1`;
    return (await select(db, clauses, [heldId]))[0] ?? null;
}

/** The next script to record for the same owner on the same day, going round that day's ideas. */
export async function nextOnSameDay(db, { id, recordDate, ownerName }) {
    const clauses = `AND hasScript AND ${isAwaited(db)} AND id != ?
        AND data ->> 'recordDate' = ? AND data ->> 'ownerName' = ?
        ORDER BY position < (SELECT position FROM assignedIdeas
            WHERE account = ${db.account} AND id = ?), position LIMIT 1`;
    return (await select(db, clauses, [id, recordDate, ownerName, id]))[0] ?? null;
}

export const countAssigned = (db) =>
    db.get(
        `SELECT count(*) AS total, count(*) FILTER (WHERE ${isAwaited(db)}) AS awaited
        FROM assignedIdeas WHERE account = ${db.account}`,
    );

export async function replaceAssigned(db, ideas) {
    await db.run(`DELETE FROM assignedIdeas WHERE account = ${db.account}`);
    await db.put(
        "assignedIdeas",
        ideas.map((idea, position) => ({
            account: db.account,
            id: idea.id,
            position,
            awaited: Number(awaitsRecording(idea)),
            hasScript: Number(hasScript(idea.version)),
            data: JSON.stringify(idea),
        })),
    );
    db.touch("assignedIdeas");
}

function touchMarks(db) {
    db.touch("assignedIdeas");
    db.touch("changes");
}

export async function queueMark(db, id) {
    await db.put("recordedMarks", [{ account: db.account, id }]);
    touchMarks(db);
    db.touch(LOCAL_EDIT);
}

export const queuedMarks = async (db) =>
    (await db.all(`SELECT id ${marks(db)}`)).map(({ id }) => id);

export async function removeMarks(db, ids) {
    if (ids.length === 0) return;
    await db.run(`DELETE ${marks(db)} AND id ${IN_LIST}`, [JSON.stringify(ids)]);
    touchMarks(db);
}

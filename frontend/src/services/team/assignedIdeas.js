import { hasScript } from "../../../../domain/prompter.js";
import { awaitsRecording } from "../../../../domain/team.js";
import { IN_LIST } from "../database/database.js";
import { LOCAL_EDIT } from "../database/writeEdits.js";
import { readTeamState, saveTeamState } from "./teamState.js";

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

/** The ids of the scripts that are still to be recorded, earliest first. */
export async function listWaitingIds(db) {
    const rows = await db.all(
        `SELECT id FROM assignedIdeas
        WHERE account = ${db.account} AND hasScript AND ${isAwaited(db)} ORDER BY position`,
    );
    return rows.map(({ id }) => id);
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

async function storedOrder(db) {
    const sql = `SELECT id FROM assignedIdeas WHERE account = ${db.account} ORDER BY position`;
    return (await db.all(sql)).map(({ id }) => id);
}

async function arrange(db, order) {
    const ids = [JSON.stringify(order)];
    for (const idea of await select(db, `AND ${isMarked(db)} AND id NOT ${IN_LIST}`, ids))
        await loseMark(db, idea);
    await db.run(
        `DELETE FROM assignedIdeas WHERE account = ${db.account} AND id NOT ${IN_LIST}`,
        ids,
    );
    await db.run(
        `UPDATE assignedIdeas SET position = wanted.key FROM json_each(?) AS wanted
        WHERE account = ${db.account} AND assignedIdeas.id = wanted.value AND position != wanted.key`,
        ids,
    );
}

/** Takes the changed ideas, and the `order` of them all unless it is null. A 1.0 server sends all. */
export async function storeAssigned(db, { ideas, order = ideas.map(({ id }) => id) }) {
    if (order) await arrange(db, order);
    const positions = new Map((order ?? (await storedOrder(db))).map((id, index) => [id, index]));
    await db.put(
        "assignedIdeas",
        ideas.map((idea) => ({
            account: db.account,
            id: idea.id,
            position: positions.get(idea.id),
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

/** Keeps the title of an idea whose mark came too late, until the user has been told. */
export async function loseMark(db, { id, title }) {
    const { lostMarks = [] } = await readTeamState(db);
    await saveTeamState(db, { lostMarks: [...lostMarks, title] });
    await removeMarks(db, [id]);
}

/** Gives false if the idea has left this device since it was shown. */
export const queueMark = (workspace, idea) =>
    workspace.transact(async (db) => {
        if (!(await findAssigned(db, idea.id))) {
            await loseMark(db, idea);
            return false;
        }
        await db.put("recordedMarks", [{ account: db.account, id: idea.id }]);
        touchMarks(db);
        db.touch(LOCAL_EDIT);
        return true;
    });

export const queuedMarks = async (db) =>
    (await db.all(`SELECT id ${marks(db)}`)).map(({ id }) => id);

export async function removeMarks(db, ids) {
    if (ids.length === 0) return;
    await db.run(`DELETE ${marks(db)} AND id ${IN_LIST}`, [JSON.stringify(ids)]);
    touchMarks(db);
}

import { TABLE_NAMES } from "../../../../domain/tables.js";

/** Where a user's own work can be. */
export const WORK_TABLES = [...TABLE_NAMES, "drafts", "rejections"];

const STARTER_ROWS = {
    categories: "json_extract(data, '$.builtIn')",
    statuses: "json_extract(data, '$.builtInKey') IS NOT NULL",
};

/**
 * { members, teams, tag, startedWorkspace, displayName, lostMarks }, each absent until it is known.
 * `members` are the people whom this account invited, and `teams` those that it joined.
 */
export async function readTeamState(db) {
    const row = await db.get(`SELECT data FROM teamState WHERE account = ${db.account}`);
    return row ? JSON.parse(row.data) : {};
}

export async function saveTeamState(db, changes) {
    const before = await readTeamState(db);
    const data = JSON.stringify({ ...before, ...changes });
    if (data === JSON.stringify(before)) return;
    await db.put("teamState", [{ account: db.account, data }]);
    db.touch("teamState");
}

// Deleted records count, so that deleting the last idea does not take the owner's tabs away.
async function hasOwnRecords(db) {
    const tests = WORK_TABLES.map(
        (table) => `EXISTS (SELECT 1 FROM ${table}
            WHERE account = ${db.account} AND NOT coalesce(${STARTER_ROWS[table] ?? 0}, 0))`,
    );
    return Boolean((await db.get(`SELECT ${tests.join(" OR ")} AS found`)).found);
}

/** What decides which tabs this account gets. */
export async function readStanding(db) {
    const [{ teams, startedWorkspace }, hasRecords] = await Promise.all([
        readTeamState(db),
        hasOwnRecords(db),
    ]);
    return { teams, hasWorkspace: startedWorkspace || hasRecords, caughtUp: db.syncState.caughtUp };
}

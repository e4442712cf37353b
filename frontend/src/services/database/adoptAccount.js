import { TABLE_NAMES } from "../../../../domain/tables.js";
import { parseRecords } from "./records.js";
import { accountTables, eraseAccount } from "./workspace.js";

// A team does not come along: its memberships went with the account.
const LEFT_BEHIND = ["teamState", "assignedIdeas", "recordedMarks"];

const STARTER_KEYS = { categories: "builtIn", statuses: "builtInKey" };

/** Every account has its own starter items, so this gives [earlier id, our id] for each. */
async function pairStarters(db, earlier) {
    const pairs = [];
    for (const [table, key] of Object.entries(STARTER_KEYS)) {
        const startersOf = async (account) =>
            parseRecords(
                table,
                await db.all(`SELECT data FROM ${table} WHERE account = ${account}`),
            ).filter((record) => record[key]);
        const ours = await startersOf(db.account);
        for (const starter of await startersOf(earlier)) {
            const twin = ours.find((record) => record[key] === starter[key]);
            if (twin) pairs.push([starter.id, twin.id]);
        }
    }
    return pairs;
}

/** An id is a UUID, so wherever its text occurs, it means that record. */
async function replaceIds(db, table, rows, pairs) {
    const columns = await db.all("SELECT name FROM pragma_table_info(?) WHERE type = 'TEXT'", [
        table,
    ]);
    for (const { name } of columns) {
        for (const [from, to] of pairs) {
            await db.run(
                `UPDATE ${table} SET ${name} = replace(${name}, ?, ?) WHERE ${rows} AND instr(${name}, ?)`,
                [from, to, from],
            );
        }
    }
}

/** Makes an earlier account's records, queue, drafts and history this account's own. */
export async function adoptAccount(db, earlier) {
    const pairs = await pairStarters(db, earlier);
    const theirs = `account = ${earlier}`;
    const tables = (await accountTables(db)).filter((table) => !LEFT_BEHIND.includes(table));
    const queued = `position IN (SELECT position FROM changes WHERE ${theirs})`;
    await replaceIds(db, "changeBodies", queued, pairs);
    for (const table of tables) await replaceIds(db, table, theirs, pairs);
    // Where both hold a record, the earlier state is the one that the server may lack.
    for (const table of TABLE_NAMES) {
        await db.run(
            `DELETE FROM bases WHERE account = ${db.account} AND kind = ?
            AND id IN (SELECT id FROM ${table} WHERE ${theirs})`,
            [table],
        );
    }
    for (const table of tables) {
        await db.run(`UPDATE OR REPLACE ${table} SET account = ${db.account} WHERE ${theirs}`);
        db.touch(table);
    }
    await eraseAccount(db, earlier);
}

import { changeId } from "../../../../domain/changes.js";
import { changesToResend } from "../../../../domain/resend.js";
import { TABLE_NAMES } from "../../../../domain/tables.js";
import { enqueueChanges, forgetAcknowledgements } from "../database/changeQueue.js";
import { IN_LIST } from "../database/database.js";
import { findPulled } from "../database/keyedRows.js";
import { rebuildRecords } from "./overlay.js";
import { keepRejected } from "./rejections.js";

// After the server is restored from a backup, the device pulls from the start and sends back
// whatever it holds that the server lacks.

const RECORDS_PER_ROUND = 1000;
const COPY_LOST = {
    code: "restored",
    message: "The server lost its recent data, and this text with it.",
};

/** How many records the server has not yet shown that it holds. */
export const countUnconfirmed = async (db) =>
    (await db.get(`SELECT count(*) AS count FROM unconfirmed WHERE account = ${db.account}`)).count;

/** `lostCursor` is the last one that the device had of the history that the server has lost. */
export async function beginRecovery(db, lostCursor = db.syncState.receipt ?? db.syncState.cursor) {
    for (const table of TABLE_NAMES) {
        await db.run(
            `INSERT OR IGNORE INTO unconfirmed
            SELECT account, ?, id FROM ${table} WHERE account = ${db.account}`,
            [table],
        );
    }
    await forgetAcknowledgements(db);
    const { recovering, lostEpoch } = db.syncState;
    await db.saveSyncState({
        cursor: null,
        receipt: null,
        server: {},
        recovering: true,
        lostEpoch: recovering ? lostEpoch : lostCursor?.split(".")[0],
    });
}

/** Queues what the server lacks of these records, and returns their last pulled states. */
async function resend(db, table, ids, serverRecords) {
    const confirmed = await db.all(
        `DELETE FROM unconfirmed WHERE account = ${db.account} AND kind = ? AND id ${IN_LIST}
        RETURNING id`,
        [table, JSON.stringify(ids)],
    );
    const ourIds = confirmed.map(({ id }) => id);
    const ours = [...(await findPulled(db, table, ourIds)).values()].filter(Boolean);
    const resentFrom = db.syncState.lostEpoch;
    const changes = ours
        .flatMap((record) => changesToResend(table, record, serverRecords.get(record.id)))
        .map((change) => ({ id: changeId(db.clock(), db.newId()), ...change, resentFrom }));
    await enqueueChanges(db, changes, { first: true });
    return ours;
}

export const resendNewer = (db, table, pulled) => resend(db, table, [...pulled.keys()], pulled);

export async function resendMissing(db, table) {
    for (;;) {
        const rows = await db.all(
            `SELECT id FROM unconfirmed WHERE account = ${db.account} AND kind = ?
            LIMIT ${RECORDS_PER_ROUND}`,
            [table],
        );
        if (rows.length === 0) return;
        const ids = rows.map(({ id }) => id);
        const missing = await resend(db, table, ids, new Map());
        // Only the server makes conflict copies, so these cannot be sent back.
        for (const copy of table === "conflicts" ? missing : []) {
            if (!copy.deletedAt)
                await keepRejected(db, table, copy.id, { text: copy.text }, COPY_LOST);
        }
        await rebuildRecords(db, table, new Map(missing.map(({ id }) => [id, null])));
    }
}

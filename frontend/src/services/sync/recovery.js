import { changeId, changesToResend } from "../../../../domain/changes.js";
import { TABLE_NAMES } from "../../../../domain/tables.js";
import { enqueueChanges, forgetAcknowledgements } from "../database/changeQueue.js";
import { IN_LIST } from "../database/database.js";
import { bases } from "../database/keyedRows.js";
import { findRecords } from "../database/records.js";
import { rebuildRecords } from "./overlay.js";
import { keepRejected } from "./storeResults.js";

// After the server is restored from a backup, the device pulls from the start and sends back
// whatever it holds that the server lacks.

const RECORDS_PER_ROUND = 1000;
const COPY_LOST = {
    code: "restored",
    message: "The server was restored from a backup that does not have this text.",
};

export async function beginRecovery(db) {
    for (const table of TABLE_NAMES) {
        await db.run(
            `INSERT OR IGNORE INTO unconfirmed
            SELECT account, ?, id FROM ${table} WHERE account = ${db.account}`,
            [table],
        );
    }
    await forgetAcknowledgements(db);
    await db.saveSyncState({ cursor: null, recovering: true });
}

/** Queues what the server lacks of these records, and returns their last pulled states. */
async function resend(db, table, ids, serverRecords) {
    const confirmed = await db.all(
        `DELETE FROM unconfirmed WHERE account = ${db.account} AND kind = ? AND id ${IN_LIST}
        RETURNING id`,
        [table, JSON.stringify(ids)],
    );
    const ourIds = confirmed.map(({ id }) => id);
    const states = new Map([
        ...(await findRecords(db, table, ourIds)),
        ...(await bases.find(db, table, ourIds)),
    ]);
    const ours = [...states.values()].filter(Boolean);
    const changes = ours
        .flatMap((record) => changesToResend(table, record, serverRecords.get(record.id)))
        .map((change) => ({ id: changeId(db.clock(), db.newId()), ...change }));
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

import { RESTORABLE_TABLES } from "../../../../domain/writtenText.js";

const owned = (db) => `FROM deleteNotices WHERE account = ${db.account}`;

/** Notes that these records were deleted by a device that had not seen all their text. */
export async function noteDeletedText(db, kind, records) {
    if (records.length === 0) return;
    const rows = records.map(({ id }) => ({ account: db.account, kind, id }));
    await db.put("deleteNotices", rows);
    db.touch("deleteNotices");
}

/** The noted records that are still in Recently deleted: [{ table, id }]. */
export const listDeleteNotices = (workspace) =>
    workspace.read((db) =>
        db.all(
            RESTORABLE_TABLES.map(
                (table) => `SELECT kind AS "table", id ${owned(db)} AND kind = '${table}' AND EXISTS
                (SELECT 1 FROM ${table} WHERE account = ${db.account} AND id = deleteNotices.id
                AND deletedAt IS NOT NULL AND data ->> 'purged' IS NULL)`,
            ).join(" UNION ALL "),
        ),
    );

export const dismissDeleteNotices = (workspace) =>
    workspace.transact(async (db) => {
        await db.run(`DELETE ${owned(db)}`);
        db.touch("deleteNotices");
    });

import { renumberAround } from "../campaigns/priorities.js";
import { findRecord } from "../database/records.js";
import { writeEdits } from "../database/writeEdits.js";

/** Deleted ideas, and deleted versions of live ideas, latest first. */
export const listDeleted = (db, limit) =>
    db.all(
        `SELECT 'ideas' AS "table", id, deletedAt, data ->> 'title' AS title, NULL AS format, NULL AS hook
        FROM ideas WHERE account = ${db.account} AND deletedAt > '' AND stage IS NOT NULL
        UNION ALL
        SELECT 'versions', versions.id, versions.deletedAt, ideas.data ->> 'title',
            versions.data ->> 'format', versions.data ->> 'hook'
        FROM versions CROSS JOIN ideas ON ideas.account = versions.account AND ideas.id = ideaId
        WHERE versions.account = ${db.account} AND versions.deletedAt > '' AND ideas.deletedAt IS NULL
        ORDER BY deletedAt DESC LIMIT ${limit}`,
    );

/** The edit that makes a restored version the chosen one again, unless another has been chosen since. */
async function choiceToRestore(db, versionId) {
    const { ideaId, wasChosen } = await findRecord(db, "versions", versionId);
    const { chosenVersionId } = await findRecord(db, "ideas", ideaId);
    const applies = chosenVersionId ? chosenVersionId === versionId : wasChosen;
    return applies ? [{ table: "ideas", id: ideaId, payload: { chosenVersionId: versionId } }] : [];
}

export const deleteRecord = (workspace, table, id) =>
    workspace.transact(async (db) => {
        await writeEdits(db, [{ table, id, op: "delete" }]);
        if (table === "ideas") await renumberAround(db, id);
    });

export const restoreRecord = (workspace, table, id) =>
    workspace.transact(async (db) => {
        const choice = table === "versions" ? await choiceToRestore(db, id) : [];
        await writeEdits(db, [{ table, id, payload: {} }, ...choice]);
        if (table === "ideas") await renumberAround(db, id);
    });

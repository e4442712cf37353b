import { renumberAround } from "../campaigns/priorities.js";
import { findRecord } from "../database/records.js";
import { writeEdits } from "../database/writeEdits.js";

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

export const deleteForever = (workspace, table, id) =>
    workspace.write([{ table, id, op: "purge" }]);

import { FORMATS } from "../../../../domain/formats.js";
import { titleWithSuffix } from "../../../../domain/ideas.js";
import { findRecord } from "../database/records.js";
import { writeEdits } from "../database/writeEdits.js";

export const listVersions = (workspace, ideaId) =>
    workspace.list("versions", {
        where: "ideaId = ?",
        params: [ideaId],
        orderBy: "createdAt, id",
    });

/** Makes a new idea whose chosen version is a copy of this one, and resolves with its id. */
export const branchIdea = (workspace, version) =>
    workspace.transact(async (db) => {
        const { title, description, categoryId } = await findRecord(db, "ideas", version.ideaId);
        const [ideaId, chosenVersionId] = [db.newId(), db.newId()];
        const idea = {
            title: titleWithSuffix(title, ` (${FORMATS[version.format].name})`),
            description,
            categoryId,
            stage: "scripting",
            chosenVersionId,
        };
        await writeEdits(db, [
            { table: "ideas", id: ideaId, payload: idea },
            { table: "versions", id: chosenVersionId, payload: { ...version, ideaId } },
        ]);
        return ideaId;
    });

/** Puts earlier texts back, keeping the ones that they replace in the history. */
export const restoreTexts = (workspace, id, texts) =>
    workspace.write([{ table: "versions", id, payload: texts, keepEarlierText: true }]);

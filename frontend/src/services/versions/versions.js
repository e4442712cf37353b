import { titleWithSuffix } from "../../../../domain/ideas.js";
import { copyName, versionName } from "../../../../domain/versions.js";
import { findRecord } from "../database/records.js";
import { writeEdits } from "../database/writeEdits.js";
import { setOnIdeas } from "../ideas/bulkEdit.js";

export const listVersions = (workspace, ideaId) =>
    workspace.list("versions", {
        where: "ideaId = ?",
        params: [ideaId],
        orderBy: "createdAt, id",
    });

/** Copies a version into a format, and resolves with the copy's id. */
export const duplicateVersion = (workspace, version, format) =>
    workspace.create("versions", { ...version, format, name: copyName(version) });

/** Moves an idea on to Scripting, and resolves with the change. */
export const startScripting = (workspace, ideaId) =>
    setOnIdeas(workspace, [ideaId], { stage: "scripting" });

/** Makes a new idea whose chosen version is a copy of this one, and resolves with its id. */
export const branchIdea = (workspace, version) =>
    workspace.transact(async (db) => {
        const { title, description, categoryId } = await findRecord(db, "ideas", version.ideaId);
        const [ideaId, chosenVersionId] = [db.newId(), db.newId()];
        const idea = {
            title: titleWithSuffix(title, ` (${versionName(version)})`),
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

export const chooseVersion = (workspace, ideaId, chosenVersionId) =>
    workspace.update("ideas", ideaId, { chosenVersionId });

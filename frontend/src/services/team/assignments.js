import { versionToRecord } from "../../../../domain/ideas.js";
import { assignmentGaps } from "../../../../domain/team.js";
import { IN_LIST } from "../database/database.js";
import { findRecords } from "../database/records.js";

/** For each of the owner's ideas: its id, its gaps, and the version that would be recorded. */
export async function reviewAssignments(db, ids) {
    const versions = new Map(ids.map((id) => [id, []]));
    const rows = await db.all(
        `SELECT id, ideaId, createdAt FROM versions
        WHERE account = ${db.account} AND deletedAt IS NULL AND ideaId ${IN_LIST}`,
        [JSON.stringify(ids)],
    );
    for (const version of rows) versions.get(version.ideaId).push(version);
    return [...(await findRecords(db, "ideas", ids)).values()]
        .filter((idea) => !idea.deletedAt)
        .map((idea) => ({
            id: idea.id,
            versionId: versionToRecord(idea, versions.get(idea.id))?.id,
            ...assignmentGaps(idea, versions.get(idea.id)),
        }));
}

import { postOnPublishing } from "../../../../domain/posts.js";
import { hasReached } from "../../../../domain/stages.js";
import { IN_LIST } from "../database/database.js";
import { findRecord, findRecords, listRecords } from "../database/records.js";
import { writeUndoably } from "../database/undoable.js";

async function recordedSwitch(db) {
    const statuses = await listRecords(db, "statuses");
    const status = statuses.find(({ builtInKey }) => builtInKey === "recorded");
    return status ? { statusIds: { [status.id]: true } } : {};
}

const ideaEdit = (id, payload) => ({ table: "ideas", id, payload });

async function postEdits(db, ideaIds, publishing) {
    const ideas = await findRecords(db, "ideas", ideaIds);
    const posts = await listRecords(db, "posts", {
        where: `ideaId ${IN_LIST}`,
        params: [JSON.stringify(ideaIds)],
    });
    return posts.flatMap((post) => {
        const payload = postOnPublishing(post, ideas.get(post.ideaId), publishing);
        return payload ? [{ table: "posts", id: post.id, payload }] : [];
    });
}

/**
 * Moves ideas to a stage with what the move brings: the `recordedStatus`, or a `publishDate` with
 * the `publishUrl` and the ids of the posts that `wentOut`. Resolves with the change (see
 * writeUndoably), whose Undo covers an `earlier` one.
 */
export function moveIdeas(workspace, ids, stage, brought = {}, earlier) {
    const { recordedStatus, wentOut, ...fields } = brought;
    async function plan(db) {
        const payload = { stage, ...fields, ...(recordedStatus && (await recordedSwitch(db))) };
        const posts = "publishDate" in fields ? await postEdits(db, ids, brought) : [];
        return [...ids.map((id) => ideaEdit(id, payload)), ...posts];
    }
    return writeUndoably(workspace, plan, earlier);
}

/** Sets the recorded status, and the stage unless the idea is past it. Resolves with the change. */
export const markRecorded = (workspace, id) =>
    writeUndoably(workspace, async (db) => {
        const { stage } = await findRecord(db, "ideas", id);
        const move = hasReached(stage, "recorded") ? {} : { stage: "recorded" };
        return [ideaEdit(id, { ...move, ...(await recordedSwitch(db)) })];
    });

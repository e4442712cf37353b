import { difference } from "../../../../domain/changes.js";
import { withPayload } from "../../../../domain/records.js";
import { findRecords } from "../database/records.js";
import { writeEdits } from "../database/writeEdits.js";

/**
 * Sets fields on several ideas, and resolves with a function that puts them back. `payload` is the
 * same for all, or a function of the idea.
 */
export async function setOnIdeas(workspace, ids, payload) {
    const payloadFor = typeof payload === "function" ? payload : () => payload;
    const undoEdits = await workspace.transact(async (db) => {
        const ideas = [...(await findRecords(db, "ideas", ids)).values()];
        const pairs = ideas
            .filter((idea) => !idea.deletedAt)
            .map((idea) => [idea, withPayload("ideas", idea, payloadFor(idea))]);
        const editsBetween = (list) =>
            list
                .map(([from, to]) => ({
                    table: "ideas",
                    id: from.id,
                    payload: difference("ideas", to, from),
                }))
                .filter((edit) => Object.keys(edit.payload).length > 0);
        await writeEdits(db, editsBetween(pairs));
        return editsBetween(pairs.map(([before, after]) => [after, before]));
    });
    return () => workspace.write(undoEdits);
}

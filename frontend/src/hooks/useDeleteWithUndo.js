import { attempt, offerUndo } from "../context/attempt.js";
import { confirm } from "../context/usePrompts.js";
import { restoreRecord } from "../services/ideas/deleted.js";
import { useWorkspace } from "./useSession.js";

/** Asks, deletes what an editor holds, and offers Undo. `leave` runs once the answer is yes. */
export function useDeleteWithUndo(editor, leave) {
    const workspace = useWorkspace();
    const { table, id } = editor;

    return async ({ title, message, done }) => {
        const { record, status } = await editor.flush();
        if (status === "new") return leave();
        const question = record
            ? { title, message }
            : { title: "Delete this draft?", message: "It exists only on this device." };
        if (!(await confirm({ ...question, icon: "trash", tone: "error", confirmLabel: "Delete" })))
            return;
        leave();
        await editor.discard();
        if (record && (await attempt(() => workspace.remove(table, id)))) {
            offerUndo(done, () => restoreRecord(workspace, table, id));
        }
    };
}

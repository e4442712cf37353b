import { attempt, offerUndo } from "../../context/attempt.js";
import { confirmDelete } from "../../context/usePrompts.js";
import { useWorkspace } from "../../hooks/useSession.js";
import { deleteRecord, restoreRecord } from "../../services/ideas/deleted.js";
import { goBack } from "../shared/goBack.js";

/** Asks, leaves the screen, deletes what its editor holds, and offers Undo. */
export function useDeleteWithUndo(editor) {
    const workspace = useWorkspace();
    const { table, id } = editor;

    return async ({ title, message, done }) => {
        const { record, status } = await editor.flush();
        if (status === "new") return goBack();
        const loss = status === "saved" ? "" : " The changes that could not be saved will be lost.";
        const question = record
            ? { title, message: message + loss }
            : { title: "Delete this draft?", message: "It exists only on this device." };
        if (!(await confirmDelete(question))) return;
        goBack();
        await editor.discard();
        if (record && (await attempt(() => deleteRecord(workspace, table, id)))) {
            offerUndo(done, () => restoreRecord(workspace, table, id));
        }
    };
}

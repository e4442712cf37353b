import { router } from "expo-router";
import { TABLES } from "../../../../domain/tables.js";
import { useConflicts } from "../../hooks/useConflicts.js";
import { useEditorState } from "../../hooks/useEditor.js";
import { Notice } from "../shared/Notice.js";

/** Tells of a failed save, a delete on another device, and text that two devices changed. */
export function EditorNotices({ editor }) {
    const error = useEditorState(editor, (state) => state.error);
    const deleted = useEditorState(editor, ({ record }) =>
        Boolean(record?.deletedAt && !record.purged),
    );
    const purged = useEditorState(editor, ({ record }) => Boolean(record?.purged));
    const conflicted = useConflicts(editor.id)?.length > 0;
    const { noun } = TABLES[editor.table];

    return (
        <>
            {error && (
                <Notice
                    tone="error"
                    message={`${error.message} Your text is still here, and is saved as soon as there is room.`}
                />
            )}
            {deleted && (
                <Notice
                    tone="warning"
                    message={`This ${noun} was deleted.`}
                    action={{ label: "Restore", onPress: () => editor.set({}) }}
                />
            )}
            {purged && <Notice tone="warning" message={`This ${noun} was deleted forever.`} />}
            {conflicted && (
                <Notice
                    tone="warning"
                    message="Two devices changed the same text. Both texts are kept."
                    action={{
                        label: "Review",
                        onPress: () =>
                            router.push({ pathname: "/conflicts", params: { id: editor.id } }),
                    }}
                />
            )}
        </>
    );
}

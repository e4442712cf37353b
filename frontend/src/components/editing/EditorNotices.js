import { router } from "expo-router";
import { View } from "react-native";
import { editedParent, parentTable } from "../../../../domain/relations.js";
import { TABLES, typedFields } from "../../../../domain/tables.js";
import { attempt } from "../../context/attempt.js";
import { useAnnouncement } from "../../hooks/useAnnouncement.js";
import { useConflicts } from "../../hooks/useConflicts.js";
import { useEditorState } from "../../hooks/useEditor.js";
import { useRecord } from "../../hooks/useLocalQuery.js";
import { useWorkspace } from "../../hooks/useSession.js";
import { explain } from "../../services/explain.js";
import { restoreRecord } from "../../services/ideas/deleted.js";
import { savePurgedAsIdea } from "../../services/sync/rejections.js";
import { Button } from "../shared/Button.js";
import { Column } from "../shared/Column.js";
import { Text } from "../shared/Text.js";
import { ToneIcon } from "../shared/ToneIcon.js";

/** One line across the screen, slim enough to stay while the keyboard is open. */
function Line({ tone = "warning", message, action }) {
    useAnnouncement(message);
    return (
        <View className="border-b border-divider bg-raised">
            <Column className="min-h-11 flex-row items-center gap-2 pl-4 pr-2">
                <View
                    role={tone === "error" ? "alert" : "status"}
                    className="flex-1 flex-row items-center gap-2 py-2"
                >
                    <ToneIcon tone={tone} />
                    <Text variant="supporting" tone="primary" className="flex-1">
                        {message}
                    </Text>
                </View>
                {action && <Button variant="text" className="max-w-[40%]" {...action} />}
            </Column>
        </View>
    );
}

const fateOf = (record) => (record?.purged && "purged") || (record?.deletedAt && "deleted") || null;

/** Tells that the record is gone or, given the [table, id] of a `parent` that is, why. */
function Gone({ editor, fate, parent }) {
    const workspace = useWorkspace();
    const [table, id] = parent ?? [editor.table, editor.id];
    const { noun } = TABLES[editor.table];
    const subject = parent ? `This ${noun}'s ${TABLES[table].noun}` : `This ${noun}`;

    if (fate === "deleted") {
        const restore = () => attempt(() => restoreRecord(workspace, table, id));
        const action = { label: "Restore", onPress: restore };
        return <Line message={`${subject} was deleted.`} action={action} />;
    }
    async function saveAsIdea() {
        await editor.flush();
        const ideaId = await savePurgedAsIdea(
            workspace,
            editor.table,
            editor.id,
            editor.storable(),
        );
        router.replace(`/idea/${ideaId}`);
    }
    const hasText = typedFields(editor.table).some((field) => editor.getState().values[field]);
    const action = { label: "Save as a new idea", onPress: () => attempt(saveAsIdea) };
    return <Line message={`${subject} was deleted forever.`} action={hasText && action} />;
}

/** A child goes with its parent, so the parent's fate is told first. */
function GoneWithParent({ editor, fate, parent }) {
    const parentFate = fateOf(useRecord(...parent));
    if (parentFate && (fate !== "purged" || parentFate === "purged"))
        return <Gone editor={editor} fate={parentFate} parent={parent} />;
    return fate && <Gone editor={editor} fate={fate} />;
}

/** Tells of a failed save, a delete on another device, and text that two devices changed. */
export function EditorNotices({ editor }) {
    const { table, id } = editor;
    const error = useEditorState(editor, (state) => state.error);
    const fate = useEditorState(editor, ({ record }) => fateOf(record));
    const parentId = useEditorState(editor, ({ values }) => editedParent(table, values)?.[1]);
    const conflicted = useConflicts(id)?.length > 0;

    return (
        <>
            {error && (
                <Line
                    tone="error"
                    message={`${explain(error)} Your text is still here, and saving is tried again.`}
                />
            )}
            {parentId ? (
                <GoneWithParent
                    editor={editor}
                    fate={fate}
                    parent={[parentTable(table), parentId]}
                />
            ) : (
                fate && <Gone editor={editor} fate={fate} />
            )}
            {conflicted && (
                <Line
                    message="Two devices changed the same text. Both texts are kept."
                    action={{
                        label: "Review",
                        onPress: () => router.push({ pathname: "/conflicts", params: { id } }),
                    }}
                />
            )}
        </>
    );
}

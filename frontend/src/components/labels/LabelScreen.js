import { useEffect, useEffectEvent, useState } from "react";
import { countOf, isBlank } from "../../../../domain/text.js";
import { attempt } from "../../context/attempt.js";
import { confirmDelete } from "../../context/usePrompts.js";
import { showToast } from "../../context/useToast.js";
import { useEditorState } from "../../hooks/useEditor.js";
import { totalOf } from "../../hooks/useIdeaCounts.js";
import { useWorkspace } from "../../hooks/useSession.js";
import { countIdeasBy } from "../../services/ideas/cards.js";
import { deleteLabel } from "../../services/labels/labels.js";
import { EditorRoute } from "../editing/EditorRoute.js";
import { MissingRecord } from "../editing/MissingRecord.js";
import { SaveStatus } from "../editing/SaveStatus.js";
import { Button } from "../shared/Button.js";
import { CheckRow } from "../shared/CheckRow.js";
import { goBack } from "../shared/goBack.js";
import { InnerScreen } from "../shared/InnerScreen.js";
import { ErrorNotice } from "../shared/Notice.js";
import { RowGroup } from "../shared/RowGroup.js";
import { Section } from "../shared/Section.js";
import { Text } from "../shared/Text.js";
import { TextField } from "../shared/TextField.js";
import { LabelPreview } from "./LabelPreview.js";
import { LookFields } from "./LookFields.js";
import { useRenaming } from "./useRenaming.js";

function DeleteButton({ kind, label: { id, name }, onConfirmed }) {
    const workspace = useWorkspace();

    async function askToDelete() {
        const count = totalOf(await countIdeasBy(workspace, "stage", kind.carrying(id)));
        const effect = count > 0 ? kind.whenDeleted(countOf(count, "idea")) : "No idea has it.";
        const confirmed = await confirmDelete({
            title: `Delete “${name}”?`,
            message: `${effect} This cannot be undone.`,
        });
        if (!confirmed) return;
        onConfirmed();
        await deleteLabel(workspace, kind.table, id);
        showToast({ message: `“${name}” deleted` });
    }

    return (
        <Button
            variant="danger"
            icon="trash-outline"
            label={`Delete ${kind.noun}`}
            onPress={() => attempt(askToDelete)}
        />
    );
}

function LabelForm({ kind, editor, deleting, onDeleting }) {
    const { values: label, error } = useEditorState(editor, (state) => state);
    const { field: name, abandon } = useRenaming(kind, editor);
    const [invalidColor, setInvalidColor] = useState(false);

    const onLeft = useEffectEvent(() => {
        if (!invalidColor || deleting) return;
        const message = `That hex code is not a colour. It stays ${label.color}.`;
        showToast({ tone: "warning", message });
    });
    useEffect(() => () => onLeft(), []);

    function leaveToDelete() {
        abandon();
        onDeleting();
        goBack();
    }

    return (
        <InnerScreen
            scroll
            title={`Edit ${kind.noun}`}
            headerRight={
                name.error || invalidColor ? (
                    <Text variant="meta" tone="warning" className="px-2">
                        Not saved
                    </Text>
                ) : (
                    <SaveStatus editor={editor} />
                )
            }
            footer={
                !label.builtInKey && (
                    <DeleteButton kind={kind} label={label} onConfirmed={leaveToDelete} />
                )
            }
        >
            {error && !error.field && <ErrorNotice error={error} />}
            <Section small title="Preview">
                <LabelPreview
                    kind={kind}
                    label={isBlank(name.value) ? label : { ...label, name: name.value }}
                />
            </Section>
            <TextField label="Name" enterKeyHint="done" {...name} />
            <LookFields
                kind={kind}
                label={label}
                onChange={editor.set}
                onInvalidColor={setInvalidColor}
            />
            <RowGroup>
                <CheckRow
                    icon="eye-off-outline"
                    label="Hidden"
                    detail={kind.whenHidden}
                    checked={label.hidden}
                    onPress={() => editor.set({ hidden: !label.hidden })}
                />
            </RowGroup>
            {Boolean(label.builtInKey) && (
                <Text variant="supporting" tone="muted">
                    A built-in status can be hidden, but not deleted.
                </Text>
            )}
        </InnerScreen>
    );
}

function LoadedLabel({ kind, editor }) {
    const gone = useEditorState(editor, ({ record }) => !record || Boolean(record.deletedAt));
    const [deleting, setDeleting] = useState(false);
    if (gone && !deleting) return <MissingRecord title={`Edit ${kind.noun}`} />;
    return (
        <LabelForm
            kind={kind}
            editor={editor}
            deleting={deleting}
            onDeleting={() => setDeleting(true)}
        />
    );
}

/** The editor of a category or status, which saves as it changes. */
export function LabelScreen({ kind }) {
    return (
        <EditorRoute table={kind.table} title={`Edit ${kind.noun}`}>
            {(editor) => <LoadedLabel kind={kind} editor={editor} />}
        </EditorRoute>
    );
}

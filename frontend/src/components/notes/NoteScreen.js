import { useState } from "react";
import { titleFrom } from "../../../../domain/ideas.js";
import { DAYS_UNTIL_PURGE } from "../../../../domain/limits.js";
import { isBlank } from "../../../../domain/text.js";
import { attempt } from "../../context/attempt.js";
import { choose } from "../../context/usePrompts.js";
import { showToast } from "../../context/useToast.js";
import { useStartsUnsaved } from "../../hooks/useEditor.js";
import { useEditorForm } from "../../hooks/useEditorForm.js";
import { useWorkspace } from "../../hooks/useSession.js";
import { createIdeaFromNote, findIdeaFromNote } from "../../services/notes/notes.js";
import { EditorField } from "../editing/EditorField.js";
import { EditorScreen } from "../editing/EditorScreen.js";
import { RecordRoute } from "../editing/RecordRoute.js";
import { useDeleteWithUndo } from "../editing/useDeleteWithUndo.js";
import { openIdea } from "../ideas/openIdea.js";
import { Button } from "../shared/Button.js";

const askAbout = ({ title }) =>
    choose({
        title: "This note is already an idea",
        message: `It became “${title}”.`,
        options: [
            { value: "open", icon: "open-outline", label: "Open that idea" },
            { value: "another", icon: "add", label: "Make another idea" },
        ],
    });

function NoteForm({ editor }) {
    const workspace = useWorkspace();
    const form = useEditorForm(editor);
    const askToDelete = useDeleteWithUndo(editor);
    const startsUnsaved = useStartsUnsaved(editor);
    const [converting, setConverting] = useState(false);

    async function convert() {
        const { text } = editor.getState().values;
        if (isBlank(text)) return form.validateField("text", "change");
        setConverting(true);
        await attempt(async () => {
            const { record } = await editor.flush();
            const earlier = record && (await findIdeaFromNote(workspace, record));
            const wanted = earlier ? await askAbout(earlier) : "another";
            if (wanted === "open") openIdea(earlier);
            if (wanted !== "another") return;
            openIdea({ id: await createIdeaFromNote(workspace, text) });
            showToast({ message: "Idea created. The note is kept." });
        });
        setConverting(false);
    }
    const remove = () =>
        askToDelete({
            title: "Delete this note?",
            message: `“${titleFrom(editor.getState().record?.text ?? "")}” will stay in Recently deleted for ${DAYS_UNTIL_PURGE} days.`,
            done: "Note deleted",
        });

    return (
        <EditorScreen
            title="Note"
            editor={editor}
            onDelete={remove}
            footer={
                <Button
                    variant="outlined"
                    icon="bulb-outline"
                    label="Convert to idea"
                    busy={converting}
                    onPress={convert}
                />
            }
        >
            <EditorField
                editor={editor}
                form={form}
                name="text"
                label="Note"
                placeholder="A loose idea, a line, a link"
                minHeight={240}
                autoFocus={startsUnsaved}
            />
        </EditorScreen>
    );
}

export function NoteScreen() {
    return <RecordRoute table="notes" title="Note" Form={NoteForm} />;
}

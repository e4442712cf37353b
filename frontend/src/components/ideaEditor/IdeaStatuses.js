import { useEditorValue } from "../../hooks/useEditor.js";
import { StatusPicker } from "../ideas/StatusPicker.js";
import { Section } from "../shared/Section.js";

export function IdeaStatuses({ editor }) {
    return (
        <Section small title="Statuses">
            <StatusPicker statusIds={useEditorValue(editor, "statusIds")} onChange={editor.set} />
        </Section>
    );
}

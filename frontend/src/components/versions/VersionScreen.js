import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { DEFAULT_FORMAT, FORMATS } from "../../../../domain/formats.js";
import { fieldError } from "../../../../domain/records.js";
import { useEditor, useEditorValue } from "../../hooks/useEditor.js";
import { useEditorForm } from "../../hooks/useEditorForm.js";
import { EditorField } from "../editing/EditorField.js";
import { EditorNotices } from "../editing/EditorNotices.js";
import { MissingRecord } from "../editing/MissingRecord.js";
import { SaveStatus } from "../editing/SaveStatus.js";
import { ChoiceChips } from "../shared/ChoiceChips.js";
import { InnerScreen } from "../shared/InnerScreen.js";
import { ReadTimeMeter } from "./ReadTimeMeter.js";
import { VersionActions } from "./VersionActions.js";

const FORMAT_OPTIONS = Object.entries(FORMATS).map(([format, { name }]) => [format, name]);

function VersionForm({ editor }) {
    const form = useEditorForm(editor);
    const format = useEditorValue(editor, "format");
    const [startsUnsaved] = useState(editor.getState().record === null);
    const field = { editor, form };

    return (
        <InnerScreen
            scroll
            title="Version"
            headerRight={
                <>
                    <SaveStatus editor={editor} />
                    <VersionActions editor={editor} />
                </>
            }
            footer={<ReadTimeMeter editor={editor} />}
        >
            <EditorNotices editor={editor} />
            <ChoiceChips
                label="Format"
                options={FORMAT_OPTIONS}
                value={format}
                onChange={(value) => editor.set({ format: value })}
            />
            <EditorField
                {...field}
                name="hook"
                label="Hook"
                placeholder="The first line they hear"
                autoFocus={startsUnsaved}
            />
            <EditorField
                {...field}
                name="body"
                label="Script"
                placeholder="Cues in [square brackets] are not timed"
                minHeight={300}
            />
            <EditorField {...field} name="whyItWorks" label="Why it works" minHeight={72} />
        </InnerScreen>
    );
}

function Version({ id, ideaId }) {
    const editor = useEditor("versions", id, { ideaId, format: DEFAULT_FORMAT });
    if (!editor) return <InnerScreen title="Version" />;
    const hasIdea = !fieldError("versions", "ideaId", editor.getState().values.ideaId);
    return hasIdea ? <VersionForm editor={editor} /> : <MissingRecord title="Version" />;
}

export function VersionScreen() {
    const { id, ideaId } = useLocalSearchParams();
    return <Version key={id} id={id} ideaId={ideaId} />;
}

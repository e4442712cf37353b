import { useLocalSearchParams } from "expo-router";
import { DEFAULT_FORMAT, FORMATS } from "../../../../domain/formats.js";
import { fieldError } from "../../../../domain/records.js";
import { useEditorValue, useStartsUnsaved } from "../../hooks/useEditor.js";
import { useEditorForm } from "../../hooks/useEditorForm.js";
import { EditorField } from "../editing/EditorField.js";
import { EditorRoute } from "../editing/EditorRoute.js";
import { EditorScreen } from "../editing/EditorScreen.js";
import { MissingRecord } from "../editing/MissingRecord.js";
import { ChoiceChips } from "../shared/ChoiceChips.js";
import { ReadTimeMeter } from "./ReadTimeMeter.js";
import { VersionActions } from "./VersionActions.js";

const FORMAT_OPTIONS = Object.entries(FORMATS).map(([format, { name }]) => [format, name]);

function VersionForm({ editor }) {
    const form = useEditorForm(editor);
    const format = useEditorValue(editor, "format");
    const startsUnsaved = useStartsUnsaved(editor);
    const field = { editor, form };

    return (
        <EditorScreen
            title="Version"
            editor={editor}
            actions={<VersionActions editor={editor} />}
            footer={<ReadTimeMeter editor={editor} />}
        >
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
        </EditorScreen>
    );
}

const hasIdea = (editor) => !fieldError("versions", "ideaId", editor.getState().values.ideaId);

export function VersionScreen() {
    const { ideaId } = useLocalSearchParams();
    return (
        <EditorRoute table="versions" title="Version" initial={{ ideaId, format: DEFAULT_FORMAT }}>
            {(editor) =>
                hasIdea(editor) ? (
                    <VersionForm editor={editor} />
                ) : (
                    <MissingRecord title="Version" />
                )
            }
        </EditorRoute>
    );
}

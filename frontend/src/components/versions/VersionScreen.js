import { useLocalSearchParams } from "expo-router";
import { useRef, useState } from "react";
import { FORMATS } from "../../../../domain/formats.js";
import { fieldError } from "../../../../domain/records.js";
import { sectionsOf } from "../../../../domain/script/outline.js";
import { createScriptReader } from "../../../../domain/script/reader.js";
import { usePreferences } from "../../context/usePreferences.js";
import { useEditorValue } from "../../hooks/useEditor.js";
import { useEditorForm } from "../../hooks/useEditorForm.js";
import { EditorRoute } from "../editing/EditorRoute.js";
import { EditorScreen } from "../editing/EditorScreen.js";
import { MissingRecord } from "../editing/MissingRecord.js";
import { ChoiceChips } from "../shared/ChoiceChips.js";
import { SectionsButton } from "./SectionsButton.js";
import { VersionActions } from "./VersionActions.js";
import { VersionFooter } from "./VersionFooter.js";
import { VersionHeading } from "./VersionHeading.js";
import { VersionPage } from "./VersionPage.js";

const FORMAT_OPTIONS = Object.entries(FORMATS).map(([format, { name }]) => [format, name]);

function FormatChips({ editor }) {
    function pick(format) {
        editor.set({ format });
        usePreferences.getState().update({ lastFormat: format });
    }
    return (
        <ChoiceChips
            label="Format"
            options={FORMAT_OPTIONS}
            value={useEditorValue(editor, "format")}
            onChange={pick}
        />
    );
}

function VersionForm({ editor }) {
    const form = useEditorForm(editor);
    const [read] = useState(createScriptReader);
    const scroll = useRef(null);
    const page = useRef(null);

    return (
        <EditorScreen
            editor={editor}
            scrollRef={scroll}
            heading={<VersionHeading editor={editor} form={form} />}
            actions={
                <>
                    <SectionsButton
                        list={() => sectionsOf(read(editor.getState().values))}
                        onJump={({ offset }) => page.current.jumpTo(offset)}
                    />
                    <VersionActions editor={editor} />
                </>
            }
            footer={<VersionFooter editor={editor} read={read} />}
        >
            <VersionPage ref={page} editor={editor} form={form} scrollRef={scroll}>
                <FormatChips editor={editor} />
            </VersionPage>
        </EditorScreen>
    );
}

const hasIdea = (editor) => !fieldError("versions", "ideaId", editor.getState().values.ideaId);

export function VersionScreen() {
    const { ideaId } = useLocalSearchParams();
    const initial = { ideaId, format: usePreferences.getState().lastFormat };
    return (
        <EditorRoute table="versions" title="Version" initial={initial}>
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

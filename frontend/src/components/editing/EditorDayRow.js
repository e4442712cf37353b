import { useEditorValue } from "../../hooks/useEditor.js";
import { DayRow } from "../shared/DayRow.js";

/** A DayRow for one of an editor's fields. */
export function EditorDayRow({ editor, field, ...props }) {
    return (
        <DayRow
            value={useEditorValue(editor, field)}
            onChange={(day) => editor.set({ [field]: day })}
            {...props}
        />
    );
}

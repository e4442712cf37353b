import { randomUUID } from "expo-crypto";
import { router, useLocalSearchParams } from "expo-router";
import { useEditorState } from "../../hooks/useEditor.js";
import { EditorRoute } from "./EditorRoute.js";
import { MissingRecord } from "./MissingRecord.js";

/** Opens an editor, such as "/note", on a record that is not stored until something is typed. */
export const openNewRecord = (route) => router.push(`${route}/${randomUUID()}?new=1`);

function Loaded({ editor, title, Form }) {
    const isNew = Boolean(useLocalSearchParams().new);
    const isBlank = useEditorState(editor, ({ status }) => status === "new");
    return isBlank && !isNew ? (
        <MissingRecord title={title} />
    ) : (
        <Form editor={editor} isNew={isNew} />
    );
}

/** An EditorRoute that shows `Form`, unless the record is neither on this device nor a new one. */
export function RecordRoute({ Form, ...route }) {
    return (
        <EditorRoute {...route}>
            {(editor) => <Loaded editor={editor} title={route.title} Form={Form} />}
        </EditorRoute>
    );
}

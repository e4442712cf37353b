import { randomUUID } from "expo-crypto";
import { router, useLocalSearchParams } from "expo-router";
import { useEditor, useEditorState } from "../../hooks/useEditor.js";
import { InnerScreen } from "../shared/InnerScreen.js";
import { MissingRecord } from "./MissingRecord.js";

/** Opens an editor, such as "/note", on a record that is not stored until something is typed. */
export const openNewRecord = (route) => router.push(`${route}/${randomUUID()}?new=1`);

function Loaded({ editor, isNew, title, Form }) {
    const isBlank = useEditorState(editor, ({ status }) => status === "new");
    return isBlank && !isNew ? <MissingRecord title={title} /> : <Form editor={editor} />;
}

function Loading({ table, id, ...props }) {
    const editor = useEditor(table, id);
    return editor ? <Loaded editor={editor} {...props} /> : <InnerScreen title={props.title} />;
}

/** Shows `Form` with the editor of the record that the address names. */
export function RecordRoute(props) {
    const { id, new: isNew } = useLocalSearchParams();
    return <Loading key={id} id={id} isNew={Boolean(isNew)} {...props} />;
}

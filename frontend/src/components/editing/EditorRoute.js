import { useLocalSearchParams } from "expo-router";
import { useEditor } from "../../hooks/useEditor.js";
import { InnerScreen } from "../shared/InnerScreen.js";

function Loading({ table, id, initial, title, children }) {
    const editor = useEditor(table, id, initial);
    return editor ? children(editor) : <InnerScreen title={title} />;
}

/** Loads the editor of the record that the address names, and hands it to its child, a function. */
export function EditorRoute(props) {
    const { id } = useLocalSearchParams();
    return <Loading key={id} id={id} {...props} />;
}

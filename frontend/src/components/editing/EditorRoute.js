import { useLocalSearchParams } from "expo-router";
import { View } from "react-native";
import { useEditor } from "../../hooks/useEditor.js";
import { useElapsed } from "../../hooks/useElapsed.js";
import { InnerScreen } from "../shared/InnerScreen.js";

const USUAL_WAIT_MS = 150;

/** A frame that the editor replaces at once would only delay it. A longer wait needs its Back. */
function Waiting({ title }) {
    if (useElapsed(USUAL_WAIT_MS)) return <InnerScreen title={title} />;
    return <View className="h-14 bg-low" />;
}

function Loading({ table, id, initial, title, children }) {
    const editor = useEditor(table, id, initial);
    return editor ? children(editor) : <Waiting title={title} />;
}

/** Loads the editor of the record that the address names, and hands it to its child, a function. */
export function EditorRoute(props) {
    const { id } = useLocalSearchParams();
    return <Loading key={id} id={id} {...props} />;
}

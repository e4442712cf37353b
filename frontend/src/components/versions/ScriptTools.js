import { router } from "expo-router";
import { View } from "react-native";
import { useEditorState } from "../../hooks/useEditor.js";
import { copyText } from "../shared/copyText.js";
import { IconButton } from "../shared/IconButton.js";

/** Copy and History, beside the script's label, once the version is stored. */
export function ScriptTools({ editor }) {
    if (!useEditorState(editor, ({ record }) => record !== null)) return null;

    function copy() {
        const { hook, body } = editor.getState().values;
        copyText([hook, body].filter(Boolean).join("\n\n"), "Script");
    }
    return (
        <View className="-mr-2.5 flex-row">
            <IconButton
                icon="copy-outline"
                label="Copy script"
                tone="muted"
                size={20}
                onPress={copy}
            />
            <IconButton
                icon="time-outline"
                label="History"
                tone="muted"
                size={20}
                onPress={() => router.push(`/history/${editor.id}`)}
            />
        </View>
    );
}

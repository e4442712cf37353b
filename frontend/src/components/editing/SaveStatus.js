import { View } from "react-native";
import { useEditorState } from "../../hooks/useEditor.js";
import { Icon } from "../shared/Icon.js";
import { Text } from "../shared/Text.js";

const LOOKS = {
    saved: { icon: "checkmark-circle", text: "Saved", tone: "muted" },
    saving: { icon: "ellipsis-horizontal-circle", text: "Saving", tone: "muted" },
    draft: { icon: "create", text: "Draft", tone: "warning" },
    failed: { icon: "alert-circle", text: "Can't save", tone: "error" },
};

/** Says "Saved" only when all that the editor shows is on disk. */
export function SaveStatus({ editor }) {
    const look = LOOKS[useEditorState(editor, ({ status }) => status)];
    if (!look) return null;
    return (
        <View className="flex-row items-center gap-1 px-2">
            <Icon name={look.icon} size={14} tone={look.tone} />
            <Text variant="meta" tone={look.tone}>
                {look.text}
            </Text>
        </View>
    );
}

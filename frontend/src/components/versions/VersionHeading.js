import { useWindowDimensions, View } from "react-native";
import { EditorField } from "../editing/EditorField.js";
import { Text } from "../shared/Text.js";
import { useVersionIdea } from "./useVersionIdea.js";

const NAME_HEIGHT = 26;
const TITLE_HEIGHT = 20;

/** The version's name, typed in place. The idea's title lies within the field, so both are one target. */
export function VersionHeading({ editor, form }) {
    const idea = useVersionIdea(editor);
    const { fontScale } = useWindowDimensions();
    return (
        <View className="flex-1 py-1">
            <EditorField
                editor={editor}
                form={form}
                name="name"
                label="Version name"
                placeholder="Add a name"
                plain="name"
                multiline={false}
                style={{ paddingBottom: TITLE_HEIGHT * fontScale }}
                enterKeyHint="done"
            />
            <View
                pointerEvents="none"
                className="absolute inset-x-0"
                style={{ top: 4 + NAME_HEIGHT * fontScale }}
            >
                <Text heading={1} variant="meta" numberOfLines={1}>
                    {idea?.title ?? "Version"}
                </Text>
            </View>
        </View>
    );
}

import { View } from "react-native";
import { Icon } from "../shared/Icon.js";
import { Text } from "../shared/Text.js";

/** A line of small text behind the icon of a look, from ENTRY_LOOKS or STATE_LOOKS. */
export function EntryMark({ look: { icon, tone, name }, text = name, textTone, struck }) {
    return (
        <View className="flex-row items-center gap-1">
            <Icon name={icon} size={12} tone={tone} />
            <Text
                variant="meta"
                tone={textTone}
                numberOfLines={1}
                className={struck ? "shrink line-through" : "shrink"}
            >
                {text}
            </Text>
        </View>
    );
}

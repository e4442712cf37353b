import { View } from "react-native";
import { Icon } from "../shared/Icon.js";
import { Text } from "../shared/Text.js";
import { ENTRY_LOOKS } from "./entryLooks.js";

/** A line of small text behind the icon of its kind of entry. */
export function EntryMark({ kind, text }) {
    const { icon, tone } = ENTRY_LOOKS[kind];
    return (
        <View className="flex-row items-center gap-1.5">
            <Icon name={icon} size={12} tone={tone} />
            <Text variant="meta" numberOfLines={1} className="shrink">
                {text}
            </Text>
        </View>
    );
}

import { View } from "react-native";
import { Icon } from "./Icon.js";
import { Text } from "./Text.js";
import { Touchable } from "./Touchable.js";

/** A thing to do: its icon, title and detail open it, and its children are buttons beside them. */
export function TaskRow({ icon, tone, title, detail, detailTone, onPress, children }) {
    return (
        <View role="group" aria-label={title} className="flex-row items-center pr-1.5">
            <Touchable
                aria-label={`${title}, ${detail}`}
                onPress={onPress}
                className="min-h-14 flex-1 flex-row items-center gap-3 py-2 pl-4"
            >
                <Icon name={icon} size={20} tone={tone} />
                <View className="flex-1">
                    <Text numberOfLines={2}>{title}</Text>
                    <Text variant="meta" tone={detailTone}>
                        {detail}
                    </Text>
                </View>
            </Touchable>
            {children}
        </View>
    );
}

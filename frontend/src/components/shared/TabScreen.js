import { View } from "react-native";
import { Column } from "./Column.js";
import { Text } from "./Text.js";

/** A tab's frame. Its children fill the rest, and bring their own gutter and scrolling. */
export function TabScreen({ title, subtitle, actions, wide, children }) {
    return (
        <Column fill wide={wide}>
            <View className="flex-row items-center gap-2 px-4 pb-3 pt-5">
                <View className="flex-1">
                    <Text heading={1} variant="title">
                        {title}
                    </Text>
                    {Boolean(subtitle) && <Text variant="supporting">{subtitle}</Text>}
                </View>
                {actions && <View className="flex-row items-center">{actions}</View>}
            </View>
            <View className="flex-1">{children}</View>
        </Column>
    );
}

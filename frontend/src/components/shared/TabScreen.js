import { View } from "react-native";
import { Column } from "./Column.js";
import { Text } from "./Text.js";

/**
 * A tab's frame. Its children fill the rest, and bring their own gutter and scrolling. A `dense`
 * header has its subtitle beside the title, which leaves a small phone room for another card.
 */
export function TabScreen({ title, subtitle, actions, wide, dense, children }) {
    return (
        <Column fill wide={wide}>
            <View
                className={`flex-row items-center gap-2 px-4 ${dense ? "min-h-14 py-1.5" : "pb-3 pt-5"}`}
            >
                <View
                    className={
                        dense ? "flex-1 flex-row flex-wrap items-baseline gap-x-2" : "flex-1"
                    }
                >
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

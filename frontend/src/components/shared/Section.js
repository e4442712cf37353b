import { View } from "react-native";
import { Text } from "./Text.js";

/** A titled part of a screen; `small` gives the title the look of a field's label. */
export function Section({ title, actions, small, children }) {
    return (
        <View className="gap-2">
            <View className="flex-row flex-wrap items-center justify-between gap-x-2">
                <Text heading={2} variant={small ? "supporting" : "section"} className="shrink">
                    {title}
                </Text>
                {actions && <View className="flex-row flex-wrap items-center">{actions}</View>}
            </View>
            {children}
        </View>
    );
}

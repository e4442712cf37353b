import { Children } from "react";
import { useWindowDimensions, View } from "react-native";

const ROOM_FOR_TWO = 640;

/** Its children in equal columns when there is room, and one below the other when there is not. */
export function SideBySide({ children }) {
    const beside = useWindowDimensions().width >= ROOM_FOR_TWO;
    return (
        <View className={beside ? "flex-row gap-4" : "gap-4"}>
            {Children.map(children, (child) => (
                <View className={beside ? "flex-1" : ""}>{child}</View>
            ))}
        </View>
    );
}

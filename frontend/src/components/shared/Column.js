import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

/** Centres content at a readable width (all of it when `wide`), clear of a sideways notch. */
export function Column({ wide, fill, className = "", children }) {
    const { left, right } = useSafeAreaInsets();
    const height = fill ? "flex-1" : "";
    return (
        <View className={height} style={{ paddingLeft: left, paddingRight: right }}>
            <View
                className={`w-full self-center ${wide ? "" : "max-w-readable"} ${height} ${className}`}
            >
                {children}
            </View>
        </View>
    );
}

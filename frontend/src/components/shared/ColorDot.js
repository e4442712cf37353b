import { View } from "react-native";
import { useColorFill } from "../../hooks/useColorFill.js";

/** A circle in a user's colour, outlined when it would vanish. */
export function ColorDot({ color, size = 8, children }) {
    const fill = useColorFill();
    return (
        <View
            className="items-center justify-center rounded-full"
            style={{ width: size, height: size, ...fill(color) }}
        >
            {children}
        </View>
    );
}

import { vanishesOn } from "../../../domain/colors.js";
import { useTheme } from "./useTheme.js";

/** Returns a function from a user's colour to a style, outlined where the colour would vanish. */
export function useColorFill() {
    const { colors } = useTheme();
    return (color) => ({
        backgroundColor: color,
        borderWidth: 1,
        borderColor:
            vanishesOn(color, colors.raised) || vanishesOn(color, colors.canvas)
                ? colors.outline
                : color,
    });
}

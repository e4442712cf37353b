import Ionicons from "@expo/vector-icons/Ionicons";
import { useTheme } from "../../hooks/useTheme.js";

/** An icon that mounts before its font has loaded is drawn twice. Each one retries a failed load. */
export const preloadIcons = () => Ionicons.loadFont().catch(() => {});

/** A decorative Ionicon, in a theme colour (`tone`) or a user's own (`color`). */
export function Icon({ name, size = 22, tone = "secondary", color }) {
    const { colors } = useTheme();
    return <Ionicons aria-hidden name={name} size={size} color={color ?? colors[tone]} />;
}

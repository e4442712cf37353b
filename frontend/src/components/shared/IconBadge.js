import { View } from "react-native";
import { Icon } from "./Icon.js";

const TINTS = {
    accent: "bg-accent/15",
    error: "bg-error/15",
    warning: "bg-warning/15",
    success: "bg-success/15",
};

/** The icon in a tinted circle that heads a dialog or an empty state. */
export function IconBadge({ icon, tone = "accent" }) {
    return (
        <View
            className={`h-16 w-16 items-center justify-center self-center rounded-full ${TINTS[tone]}`}
        >
            <Icon name={icon} size={30} tone={tone} />
        </View>
    );
}

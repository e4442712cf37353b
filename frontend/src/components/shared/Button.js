import { View } from "react-native";
import { ActivityIndicator } from "react-native-paper";
import { useTheme } from "../../hooks/useTheme.js";
import { Icon } from "./Icon.js";
import { Text } from "./Text.js";
import { Touchable } from "./Touchable.js";

const OUTLINED = "min-h-12 border border-outline px-4";
const VARIANTS = {
    filled: { look: "min-h-12 bg-brand px-4", tone: "onBrand" },
    outlined: { look: OUTLINED, tone: "primary" },
    danger: { look: OUTLINED, tone: "error" },
    text: { look: "min-h-11 px-2", tone: "accent" },
};

/** A pill button whose label wraps under large text; while `busy` it ignores presses. */
export function Button({
    label,
    variant = "filled",
    small = variant === "text",
    icon,
    busy,
    onPress,
    className = "",
    ...props
}) {
    const { colors } = useTheme();
    const { look, tone } = VARIANTS[variant];
    return (
        <View className={`justify-center ${className}`}>
            <Touchable
                aria-label={label}
                aria-busy={busy}
                onPress={(event) => busy || onPress?.(event)}
                className={`min-w-11 flex-row items-center justify-center rounded-3xl py-2 ${small ? "gap-1" : "gap-2"} ${look}`}
                {...props}
            >
                {busy && <ActivityIndicator aria-hidden size={18} color={colors[tone]} />}
                {icon && !busy && <Icon name={icon} size={small ? 18 : 20} tone={tone} />}
                <Text
                    variant={small ? "supporting" : "body"}
                    weight="semibold"
                    tone={tone}
                    className="shrink text-center"
                >
                    {label}
                </Text>
            </Touchable>
        </View>
    );
}

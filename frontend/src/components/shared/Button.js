import { View } from "react-native";
import { ActivityIndicator, Button as PaperButton } from "react-native-paper";
import { useTheme } from "../../hooks/useTheme.js";
import { Icon } from "./Icon.js";
import { pressHandler } from "./pressHandler.js";
import { Text } from "./Text.js";

const VARIANTS = {
    filled: { mode: "contained", tone: "onBrand" },
    outlined: { mode: "outlined", tone: "primary" },
    danger: { mode: "outlined", tone: "error" },
    text: { mode: "text", tone: "accent" },
};

const PILL = { borderRadius: 24, minWidth: 44 };
const NO_LABEL = { display: "none" };

// Paper puts 6 or 8 points before the icon, so the padding on that side is less.
const COLUMN = { flexDirection: "column", alignItems: "stretch", paddingVertical: 8 };
const CONTENT = {
    contained: { ...COLUMN, minHeight: 48, paddingLeft: 8, paddingRight: 16 },
    outlined: { ...COLUMN, minHeight: 46, paddingLeft: 8, paddingRight: 16 },
    text: { ...COLUMN, minHeight: 44, paddingLeft: 2, paddingRight: 8 },
};

/** A pill button whose label wraps under large text; while `busy` it ignores presses. */
export function Button({
    label,
    variant = "filled",
    small = variant === "text",
    icon,
    busy,
    repeats,
    onPress,
    className,
    ...props
}) {
    const { colors } = useTheme();
    const { mode, tone } = VARIANTS[variant];
    const { "aria-label": name, ...rest } = { "aria-label": label, ...props };

    const press = (event) => {
        if (!busy) onPress?.(event);
    };

    // Paper cuts its own label off at one line, so ours rides in the icon's place.
    const face = ({ color }) => (
        <View className={`flex-row items-center justify-center ${small ? "gap-1" : "gap-2"}`}>
            {busy && <ActivityIndicator aria-hidden size={18} color={color} />}
            {icon && !busy && <Icon name={icon} size={small ? 18 : 20} color={color} />}
            <Text
                variant={small ? "supporting" : "body"}
                weight="semibold"
                selectable={false}
                className="shrink text-center"
                style={{ color }}
            >
                {label}
            </Text>
        </View>
    );

    return (
        <View className={`justify-center ${className ?? ""}`}>
            <PaperButton
                compact
                mode={mode}
                icon={face}
                accessibilityLabel={name}
                aria-busy={busy}
                buttonColor={mode === "contained" ? colors.brand : undefined}
                textColor={colors[tone]}
                style={PILL}
                contentStyle={CONTENT[mode]}
                labelStyle={NO_LABEL}
                onPress={pressHandler(press, repeats)}
                {...rest}
            />
        </View>
    );
}

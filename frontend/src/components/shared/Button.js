import { ActivityIndicator } from "react-native-paper";
import { useTheme } from "../../hooks/useTheme.js";
import { Icon } from "./Icon.js";
import { Text } from "./Text.js";
import { Touchable } from "./Touchable.js";

const OUTLINE = "min-h-12 border border-outline px-4";

const VARIANTS = {
    filled: { box: "min-h-12 bg-brand px-4", tone: "onBrand" },
    outlined: { box: OUTLINE, tone: "primary" },
    danger: { box: OUTLINE, tone: "error" },
    text: { box: "min-h-11 min-w-11 px-2", tone: "accent", size: "supporting" },
};

/** A pill button whose label wraps under large text; while `busy` it ignores presses. */
export function Button({ label, variant = "filled", icon, busy, onPress, className, ...props }) {
    const { colors } = useTheme();
    const { box, tone, size } = VARIANTS[variant];
    return (
        <Touchable
            aria-busy={busy}
            aria-label={label}
            onPress={busy ? undefined : onPress}
            className={`flex-row items-center justify-center gap-2 rounded-full py-2 ${box} ${className ?? ""}`}
            {...props}
        >
            {busy && <ActivityIndicator aria-hidden size={18} color={colors[tone]} />}
            {icon && !busy && <Icon name={icon} size={size ? 18 : 20} tone={tone} />}
            <Text variant={size} tone={tone} weight="semibold" className="shrink text-center">
                {label}
            </Text>
        </Touchable>
    );
}

import { IconButton as PaperIconButton } from "react-native-paper";
import { useTheme } from "../../hooks/useTheme.js";
import { pressHandler } from "./pressHandler.js";

const TARGET = { width: 44, height: 44, borderRadius: 22, margin: 0 };

/** An icon on a 44-point target; `label` is its name for screen readers. A stepper `repeats`. */
export function IconButton({
    icon,
    label,
    tone = "primary",
    size = 24,
    repeats,
    onPress,
    ...props
}) {
    const { colors } = useTheme();
    return (
        <PaperIconButton
            icon={icon}
            size={size}
            iconColor={colors[tone]}
            accessibilityLabel={label}
            hitSlop={0}
            style={TARGET}
            onPress={pressHandler(onPress, repeats)}
            {...props}
        />
    );
}

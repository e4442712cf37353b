import { View } from "react-native";
import { labelColorOn, vanishesOn } from "../../../../domain/colors.js";
import { useColorFill } from "../../hooks/useColorFill.js";
import { useTheme } from "../../hooks/useTheme.js";
import { ColorDot } from "./ColorDot.js";
import { Icon } from "./Icon.js";
import { Text } from "./Text.js";
import { Touchable } from "./Touchable.js";

/** A pill that is a button, radio or checkbox; when selected it fills with `color` or the brand's. */
export function Chip({
    label,
    role = "button",
    selected = false,
    color,
    icon,
    trailingIcon,
    dot,
    small,
    ...props
}) {
    const { colors } = useTheme();
    const fill = useColorFill();

    const selectedInk = color ? labelColorOn(color) : colors.onBrand;
    const ink = selected ? selectedInk : colors.secondary;
    const tintsIcon =
        color &&
        !selected &&
        ![colors.canvas, colors.raised].some((surface) => vanishesOn(color, surface));
    const idle = small ? "border-divider" : "border-divider bg-raised";
    const size = small ? "min-h-8 gap-1.5 px-3" : "min-h-9 gap-2 px-4";

    return (
        <Touchable
            role={role}
            aria-label={label}
            aria-checked={role === "button" ? undefined : selected}
            className="min-h-11 min-w-11 max-w-full justify-center rounded-full"
            {...props}
        >
            <View
                className={`flex-row items-center justify-center rounded-full border py-1 ${size} ${idle}`}
                style={selected ? fill(color ?? colors.brand) : undefined}
            >
                {dot && <ColorDot color={selected ? ink : dot} />}
                {icon && (
                    <Icon name={icon} size={small ? 14 : 16} color={tintsIcon ? color : ink} />
                )}
                <Text
                    variant={small ? "meta" : "supporting"}
                    weight={small ? "medium" : "semibold"}
                    numberOfLines={1}
                    className="shrink"
                    style={{ color: ink }}
                >
                    {label}
                </Text>
                {trailingIcon && <Icon name={trailingIcon} size={14} color={ink} />}
            </View>
        </Touchable>
    );
}

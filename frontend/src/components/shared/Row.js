import { View } from "react-native";
import { labelColorOn } from "../../../../domain/colors.js";
import { ColorDot } from "./ColorDot.js";
import { Icon } from "./Icon.js";
import { Text } from "./Text.js";
import { Touchable } from "./Touchable.js";

/** One line of a RowGroup: icon or colour dot, label, value, and then any children. */
export function Row({ icon, color, label, detail, value, danger, children, ...props }) {
    const Line = props.onPress ? Touchable : View;
    const name = [label, detail, value].filter(Boolean).join(", ");
    return (
        <Line
            aria-label={props.onPress && name}
            className="min-h-[52px] flex-row items-center gap-3 px-4 py-2"
            {...props}
        >
            {icon && !color && <Icon name={icon} tone={danger ? "error" : "secondary"} />}
            {color && (
                <ColorDot color={color} size={icon ? 28 : 12}>
                    {icon && <Icon name={icon} size={16} color={labelColorOn(color)} />}
                </ColorDot>
            )}
            <View className="shrink grow">
                <Text tone={danger ? "error" : "primary"}>{label}</Text>
                {Boolean(detail) && <Text variant="meta">{detail}</Text>}
            </View>
            {Boolean(value) && (
                <Text variant="supporting" numberOfLines={2} className="max-w-[50%] text-right">
                    {value}
                </Text>
            )}
            {children}
        </Line>
    );
}

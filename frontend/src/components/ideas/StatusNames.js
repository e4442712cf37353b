import { Text as Span, View } from "react-native";
import { vanishesOn } from "../../../../domain/colors.js";
import { useTheme } from "../../hooks/useTheme.js";
import { Icon } from "../shared/Icon.js";
import { Text } from "../shared/Text.js";
import { statusIcon } from "./statusIcon.js";

/** Each of a card's statuses by its icon and name, in the order of the stripes. */
export function StatusNames({ statuses }) {
    const { colors } = useTheme();
    return (
        <View className="flex-row flex-wrap gap-x-3 gap-y-0.5">
            {statuses.map((status) => (
                <Text key={status.id} variant="meta" numberOfLines={1} className="max-w-full">
                    <Icon
                        name={statusIcon(status)}
                        size={12}
                        color={vanishesOn(status.color, colors.raised) ? undefined : status.color}
                    />{" "}
                    <Span>{status.name}</Span>
                </Text>
            ))}
        </View>
    );
}

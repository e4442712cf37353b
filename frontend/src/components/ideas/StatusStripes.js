import { View } from "react-native";
import { NEUTRAL_COLOR } from "../../../../domain/starters.js";
import { useColorFill } from "../../hooks/useColorFill.js";

const NO_STATUS = [{ id: "none", color: NEUTRAL_COLOR }];

/** The band along a card's top: one equal stripe for each status, and grey when there is none. */
export function StatusStripes({ statuses }) {
    const fill = useColorFill();
    return (
        <View className="h-2 flex-row">
            {(statuses.length > 0 ? statuses : NO_STATUS).map(({ id, color }) => (
                <View key={id} testID="stripe" className="flex-1" style={fill(color)} />
            ))}
        </View>
    );
}

import { View } from "react-native";
import { Icon } from "../shared/Icon.js";
import { Text } from "../shared/Text.js";

/** Takes the place of "Mark recorded" once that is done. Any children follow the word. */
export function RecordedMark({ children }) {
    return (
        <View className="min-h-12 grow flex-row items-center justify-center gap-2 px-4">
            <Icon name="checkmark-circle" tone="success" />
            <Text role="status" tone="success" weight="semibold">
                Recorded
            </Text>
            {children}
        </View>
    );
}

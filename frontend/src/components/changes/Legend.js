import { View } from "react-native";
import { Text } from "../shared/Text.js";
import { Mark } from "./Mark.js";

/** Says which side the struck-through and the underlined words are from; each is { name, note }. */
export function Legend({ before, after }) {
    return (
        <View className="gap-1">
            {Object.entries({ added: after, removed: before }).map(([mark, { name, note }]) => (
                <Text key={mark} variant="supporting">
                    <Mark mark={mark} variant="supporting">
                        {name}
                    </Mark>
                    {`: ${note}`}
                </Text>
            ))}
        </View>
    );
}

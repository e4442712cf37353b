import { View } from "react-native";
import { hasReached, STAGE_NAMES, STAGES } from "../../../../domain/stages.js";
import { Text } from "../shared/Text.js";

/** Six dashes, filled up to the stage, and its name. */
export function StageProgress({ stage }) {
    return (
        <View className="flex-row items-center gap-0.5">
            {STAGES.map((step) => (
                <View
                    key={step}
                    className={`h-1 w-3 rounded-full ${hasReached(stage, step) ? "bg-secondary" : "bg-divider"}`}
                />
            ))}
            <Text variant="meta" className="ml-1.5 shrink">
                {STAGE_NAMES[stage]}
            </Text>
        </View>
    );
}

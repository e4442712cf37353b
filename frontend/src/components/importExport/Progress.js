import { View } from "react-native";
import { Button } from "../shared/Button.js";
import { Text } from "../shared/Text.js";

/** Long work under way. `progress` goes from 0 to 1, and `cancel` adds the button. */
export function Progress({ label, progress, detail, cancel }) {
    const percent = Math.round(progress * 100);
    return (
        <View className="gap-4 px-4 py-12">
            <Text heading={2} variant="section" className="text-center">
                {label}
            </Text>
            <View
                accessible
                role="progressbar"
                aria-label={label}
                aria-valuemin={0}
                aria-valuemax={100}
                aria-valuenow={percent}
                className="h-2 overflow-hidden rounded-full bg-divider"
            >
                <View className="h-full rounded-full bg-brand" style={{ width: `${percent}%` }} />
            </View>
            <Text variant="supporting" className="text-center">
                {[`${percent}%`, detail].filter(Boolean).join(" · ")}
            </Text>
            {cancel && (
                <Button
                    variant="outlined"
                    label="Cancel"
                    className="min-w-40 self-center"
                    onPress={cancel}
                />
            )}
        </View>
    );
}

import { router } from "expo-router";
import { View } from "react-native";
import { hasScript } from "../../../../domain/prompter.js";
import { Button } from "../shared/Button.js";
import { Icon } from "../shared/Icon.js";
import { Text } from "../shared/Text.js";
import { MarkRecorded } from "./MarkRecorded.js";

/** The two things that a collaborator can do with an idea. */
export function AssignmentActions({ idea, asks }) {
    return (
        <View className="flex-row flex-wrap gap-3">
            {hasScript(idea.version) && (
                <Button
                    variant="outlined"
                    label="Teleprompter"
                    className="grow"
                    onPress={() => router.push(`/take/${idea.id}`)}
                />
            )}
            {idea.recorded ? (
                <View className="min-h-12 grow flex-row items-center justify-center gap-2 px-4">
                    <Icon name="checkmark-circle" tone="success" />
                    <Text tone="success" weight="semibold">
                        Recorded
                    </Text>
                </View>
            ) : (
                <MarkRecorded idea={idea} asks={asks} className="grow" />
            )}
        </View>
    );
}

import { router } from "expo-router";
import { View } from "react-native";
import { hasScript } from "../../../../domain/prompter.js";
import { RecordedMark } from "../prompter/RecordedMark.js";
import { Button } from "../shared/Button.js";
import { MarkRecorded } from "./MarkRecorded.js";

/** The two things that a collaborator can do with an idea. */
export function AssignmentActions({ idea }) {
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
            {idea.recorded ? <RecordedMark /> : <MarkRecorded idea={idea} className="grow" />}
        </View>
    );
}

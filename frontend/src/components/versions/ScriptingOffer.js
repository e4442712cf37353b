import { useState } from "react";
import { View } from "react-native";
import { hasScript } from "../../../../domain/prompter.js";
import { attempt, offerUndo } from "../../context/attempt.js";
import { useWorkspace } from "../../hooks/useSession.js";
import { useVersions } from "../../hooks/useVersions.js";
import { startScripting } from "../../services/versions/versions.js";
import { Button } from "../shared/Button.js";
import { IconButton } from "../shared/IconButton.js";
import { Text } from "../shared/Text.js";

/** Offers Scripting once this version holds the idea's only script. It takes no focus. */
export function ScriptingOffer({ editor, idea }) {
    const workspace = useWorkspace();
    const [answered, setAnswered] = useState(false);
    const scripts = useVersions(idea.id)?.filter(hasScript);
    if (answered || scripts?.length !== 1 || scripts[0].id !== editor.id) return null;

    const accept = () =>
        attempt(async () =>
            offerUndo("Moved to Scripting", (await startScripting(workspace, idea.id)).undo),
        );
    return (
        <View className="-mb-2 -mr-2 -mt-1 flex-row items-center">
            <Text role="status" variant="supporting" className="flex-1">
                Still at the Idea stage
            </Text>
            <Button variant="text" label="Move to Scripting" onPress={accept} />
            <IconButton
                icon="close"
                label="Not now"
                tone="muted"
                size={20}
                onPress={() => setAnswered(true)}
            />
        </View>
    );
}

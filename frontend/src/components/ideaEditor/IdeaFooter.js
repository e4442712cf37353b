import { router } from "expo-router";
import { View } from "react-native";
import { versionToRecord } from "../../../../domain/ideas.js";
import { useVersionsQuery } from "../../hooks/useVersions.js";
import { Button } from "../shared/Button.js";
import { shareScript } from "../versions/shareScript.js";

/** Share and Teleprompter, for the idea's chosen or newest version. */
export function IdeaFooter({ editor, ensureStored }) {
    const query = useVersionsQuery(editor.id);

    async function share() {
        // A browser opens a window only during the tap, so this does not wait for the save.
        editor.flush();
        const { data: versions } = query.isStale ? await query.refetch() : query;
        const idea = editor.getState().values;
        shareScript(idea, versionToRecord(idea, versions));
    }
    async function prompt() {
        if (await ensureStored()) router.navigate(`/prompter/${editor.id}`);
    }

    return (
        <View className="flex-row flex-wrap gap-3">
            <Button
                variant="outlined"
                icon="logo-whatsapp"
                label="Share"
                onPress={share}
                className="min-w-[45%] grow"
            />
            <Button
                icon="play"
                label="Teleprompter"
                onPress={prompt}
                className="min-w-[45%] grow"
            />
        </View>
    );
}

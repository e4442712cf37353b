import { useFocusEffect, useLocalSearchParams } from "expo-router";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { versionToRecord } from "../../../../domain/ideas.js";
import { claimFullScreen } from "../../context/useFullScreen.js";
import { useRecord } from "../../hooks/useLocalQuery.js";
import { useVersions } from "../../hooks/useVersions.js";
import { goBack } from "../shared/goBack.js";
import { Prompter } from "./Prompter.js";

function pickScript(idea, versions, versionId) {
    if (!idea || idea.deletedAt) return null;
    return versions.find(({ id }) => id === versionId) ?? versionToRecord(idea, versions);
}

/** The whole display as a prompter; blank while `script` is undefined. */
export function FullScreenPrompter({ script }) {
    const { top, bottom } = useSafeAreaInsets();
    useFocusEffect(claimFullScreen);
    return (
        <View className="flex-1 bg-canvas" style={{ paddingTop: top, paddingBottom: bottom }}>
            {script !== undefined && <Prompter script={script} onClose={goBack} />}
        </View>
    );
}

/** Prompts the version that was opened, or else the one to record. */
export function PrompterScreen() {
    const { ideaId, versionId } = useLocalSearchParams();
    const idea = useRecord("ideas", ideaId);
    const versions = useVersions(ideaId);
    const loaded = idea !== undefined && versions;
    return (
        <FullScreenPrompter script={loaded ? pickScript(idea, versions, versionId) : undefined} />
    );
}

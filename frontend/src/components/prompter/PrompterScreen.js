import { useLocalSearchParams } from "expo-router";
import { versionToRecord } from "../../../../domain/ideas.js";
import { useRecord } from "../../hooks/useLocalQuery.js";
import { useVersions } from "../../hooks/useVersions.js";
import { FullScreenPrompter } from "./FullScreenPrompter.js";
import { ShootSteps } from "./ShootSteps.js";

function pickScript(idea, versions, versionId) {
    if (!idea || idea.deletedAt) return null;
    return versions.find(({ id }) => id === versionId) ?? versionToRecord(idea, versions);
}

/** Prompts the version that was opened, or else the one to record. */
export function PrompterScreen() {
    const { ideaId, versionId } = useLocalSearchParams();
    const idea = useRecord("ideas", ideaId);
    const versions = useVersions(ideaId);
    const loaded = idea !== undefined && versions;
    return (
        <FullScreenPrompter
            key={ideaId}
            script={loaded ? pickScript(idea, versions, versionId) : undefined}
            title={idea?.title}
            ending={idea && <ShootSteps idea={idea} />}
        />
    );
}

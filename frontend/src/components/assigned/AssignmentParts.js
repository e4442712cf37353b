import { router } from "expo-router";
import { View } from "react-native";
import { FORMATS } from "../../../../domain/formats.js";
import { hasScript } from "../../../../domain/prompter.js";
import { STAGE_NAMES } from "../../../../domain/stages.js";
import { attempt } from "../../context/attempt.js";
import { confirm } from "../../context/usePrompts.js";
import { showToast } from "../../context/useToast.js";
import { useWorkspace } from "../../hooks/useSession.js";
import { formatDay } from "../../services/days.js";
import { tapFeedback } from "../../services/haptics.js";
import { queueMark } from "../../services/team/assignedIdeas.js";
import { Button } from "../shared/Button.js";
import { EmptyState } from "../shared/EmptyState.js";
import { Icon } from "../shared/Icon.js";
import { InnerScreen } from "../shared/InnerScreen.js";
import { Text } from "../shared/Text.js";
import { VersionTime } from "../versions/VersionTime.js";

/** When it is recorded and for whom, then its version's format and read time. */
export function AssignmentFacts({ idea }) {
    const { recordDate, ownerName, stage, recorded, version } = idea;
    const facts = [
        recordDate ? formatDay(recordDate) : "No date",
        `For ${ownerName}`,
        !recorded && STAGE_NAMES[stage],
    ];
    return (
        <>
            <Text variant="meta">{facts.filter(Boolean).join(" · ")}</Text>
            {version ? (
                <View className="flex-row flex-wrap justify-between gap-x-2">
                    <Text variant="meta">{FORMATS[version.format].name}</Text>
                    <VersionTime version={version} />
                </View>
            ) : (
                <Text variant="supporting" tone="warning">
                    No script chosen yet
                </Text>
            )}
        </>
    );
}

/**
 * A collaborator cannot undo a mark. It `asks` first where the next idea takes this one's place, as
 * a double tap would mark both.
 */
export function MarkRecorded({ idea: { id, title }, asks, ...props }) {
    const workspace = useWorkspace();
    async function mark() {
        const question = {
            title: `Is “${title}” recorded?`,
            icon: "videocam",
            tone: "success",
            confirmLabel: "Mark recorded",
        };
        if (asks && !(await confirm(question))) return;
        await workspace.transact((db) => queueMark(db, id));
        tapFeedback();
        showToast({ message: `“${title}” marked recorded` });
    }
    return <Button label="Mark recorded" onPress={() => attempt(mark)} {...props} />;
}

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

/** Stands in for an idea that is loading (undefined) or no longer assigned (null). */
export function AbsentAssignment({ idea }) {
    return (
        <InnerScreen title="Assigned idea">
            {idea === null && (
                <EmptyState icon="eye-off" message="This idea is no longer assigned to you." />
            )}
        </InnerScreen>
    );
}

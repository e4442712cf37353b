import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { View } from "react-native";
import { versionToRecord } from "../../../../domain/ideas.js";
import { attempt } from "../../context/attempt.js";
import { choose } from "../../context/usePrompts.js";
import { useRecord } from "../../hooks/useLocalQuery.js";
import { useWorkspace } from "../../hooks/useSession.js";
import { useVersions } from "../../hooks/useVersions.js";
import { StoredTexts } from "../editing/StoredTexts.js";
import { Card } from "../shared/Card.js";
import { CheckRow } from "../shared/CheckRow.js";
import { Chip } from "../shared/Chip.js";
import { EmptyState } from "../shared/EmptyState.js";
import { InnerScreen } from "../shared/InnerScreen.js";
import { SideBySide } from "../shared/SideBySide.js";
import { versionNames } from "./versionNames.js";
import { VersionTime } from "./VersionTime.js";

function Comparison({ idea, versions }) {
    const workspace = useWorkspace();
    const [pickedIds, setPickedIds] = useState(() => [versionToRecord(idea, versions).id]);
    const names = versionNames(versions);
    const first = versions.find(({ id }) => id === pickedIds[0]) ?? versions[0];
    const others = versions.filter((version) => version !== first);
    const pair = [first, others.find(({ id }) => id === pickedIds[1]) ?? others.at(-1)];

    async function swap(side) {
        const picked = await choose({
            title: "Show version",
            options: versions.map(({ id }) => ({
                value: id,
                label: names[id],
                selected: id === pair[side].id,
            })),
        });
        if (!picked) return;
        const ids = pair.map(({ id }) => (id === picked ? pair[side].id : id));
        setPickedIds(ids.map((id, index) => (index === side ? picked : id)));
    }

    return (
        <SideBySide>
            {pair.map((version, side) => {
                const chosen = version.id === idea.chosenVersionId;
                return (
                    <Card key={side} selected={chosen} className="grow">
                        <View className="flex-row flex-wrap items-center justify-between px-4 pt-2">
                            <Chip
                                label={names[version.id]}
                                trailingIcon="chevron-down"
                                onPress={() => swap(side)}
                            />
                            <VersionTime version={version} />
                        </View>
                        <CheckRow
                            role="radio"
                            label={chosen ? "Chosen" : "Choose this one"}
                            aria-label={`Chosen: ${names[version.id]}`}
                            checked={chosen}
                            onPress={() =>
                                attempt(() =>
                                    workspace.update("ideas", idea.id, {
                                        chosenVersionId: version.id,
                                    }),
                                )
                            }
                        />
                        <View className="gap-3 px-4 pb-4">
                            <StoredTexts table="versions" texts={version} />
                        </View>
                    </Card>
                );
            })}
        </SideBySide>
    );
}

export function CompareScreen() {
    const { ideaId } = useLocalSearchParams();
    const idea = useRecord("ideas", ideaId);
    const versions = useVersions(ideaId);
    return (
        <InnerScreen title="Compare" scroll wide>
            {versions?.length < 2 && (
                <EmptyState icon="git-compare" message="Write a second version to compare." />
            )}
            {idea && versions?.length >= 2 && <Comparison idea={idea} versions={versions} />}
        </InnerScreen>
    );
}

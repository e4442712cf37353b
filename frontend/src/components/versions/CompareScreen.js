import { useLocalSearchParams } from "expo-router";
import { useMemo, useState } from "react";
import { View } from "react-native";
import { versionToRecord } from "../../../../domain/ideas.js";
import { formatDuration, measureScript } from "../../../../domain/readTime.js";
import { cutText, fitsLimit } from "../../../../domain/text.js";
import { SCRIPT_FIELDS, versionNames } from "../../../../domain/versions.js";
import { attempt } from "../../context/attempt.js";
import { choose } from "../../context/usePrompts.js";
import { showToast } from "../../context/useToast.js";
import { useRecord } from "../../hooks/useLocalQuery.js";
import { useWorkspace } from "../../hooks/useSession.js";
import { useVersions } from "../../hooks/useVersions.js";
import { chooseVersion } from "../../services/versions/versions.js";
import { TextChanges } from "../changes/TextChanges.js";
import { Button } from "../shared/Button.js";
import { Chip } from "../shared/Chip.js";
import { EmptyState } from "../shared/EmptyState.js";
import { Icon } from "../shared/Icon.js";
import { InnerScreen } from "../shared/InnerScreen.js";

const LONGEST_ON_BUTTON = 20;

const shortened = (name) =>
    fitsLimit(name, LONGEST_ON_BUTTON) ? name : `${cutText(name, LONGEST_ON_BUTTON).trimEnd()}…`;

/** The version to record and the newest other one, the older of them first. */
function firstPair(idea, versions) {
    const main = versionToRecord(idea, versions);
    const other = versions.findLast((version) => version !== main);
    return versions.filter((version) => [main, other].includes(version)).map(({ id }) => id);
}

const useReadTime = (version) =>
    useMemo(() => formatDuration(measureScript(version).seconds), [version]);

function ChooseButton({ idea, version, name }) {
    const workspace = useWorkspace();
    const chosen = version.id === idea.chosenVersionId;
    async function chooseThis() {
        await chooseVersion(workspace, idea.id, version.id);
        showToast({ message: `“${name}” is the version to record` });
    }
    return (
        <Button
            small
            className="flex-1"
            variant={chosen ? "filled" : "outlined"}
            label={`Choose ${shortened(name)}`}
            aria-label={`Choose ${name}`}
            onPress={() => attempt(chooseThis)}
        />
    );
}

function Comparison({ idea, versions }) {
    const [pickedIds, setPickedIds] = useState(() => firstPair(idea, versions));
    const names = versionNames(versions);
    const first = versions.find(({ id }) => id === pickedIds[0]) ?? versions[0];
    const others = versions.filter((version) => version !== first);
    const second = others.find(({ id }) => id === pickedIds[1]) ?? others.at(-1);
    const pair = [first, second];
    const times = [useReadTime(first), useReadTime(second)];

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

    const isChosen = (side) => pair[side].id === idea.chosenVersionId;
    const picker = (side) => (
        <View className="shrink">
            <Chip
                label={names[pair[side].id]}
                aria-label={names[pair[side].id] + (isChosen(side) ? ", chosen" : "")}
                icon={isChosen(side) ? "checkmark" : undefined}
                trailingIcon="chevron-down"
                onPress={() => swap(side)}
            />
        </View>
    );
    const buttons = pair.map((version) => (
        <ChooseButton key={version.id} idea={idea} version={version} name={names[version.id]} />
    ));

    return (
        <InnerScreen
            scroll
            title="Compare"
            footer={<View className="flex-row gap-3">{buttons}</View>}
        >
            <View className="-mb-4 -mt-1 flex-row items-center gap-2">
                {picker(0)}
                <Icon name="arrow-forward" size={20} />
                {picker(1)}
            </View>
            <TextChanges
                key={first.id + second.id}
                table="versions"
                fields={SCRIPT_FIELDS}
                before={{ name: names[first.id], texts: first }}
                after={{ name: names[second.id], texts: second }}
                detail={times.join(" → ")}
            />
        </InnerScreen>
    );
}

export function CompareScreen() {
    const { ideaId } = useLocalSearchParams();
    const idea = useRecord("ideas", ideaId);
    const versions = useVersions(ideaId);
    if (idea && versions?.length >= 2) return <Comparison idea={idea} versions={versions} />;
    return (
        <InnerScreen title="Compare">
            {versions?.length < 2 && (
                <EmptyState icon="git-compare" message="Write a second version to compare." />
            )}
        </InnerScreen>
    );
}

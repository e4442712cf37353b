import { View } from "react-native";
import { FORMATS } from "../../../../domain/formats.js";
import { STAGE_NAMES } from "../../../../domain/stages.js";
import { versionName } from "../../../../domain/versions.js";
import { formatDay } from "../../services/days.js";
import { Text } from "../shared/Text.js";
import { VersionTime } from "../versions/VersionTime.js";

/** When it is recorded and for whom, then its version's name, format and read time. */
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
                    <Text variant="meta" className="shrink">
                        {[...new Set([versionName(version), FORMATS[version.format].name])].join(
                            " · ",
                        )}
                    </Text>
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

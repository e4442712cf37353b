import { View } from "react-native";
import { countOf } from "../../../../domain/text.js";
import { attempt } from "../../context/attempt.js";
import { useAnnouncement } from "../../hooks/useAnnouncement.js";
import { useLostMarks, useTeamActions } from "../../hooks/useTeam.js";
import { Button } from "../shared/Button.js";
import { Icon } from "../shared/Icon.js";
import { Text } from "../shared/Text.js";

const NAMED = 3;

function describe(titles) {
    const named = titles
        .slice(0, NAMED)
        .map((title) => `“${title}”`)
        .join(", ");
    if (titles.length === 1) {
        return `${named} was not marked recorded, as it is no longer assigned to you.`;
    }
    const more = titles.length > NAMED ? ` and ${countOf(titles.length - NAMED, "other")}` : "";
    return `${named}${more} were not marked recorded, as they are no longer assigned to you.`;
}

/** Shows above every screen, since the Assigned list may have gone with the idea. */
export function LostMarksLine() {
    const { dismissLostMarks } = useTeamActions();
    const titles = useLostMarks();
    const message = titles.length > 0 && describe(titles);
    useAnnouncement(message);
    if (!message) return null;
    return (
        <View className="flex-row items-center gap-2 bg-raised pl-4 pr-2">
            <Icon name="warning-outline" size={18} tone="warning" />
            <Text role="status" variant="meta" tone="primary" className="flex-1 py-2">
                {message}
            </Text>
            <Button variant="text" label="Dismiss" onPress={() => attempt(dismissLostMarks)} />
        </View>
    );
}

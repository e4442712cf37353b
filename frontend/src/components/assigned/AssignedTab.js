import { router } from "expo-router";
import { attempt } from "../../context/attempt.js";
import { choose } from "../../context/usePrompts.js";
import { useStanding, useTeamActions } from "../../hooks/useTeam.js";
import { IconButton } from "../shared/IconButton.js";
import { TabScreen } from "../shared/TabScreen.js";
import { AssignedList } from "./AssignedList.js";

const OPTIONS = [
    { value: "join", icon: "enter-outline", label: "Join another team" },
    {
        value: "start",
        icon: "bulb-outline",
        label: "Start my own workspace",
        detail: "Assigned moves under More.",
    },
];

/** The collaborator's first tab. */
export function AssignedTab() {
    const team = useTeamActions();
    const { teams } = useStanding();

    async function showOptions() {
        const picked = await choose({ title: "More options", options: OPTIONS });
        if (picked === "join") router.push("/join-team");
        if (picked === "start") await attempt(team.startWorkspace);
    }

    return (
        <TabScreen
            title="Assigned"
            subtitle={`From ${teams.map(({ ownerName }) => ownerName).join(", ")}`}
            actions={
                <>
                    <IconButton
                        icon="settings-outline"
                        label="Settings"
                        onPress={() => router.push("/settings")}
                    />
                    <IconButton
                        icon="ellipsis-vertical"
                        label="More options"
                        onPress={showOptions}
                    />
                </>
            }
        >
            <AssignedList />
        </TabScreen>
    );
}

import { router } from "expo-router";
import { useStanding } from "../../hooks/useTeam.js";
import { IconButton } from "../shared/IconButton.js";
import { TabScreen } from "../shared/TabScreen.js";
import { AssignedList } from "./AssignedList.js";
import { TeamOptions } from "./TeamOptions.js";

/** The collaborator's first tab. */
export function AssignedTab() {
    const { teams } = useStanding();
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
                    <TeamOptions />
                </>
            }
        >
            <AssignedList />
        </TabScreen>
    );
}

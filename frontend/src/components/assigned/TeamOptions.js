import { router } from "expo-router";
import { attempt } from "../../context/attempt.js";
import { choose } from "../../context/usePrompts.js";
import { useStanding, useTeamActions } from "../../hooks/useTeam.js";
import { IconButton } from "../shared/IconButton.js";
import { askToLeave } from "../team/askToLeave.js";

const JOIN = { value: "join", icon: "enter-outline", label: "Join another team" };
const START = {
    value: "start",
    icon: "bulb-outline",
    label: "Start my own workspace",
    detail: "Assigned moves under More.",
};

/** The menu above the assigned ideas. */
export function TeamOptions() {
    const actions = useTeamActions();
    const { teams, tabSet } = useStanding();

    async function show() {
        const exits = teams.map(({ id, ownerName }) => ({
            value: id,
            icon: "exit-outline",
            label: "Leave team",
            detail: ownerName,
            danger: true,
        }));
        const options = [JOIN, ...(tabSet === "owner" ? [] : [START]), ...exits];
        const picked = await choose({ title: "More options", options });
        const team = teams.find(({ id }) => id === picked);
        if (picked === "join") router.push("/join-team");
        if (picked === "start") await attempt(actions.startWorkspace);
        if (team) await askToLeave(actions, team);
    }

    return <IconButton icon="ellipsis-vertical" label="More options" onPress={show} />;
}

import { attempt } from "../../context/attempt.js";
import { confirm } from "../../context/usePrompts.js";

/** Asks, and then leaves one of the teams that this account is on. */
export async function askToLeave(teamActions, { id, ownerName }) {
    const confirmed = await confirm({
        title: `Leave ${ownerName}’s team?`,
        message:
            "Their ideas will leave your devices. To come back, you will need a new invitation.",
        icon: "exit",
        confirmLabel: "Leave team",
    });
    if (confirmed) await attempt(() => teamActions.leave(id));
}

import { router } from "expo-router";
import { confirm } from "../../context/usePrompts.js";

/** What an assignee picker does when there is nobody to pick. */
export async function offerInvitation() {
    const accepted = await confirm({
        title: "Nobody to assign yet",
        message: "Invite an editor or camera operator. Once they have joined, you can assign them.",
        icon: "people",
        tone: "accent",
        cancelLabel: "Not now",
        confirmLabel: "Open Team",
    });
    if (accepted) router.push("/members");
}

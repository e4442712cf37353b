import { router } from "expo-router";
import { useEffect } from "react";
import { useStanding } from "../../hooks/useTeam.js";
import { notifier } from "../../services/reminders/notifier";

/** Opens the to-do whose reminder was tapped. It waits for the tabs, so that Back has a way home. */
export function ReminderTaps() {
    const ready = Boolean(useStanding().tabSet);
    useEffect(() => {
        if (ready) return notifier.onTap((id) => router.navigate(`/todo/${id}`));
    }, [ready]);
    return null;
}

import { View } from "react-native";
import { useStore } from "zustand";
import { attempt } from "../../context/attempt.js";
import { useSession } from "../../hooks/useSession.js";
import { deniedNotice } from "../../services/systemSettings.js";
import { Notice } from "../shared/Notice.js";

const SILENT = "Reminders are saved, but won't alert";

function noticeFor({ permission, hasReminders, error }, reminders) {
    if (error) {
        return {
            message: `${SILENT} until this device accepts them. ${error.message}`,
            action: { label: "Try again", onPress: reminders.reconcile },
        };
    }
    if (!hasReminders || permission === "granted") return null;
    if (permission === "denied") return deniedNotice(`${SILENT}: this app may not notify you.`);
    if (permission === "unsupported") {
        return { message: `${SILENT} here: this browser has no notifications.` };
    }
    return {
        message: `${SILENT} on this device until you allow notifications.`,
        action: { label: "Allow notifications", onPress: () => attempt(reminders.askPermission) },
    };
}

/** Says so when this device holds reminders that will not alert, and how to put that right. */
export function ReminderNotice({ className }) {
    const { reminders } = useSession().features;
    const notice = noticeFor(useStore(reminders.state), reminders);
    return (
        notice && (
            <View className={className}>
                <Notice tone="warning" {...notice} />
            </View>
        )
    );
}

import { View } from "react-native";
import { useStore } from "zustand";
import { attempt } from "../../context/attempt.js";
import { useSession } from "../../hooks/useSession.js";
import { deniedNotice } from "../../services/systemSettings.js";
import { Button } from "../shared/Button.js";
import { Notice } from "../shared/Notice.js";

const SILENT = "Reminders are saved, but won't alert";

function noticeFor({ permission, hasReminders, offerExactTimes, error }, reminders) {
    if (error) {
        return {
            message: `${SILENT} until this device accepts them.`,
            action: { label: "Try again", onPress: reminders.reconcile },
        };
    }
    if (!hasReminders) return null;
    if (permission === "granted") {
        return (
            offerExactTimes && {
                message:
                    "Android may deliver reminders up to an hour late, until you allow “Alarms & reminders”.",
                action: {
                    label: "Allow exact times",
                    onPress: () => attempt(reminders.askForExactTimes),
                },
            }
        );
    }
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
    if (!notice) return null;
    return (
        <View className={className}>
            <Notice tone="warning" {...notice} />
        </View>
    );
}

/** Android does not say what the user chose on its page, so the way back there stays. */
export function ExactTimesLink() {
    const { reminders } = useSession().features;
    const offered = useStore(reminders.state, (state) => state.offerExactTimes);
    if (offered || !reminders.mayRunLate()) return null;
    return (
        <Button
            variant="text"
            label="Late reminders? Check “Alarms & reminders”"
            className="self-start"
            onPress={() => attempt(reminders.askForExactTimes)}
        />
    );
}

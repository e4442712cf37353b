import { router } from "expo-router";
import { View } from "react-native";
import { countOf } from "../../../../domain/text.js";
import { useSyncState } from "../../context/useSyncState.js";
import { useAnnouncement } from "../../hooks/useAnnouncement.js";
import { usePendingCount, useRejections } from "../../hooks/useSyncSummary.js";
import { LostMarksLine } from "../assigned/LostMarksLine.js";
import { Icon } from "../shared/Icon.js";
import { Text } from "../shared/Text.js";
import { Touchable } from "../shared/Touchable.js";
import { DeletedTextLine } from "./DeletedTextLine.js";

const LINE = "flex-row items-center gap-2 bg-raised px-4 py-2";

function describe({ problem, progress, slow }, pending) {
    if (problem?.offline) {
        return { icon: "cloud-offline-outline", text: "Offline – changes saved on device" };
    }
    if (problem) return { icon: "warning-outline", text: `Not synced. ${problem.message}` };
    if (progress !== null) {
        return { icon: "cloud-download-outline", text: `Syncing – ${Math.floor(progress * 100)}%` };
    }
    return (
        slow &&
        pending > 0 && { icon: "cloud-upload-outline", text: "Syncing – changes saved on device" }
    );
}

function ConnectionLine() {
    const state = useSyncState();
    const pending = usePendingCount();
    const line = describe(state, pending);
    useAnnouncement(state.problem && line.text);
    if (!line) return null;
    return (
        <View role="status" className={LINE}>
            <Icon name={line.icon} size={18} />
            <Text variant="meta" className="flex-1">
                {line.text}
            </Text>
            {pending > 0 && (
                <Text variant="meta" tone="primary" weight="semibold">
                    {countOf(pending, "pending change")}
                </Text>
            )}
        </View>
    );
}

function RejectedLine() {
    const count = useRejections()?.length;
    if (!count) return null;
    return (
        <Touchable className={`min-h-11 ${LINE}`} onPress={() => router.navigate("/rejected")}>
            <Icon name="alert-circle-outline" size={18} tone="error" />
            <Text variant="meta" className="flex-1">
                {countOf(count, "rejected change")}, kept on this device
            </Text>
            <Text variant="meta" tone="accent" weight="semibold">
                Review
            </Text>
        </Touchable>
    );
}

/** Shows above every screen while sync is not simply working. */
export function SyncBanner() {
    return (
        <>
            <ConnectionLine />
            <RejectedLine />
            <DeletedTextLine className={LINE} />
            <LostMarksLine />
        </>
    );
}

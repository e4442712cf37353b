import { router } from "expo-router";
import { View } from "react-native";
import { countOf } from "../../../../domain/text.js";
import { useSyncState } from "../../context/useSyncState.js";
import { useAnnouncement } from "../../hooks/useAnnouncement.js";
import { useElapsed } from "../../hooks/useElapsed.js";
import { useAppIsBehind, usePendingCount, useRejections } from "../../hooks/useSyncSummary.js";
import { explain } from "../../services/explain.js";
import { FIRST_SCREEN_MS } from "../../services/session/startSession.js";
import { LostMarksLine } from "../assigned/LostMarksLine.js";
import { Icon } from "../shared/Icon.js";
import { Text } from "../shared/Text.js";
import { DeletedTextLine } from "./DeletedTextLine.js";
import { EarlierWorkLine } from "./EarlierWorkLine.js";
import { LINE, ReviewLine } from "./ReviewLine.js";

function describe({ problem, progress, slow }, pending, appIsBehind) {
    if (problem?.offline) {
        return { icon: "cloud-offline-outline", text: "Offline – changes saved on device" };
    }
    if (problem) return { icon: "warning-outline", text: `Not synced. ${explain(problem)}` };
    if (progress !== null) {
        return { icon: "cloud-download-outline", text: `Syncing – ${Math.floor(progress * 100)}%` };
    }
    if (slow && pending > 0)
        return { icon: "cloud-upload-outline", text: "Syncing – changes saved on device" };
    const text = "The server is newer than this app. Update the app to see everything.";
    return appIsBehind && { icon: "arrow-up-circle-outline", text };
}

function ConnectionLine() {
    const state = useSyncState();
    const pending = usePendingCount();
    const line = describe(state, pending, useAppIsBehind());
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
        <ReviewLine
            icon="alert-circle-outline"
            tone="error"
            text={`${countOf(count, "rejected change")}, kept on this device`}
            onPress={() => router.navigate("/rejected")}
        />
    );
}

/** Shows above every screen while sync is not simply working. */
export function SyncBanner() {
    if (!useElapsed(FIRST_SCREEN_MS)) return null;
    return (
        <>
            <ConnectionLine />
            <EarlierWorkLine />
            <RejectedLine />
            <DeletedTextLine />
            <LostMarksLine />
        </>
    );
}

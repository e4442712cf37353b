import { router } from "expo-router";
import { TABLES } from "../../../../domain/tables.js";
import { useAnnouncement } from "../../hooks/useAnnouncement.js";
import { useDeleteNotices } from "../../hooks/useDeleted.js";
import { ReviewLine } from "./ReviewLine.js";

function describe(notices) {
    const what =
        notices.length === 1
            ? `A deleted ${TABLES[notices[0].table].noun} has`
            : `${notices.length} deleted items have`;
    return `${what} text that the deleting device had not seen`;
}

/** Stays until Recently deleted has been opened. */
export function DeletedTextLine() {
    const notices = useDeleteNotices();
    const message = notices?.length > 0 && describe(notices);
    useAnnouncement(message);
    if (!message) return null;
    const open = () => router.navigate("/deleted");
    return <ReviewLine icon="trash-outline" tone="warning" text={message} onPress={open} />;
}

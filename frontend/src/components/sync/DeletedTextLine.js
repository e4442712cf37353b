import { router } from "expo-router";
import { TABLES } from "../../../../domain/tables.js";
import { useAnnouncement } from "../../hooks/useAnnouncement.js";
import { useDeleteNotices } from "../../hooks/useDeleted.js";
import { Icon } from "../shared/Icon.js";
import { Text } from "../shared/Text.js";
import { Touchable } from "../shared/Touchable.js";

function describe(notices) {
    const what =
        notices.length === 1
            ? `A deleted ${TABLES[notices[0].table].noun} has`
            : `${notices.length} deleted items have`;
    return `${what} text that the deleting device had not seen`;
}

/** Stays until Recently deleted has been opened. */
export function DeletedTextLine({ className }) {
    const notices = useDeleteNotices();
    const message = notices?.length > 0 && describe(notices);
    useAnnouncement(message);
    if (!message) return null;
    return (
        <Touchable className={`min-h-11 ${className}`} onPress={() => router.navigate("/deleted")}>
            <Icon name="trash-outline" size={18} tone="warning" />
            <Text variant="meta" className="flex-1">
                {message}
            </Text>
            <Text variant="meta" tone="accent" weight="semibold">
                Review
            </Text>
        </Touchable>
    );
}

import { View } from "react-native";
import { useAnnouncement } from "../../hooks/useAnnouncement.js";
import { IconBadge } from "../shared/IconBadge.js";
import { Text } from "../shared/Text.js";

/** The head of a screen that says how an import or export ended. */
export function Outcome({ tone = "success", title, message }) {
    useAnnouncement(title);
    return (
        <View role="status" className="gap-2 px-4 py-6">
            <IconBadge icon={tone === "success" ? "checkmark" : "warning"} tone={tone} />
            <Text heading={2} variant="title" className="pt-2 text-center">
                {title}
            </Text>
            <Text tone="secondary" className="text-center">
                {message}
            </Text>
        </View>
    );
}

import { View } from "react-native";
import { useAnnouncement } from "../../hooks/useAnnouncement.js";
import { explain } from "../../services/explain.js";
import { Button } from "./Button.js";
import { Text } from "./Text.js";
import { ToneIcon } from "./ToneIcon.js";

const BORDERS = {
    info: "border-divider",
    success: "border-success",
    warning: "border-warning",
    error: "border-error",
};

/** A message within a screen; `action` holds a Button's props. */
export function Notice({ tone = "info", message, action }) {
    const urgent = tone === "error";
    useAnnouncement(urgent && message);
    return (
        <View className={`rounded-xl border bg-raised px-3 ${BORDERS[tone]}`}>
            <View role={urgent ? "alert" : "status"} className="flex-row items-center gap-3 py-3">
                <ToneIcon tone={tone} />
                <Text variant="supporting" tone="primary" className="flex-1">
                    {message}
                </Text>
            </View>
            {action && <Button variant="text" className="-mt-3 self-end" {...action} />}
        </View>
    );
}

/** Shows an error, if there is one, in words for the user. */
export function ErrorNotice({ error }) {
    return error ? <Notice tone="error" message={explain(error)} /> : null;
}

import { tapFeedback } from "../../services/haptics.js";
import { IconButton } from "./IconButton.js";

/** A round checkbox on a 44-point target; `label` is its name for screen readers. */
export function TickButton({ checked = false, onPress, ...props }) {
    return (
        <IconButton
            role="checkbox"
            aria-checked={checked}
            icon={checked ? "checkmark-circle" : "ellipse-outline"}
            size={26}
            tone={checked ? "success" : "muted"}
            onPress={() => {
                tapFeedback();
                onPress();
            }}
            {...props}
        />
    );
}

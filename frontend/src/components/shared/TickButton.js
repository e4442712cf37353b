import { tapFeedback } from "../../services/haptics.js";
import { Icon } from "./Icon.js";
import { Touchable } from "./Touchable.js";

/** A round checkbox on a 44-point target; `label` is its name for screen readers. */
export function TickButton({ label, checked = false, onPress, ...props }) {
    return (
        <Touchable
            role="checkbox"
            aria-label={label}
            aria-checked={checked}
            onPress={() => {
                tapFeedback();
                onPress();
            }}
            className="h-11 w-11 items-center justify-center rounded-full"
            {...props}
        >
            <Icon
                name={checked ? "checkmark-circle" : "ellipse-outline"}
                size={26}
                tone={checked ? "success" : "muted"}
            />
        </Touchable>
    );
}

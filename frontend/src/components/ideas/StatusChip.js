import { tapFeedback } from "../../services/haptics.js";
import { Chip } from "../shared/Chip.js";
import { statusIcon } from "./statusIcon.js";

/** A status as a checkbox; `onToggle` gets its id and whether it is now on. */
export function StatusChip({ status, on, onToggle }) {
    return (
        <Chip
            small
            role="checkbox"
            label={status.name}
            icon={statusIcon(status)}
            color={status.color}
            selected={on}
            onPress={() => {
                tapFeedback();
                onToggle(status.id, !on);
            }}
        />
    );
}

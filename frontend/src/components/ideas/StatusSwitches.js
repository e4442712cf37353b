import { withoutHidden } from "../../../../domain/labels.js";
import { useStatuses } from "../../hooks/useLabels.js";
import { tapFeedback } from "../../services/haptics.js";
import { Chip } from "../shared/Chip.js";
import { statusIcon } from "./statusIcon.js";

/** Each visible status as a checkbox, for a ChipRow; `onToggle` gets its id and whether it is now on. */
export function StatusSwitches({ statusIds, onToggle }) {
    return withoutHidden(useStatuses()).map((status) => (
        <Chip
            key={status.id}
            small
            role="checkbox"
            label={status.name}
            icon={statusIcon(status)}
            color={status.color}
            selected={statusIds.includes(status.id)}
            onPress={() => {
                tapFeedback();
                onToggle(status.id, !statusIds.includes(status.id));
            }}
        />
    ));
}

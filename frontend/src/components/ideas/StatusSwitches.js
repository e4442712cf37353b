import { distinctName, withoutHidden } from "../../../../domain/labels.js";
import { useStatuses } from "../../hooks/useLabels.js";
import { tapFeedback } from "../../services/haptics.js";
import { Chip } from "../shared/Chip.js";
import { statusIcon } from "./statusIcon.js";

/** A status as a checkbox; `onToggle` gets its id and whether it is now on. */
export function StatusSwitch({ status, on, onToggle, ...props }) {
    return (
        <Chip
            small
            role="checkbox"
            label={distinctName(status, "status")}
            icon={statusIcon(status)}
            color={status.color}
            selected={on}
            onPress={() => {
                tapFeedback();
                onToggle(status.id, !on);
            }}
            {...props}
        />
    );
}

/** Each visible status as a StatusSwitch, for a ChipRow. */
export function StatusSwitches({ statusIds, onToggle, limit }) {
    return withoutHidden(useStatuses())
        .slice(0, limit)
        .map((status) => (
            <StatusSwitch
                key={status.id}
                status={status}
                on={statusIds.includes(status.id)}
                onToggle={onToggle}
            />
        ));
}

import { useState } from "react";
import { STATUSES } from "../labels/kinds.js";
import { NewLabelDialog } from "../labels/NewLabelDialog.js";
import { Chip } from "../shared/Chip.js";
import { ChipRow } from "../shared/ChipRow.js";
import { StatusSwitches } from "./StatusSwitches.js";

/** An idea's statuses as switches, and a way to add one. `onChange` gets the idea's payload. */
export function StatusPicker({ statusIds, onChange }) {
    const [adding, setAdding] = useState(false);
    const toggle = (id, on) => onChange({ statusIds: { [id]: on } });
    return (
        <>
            <ChipRow wrap label="Statuses">
                <StatusSwitches statusIds={statusIds} onToggle={toggle} />
                <Chip
                    small
                    icon="add"
                    label="New"
                    aria-label="New status"
                    onPress={() => setAdding(true)}
                />
            </ChipRow>
            {adding && (
                <NewLabelDialog
                    kind={STATUSES}
                    onCreated={(id) => toggle(id, true)}
                    onClose={() => setAdding(false)}
                />
            )}
        </>
    );
}

import { useState } from "react";
import { STATUSES } from "../labels/kinds.js";
import { NewLabelDialog } from "../labels/NewLabelDialog.js";
import { Chip } from "../shared/Chip.js";
import { ChipRow } from "../shared/ChipRow.js";
import { StatusSwitches } from "./StatusSwitches.js";

/** The chip that makes a new status, whose id `onCreated` gets. */
export function NewStatusChip({ onPress, onCreated }) {
    const [adding, setAdding] = useState(false);
    return (
        <>
            <Chip
                small
                icon="add"
                label="New"
                aria-label="New status"
                onPress={() => {
                    onPress?.();
                    setAdding(true);
                }}
            />
            {adding && (
                <NewLabelDialog
                    kind={STATUSES}
                    onCreated={onCreated}
                    onClose={() => setAdding(false)}
                />
            )}
        </>
    );
}

/** An idea's statuses as switches, and a way to add one. `onChange` gets the idea's payload. */
export function StatusPicker({ statusIds, onChange }) {
    const toggle = (id, on) => onChange({ statusIds: { [id]: on } });
    return (
        <ChipRow wrap label="Statuses">
            <StatusSwitches statusIds={statusIds} onToggle={toggle} />
            <NewStatusChip onCreated={(id) => toggle(id, true)} />
        </ChipRow>
    );
}

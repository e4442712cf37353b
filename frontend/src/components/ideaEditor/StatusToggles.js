import { useState } from "react";
import { useEditorValue } from "../../hooks/useEditor.js";
import { useStatuses, withoutHidden } from "../../hooks/useLabels.js";
import { StatusChip } from "../ideas/StatusChip.js";
import { STATUSES } from "../labels/kinds.js";
import { NewLabelDialog } from "../labels/NewLabelDialog.js";
import { Chip } from "../shared/Chip.js";
import { ChipRow } from "../shared/ChipRow.js";
import { Section } from "../shared/Section.js";

export function StatusToggles({ editor }) {
    const statusIds = useEditorValue(editor, "statusIds");
    const [adding, setAdding] = useState(false);
    const toggle = (id, on) => editor.set({ statusIds: { [id]: on } });
    return (
        <Section small title="Statuses">
            <ChipRow wrap label="Statuses">
                {withoutHidden(useStatuses()).map((status) => (
                    <StatusChip
                        key={status.id}
                        status={status}
                        on={statusIds.includes(status.id)}
                        onToggle={toggle}
                    />
                ))}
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
        </Section>
    );
}

import { useEditorValue } from "../../hooks/useEditor.js";
import { useStatuses, withoutHidden } from "../../hooks/useLabels.js";
import { StatusChip } from "../ideas/StatusChip.js";
import { ChipRow } from "../shared/ChipRow.js";
import { Section } from "../shared/Section.js";

export function StatusToggles({ editor }) {
    const statusIds = useEditorValue(editor, "statusIds");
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
            </ChipRow>
        </Section>
    );
}

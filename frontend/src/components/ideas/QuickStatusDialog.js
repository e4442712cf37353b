import { attempt } from "../../hooks/attempt.js";
import { useStatuses, withoutHidden } from "../../hooks/useLabels.js";
import { useRecord } from "../../hooks/useLocalQuery.js";
import { useWorkspace } from "../../hooks/useSession.js";
import { Button } from "../shared/Button.js";
import { ChipRow } from "../shared/ChipRow.js";
import { Dialog } from "../shared/Dialog.js";
import { StatusChip } from "./StatusChip.js";

/** What holding a card opens: its statuses, and the way into selecting several. */
export function QuickStatusDialog({ card, onSelect, onClose }) {
    const workspace = useWorkspace();
    const { statusIds = [] } = useRecord("ideas", card.id) ?? card;
    const toggle = (id, on) =>
        attempt(() => workspace.update("ideas", card.id, { statusIds: { [id]: on } }));
    return (
        <Dialog
            visible
            title={card.title}
            onClose={onClose}
            actions={
                <>
                    <Button variant="outlined" label="Select several" onPress={onSelect} />
                    <Button label="Done" onPress={onClose} />
                </>
            }
        >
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
        </Dialog>
    );
}

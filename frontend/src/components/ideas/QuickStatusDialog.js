import { attempt } from "../../context/attempt.js";
import { useRecord } from "../../hooks/useLocalQuery.js";
import { useWorkspace } from "../../hooks/useSession.js";
import { setOnIdeas } from "../../services/ideas/bulkEdit.js";
import { Button } from "../shared/Button.js";
import { Dialog } from "../shared/Dialog.js";
import { StatusPicker } from "./StatusPicker.js";

/** What holding a card opens: its statuses, and the way into selecting several. */
export function QuickStatusDialog({ card, onSelect, onClose }) {
    const workspace = useWorkspace();
    const { statusIds = [] } = useRecord("ideas", card.id) ?? card;
    const save = (payload) => attempt(() => setOnIdeas(workspace, [card.id], payload));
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
            <StatusPicker statusIds={statusIds} onChange={save} />
        </Dialog>
    );
}

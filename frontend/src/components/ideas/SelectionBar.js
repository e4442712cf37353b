import { useState } from "react";
import { View } from "react-native";
import { countOf } from "../../../../domain/text.js";
import { attempt, offerUndo } from "../../context/attempt.js";
import { useWorkspace } from "../../hooks/useSession.js";
import { setOnIdeas } from "../../services/ideas/bulkEdit.js";
import { Chip } from "../shared/Chip.js";
import { ChipRow } from "../shared/ChipRow.js";
import { AssignSelected } from "../team/AssignSelected.js";
import { BulkStatusDialog } from "./BulkStatusDialog.js";
import { PlanShootDialog } from "./PlanShootDialog.js";

/** What can be done to the selected ideas at once. Each action ends the selection, with an Undo. */
export function SelectionBar({ ids, onDone }) {
    const workspace = useWorkspace();
    const [dialog, setDialog] = useState(null);
    const close = () => setDialog(null);
    const ideas = countOf(ids.length, "idea");

    const apply = (payload, message) =>
        attempt(async () => {
            offerUndo(message, await setOnIdeas(workspace, ids, payload));
            onDone();
        });
    const dialogProps = { ideas, onApply: apply, onClose: close };
    const disabled = ids.length === 0;

    return (
        <View className="border-t border-divider bg-low px-4 py-2">
            <ChipRow label="Change the selected ideas">
                <Chip
                    icon="pricetag-outline"
                    label="Status"
                    disabled={disabled}
                    onPress={() => setDialog("status")}
                />
                <Chip
                    icon="videocam-outline"
                    label="Plan shoot"
                    disabled={disabled}
                    onPress={() => setDialog("shoot")}
                />
                <AssignSelected ids={ids} ideas={ideas} onApply={apply} />
            </ChipRow>
            {dialog === "status" && <BulkStatusDialog {...dialogProps} />}
            {dialog === "shoot" && <PlanShootDialog {...dialogProps} />}
        </View>
    );
}

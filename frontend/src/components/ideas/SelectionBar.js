import { useState } from "react";
import { View } from "react-native";
import { countOf, formatCount } from "../../../../domain/text.js";
import { useMatchingIds } from "../../hooks/useSelection.js";
import { Button } from "../shared/Button.js";
import { Chip } from "../shared/Chip.js";
import { ChipRow } from "../shared/ChipRow.js";
import { DayPicker } from "../shared/DayPicker.js";
import { IconButton } from "../shared/IconButton.js";
import { Text } from "../shared/Text.js";
import { AssignSelected } from "../team/AssignSelected.js";
import { BulkCampaignDialog } from "./BulkCampaignDialog.js";
import { BulkStatusDialog } from "./BulkStatusDialog.js";
import { PlanShootDialog } from "./PlanShootDialog.js";
import { useBulkActions } from "./useBulkActions.js";

/**
 * What can be done at once to the ideas of a useSelection. Those that `filter` hides are left as
 * they are. Each action ends the selection, with an Undo.
 */
export function SelectionBar({ selection, filter }) {
    const matching = useMatchingIds(filter);
    const ids = matching?.filter((id) => selection.picked.has(id)) ?? [];
    const hidden = matching ? selection.picked.size - ids.length : 0;
    const hasAll = ids.length > 0 && ids.length === matching.length;
    const actions = useBulkActions(ids, selection.end);
    const [dialog, setDialog] = useState(null);

    const ideas = countOf(ids.length, "idea");
    const disabled = ids.length === 0;
    const dialogProps = { ids, ideas, onApply: actions.set, onClose: () => setDialog(null) };
    const chips = [
        ["Status", "pricetag-outline", () => setDialog("status")],
        ["Stage", "albums-outline", actions.pickStage],
        ["Category", "folder-outline", actions.pickCategory],
        ["Campaign", "megaphone-outline", () => setDialog("campaign")],
        ["Plan shoot", "videocam-outline", () => setDialog("shoot")],
        ["Publish date", "send-outline", () => setDialog("publish")],
    ];

    return (
        <View className="border-t border-divider bg-low px-4 pb-1">
            <View className="-mr-2.5 flex-row items-center">
                <View aria-live="polite" className="flex-1">
                    <Text variant="cardTitle">{formatCount(ids.length)} selected</Text>
                    {hidden > 0 && (
                        <Text variant="meta" tone="warning">
                            {formatCount(hidden)} hidden by the filter will not change
                        </Text>
                    )}
                </View>
                <Button
                    variant="text"
                    label={hasAll ? "Select none" : "Select all"}
                    disabled={!matching?.length}
                    onPress={() => selection.pick(hasAll ? [] : matching)}
                />
                <IconButton
                    icon="trash-outline"
                    label="Delete"
                    size={22}
                    disabled={disabled}
                    onPress={actions.askToDelete}
                />
            </View>
            <ChipRow label="Change the selected ideas">
                {chips.map(([label, icon, onPress]) => (
                    <Chip key={label} {...{ label, icon, disabled, onPress }} />
                ))}
                <AssignSelected ids={ids} ideas={ideas} onApply={actions.set} />
            </ChipRow>
            {dialog === "status" && <BulkStatusDialog {...dialogProps} />}
            {dialog === "shoot" && <PlanShootDialog {...dialogProps} />}
            {dialog === "campaign" && (
                <BulkCampaignDialog {...dialogProps} onPick={actions.addToCampaign} />
            )}
            <DayPicker
                visible={dialog === "publish"}
                title={`Publish date of ${ideas}`}
                value={null}
                onChange={actions.setPublishDate}
                onClose={dialogProps.onClose}
            />
        </View>
    );
}

import { View } from "react-native";
import { countsByLabel, withoutHidden } from "../../../../domain/labels.js";
import { formatCount } from "../../../../domain/text.js";
import { useStatuses } from "../../hooks/useLabels.js";
import { useLocalQuery } from "../../hooks/useLocalQuery.js";
import { countStatusSets } from "../../services/ideas/bulkEdit.js";
import { Button } from "../shared/Button.js";
import { Dialog } from "../shared/Dialog.js";
import { Row } from "../shared/Row.js";
import { Text } from "../shared/Text.js";
import { statusIcon } from "./statusIcon.js";

function describeShare(count, total) {
    if (count === 0) return "On none";
    return count === total ? "On all" : `On ${formatCount(count)} of ${formatCount(total)}`;
}

/** Sets or clears a status on the selected ideas, and says how many of them have each. */
export function BulkStatusDialog({ ids, ideas, onApply, onClose }) {
    const statuses = withoutHidden(useStatuses());
    const { data: counts } = useLocalQuery(["selectedStatuses", ids], ["ideas"], (workspace) =>
        countStatusSets(workspace, ids).then(countsByLabel),
    );
    const switchTo = (on, { id, name }) =>
        onApply(
            { statusIds: { [id]: on } },
            (changed) => `“${name}” ${on ? "set on" : "cleared from"} ${changed}`,
        );
    if (!counts) return null;

    return (
        <Dialog
            visible
            title={`Statuses of ${ideas}`}
            onClose={onClose}
            actions={<Button variant="outlined" label="Cancel" onPress={onClose} />}
        >
            {statuses.length === 0 && (
                <Text tone="secondary" className="text-center">
                    All your statuses are hidden. Show one under More, in Categories and Statuses.
                </Text>
            )}
            <View className="-mx-4">
                {statuses.map((status) => (
                    <Row
                        key={status.id}
                        icon={statusIcon(status)}
                        color={status.color}
                        label={status.name}
                        detail={describeShare(counts[status.id] ?? 0, ids.length)}
                    >
                        <Button
                            variant="text"
                            label="Set"
                            aria-label={`Set ${status.name}`}
                            disabled={counts[status.id] === ids.length}
                            onPress={() => switchTo(true, status)}
                        />
                        <Button
                            variant="text"
                            label="Clear"
                            aria-label={`Clear ${status.name}`}
                            disabled={!counts[status.id]}
                            onPress={() => switchTo(false, status)}
                        />
                    </Row>
                ))}
            </View>
        </Dialog>
    );
}

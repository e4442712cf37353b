import { View } from "react-native";
import { withoutHidden } from "../../../../domain/labels.js";
import { useStatuses } from "../../hooks/useLabels.js";
import { Button } from "../shared/Button.js";
import { Dialog } from "../shared/Dialog.js";
import { Row } from "../shared/Row.js";
import { Text } from "../shared/Text.js";

export function BulkStatusDialog({ ideas, onApply, onClose }) {
    const statuses = withoutHidden(useStatuses());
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
                {statuses.map(({ id, name, color }) => (
                    <Row key={id} color={color} label={name}>
                        <Button
                            variant="text"
                            label="Set"
                            aria-label={`Set ${name}`}
                            onPress={() =>
                                onApply({ statusIds: { [id]: true } }, `“${name}” set on ${ideas}`)
                            }
                        />
                        <Button
                            variant="text"
                            label="Clear"
                            aria-label={`Clear ${name}`}
                            onPress={() =>
                                onApply(
                                    { statusIds: { [id]: false } },
                                    `“${name}” cleared from ${ideas}`,
                                )
                            }
                        />
                    </Row>
                ))}
            </View>
        </Dialog>
    );
}

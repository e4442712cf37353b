import { router } from "expo-router";
import { View } from "react-native";
import { fieldError } from "../../../../domain/records.js";
import { cutText } from "../../../../domain/text.js";
import { useDrafts } from "../../hooks/useDrafts.js";
import { Card } from "../shared/Card.js";
import { Icon } from "../shared/Icon.js";
import { Text } from "../shared/Text.js";

function reasonFor({ table, texts }) {
    const errors = Object.entries(texts).map(([field, text]) => fieldError(table, field, text));
    return errors.find(Boolean) ?? "It needs a title.";
}

/** A card for each draft of some tables. `routes` gives each table's editor, such as "/idea". */
export function DraftCards({ routes }) {
    return useDrafts(...Object.keys(routes)).map((draft) => (
        <Card
            key={draft.id}
            className="mb-3 flex-row items-center gap-3 border-dashed border-warning p-3"
            onPress={() => router.navigate(`${routes[draft.table]}/${draft.id}`)}
        >
            <Icon name="create-outline" tone="warning" />
            <View className="flex-1">
                <Text numberOfLines={2}>{cutText(Object.values(draft.texts)[0].trim(), 200)}</Text>
                <Text variant="meta" tone="warning">
                    Draft on this device. {reasonFor(draft)}
                </Text>
            </View>
        </Card>
    ));
}

import { router } from "expo-router";
import { View } from "react-native";
import { fieldError } from "../../../../domain/records.js";
import { parentTable } from "../../../../domain/relations.js";
import { TABLES } from "../../../../domain/tables.js";
import { cutText } from "../../../../domain/text.js";
import { useDrafts } from "../../hooks/useDrafts.js";
import { Card } from "../shared/Card.js";
import { Icon } from "../shared/Icon.js";
import { Text } from "../shared/Text.js";

const EDITORS = {
    ideas: "/idea",
    versions: "/version",
    posts: "/post",
    notes: "/note",
    todos: "/todo",
    files: "/file",
};

/** A record with no screen of its own is edited on its parent's. */
const editorOf = ({ table, id, initial }) =>
    EDITORS[table]
        ? `${EDITORS[table]}/${id}`
        : `${EDITORS[parentTable(table)]}/${initial[TABLES[table].parent]}`;

function reasonFor({ table, texts }) {
    const errors = Object.entries(texts).map(([field, text]) => fieldError(table, field, text));
    return errors.find(Boolean) ?? "It needs a title.";
}

/** A card for each draft of some tables that any `search` finds, which opens its editor. */
export function DraftCards({ tables, search }) {
    return useDrafts(tables, search).map((draft) => (
        <Card
            key={draft.id}
            className="mb-3 flex-row items-center gap-3 border-dashed border-warning p-3"
            onPress={() => router.navigate(editorOf(draft))}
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

import { View } from "react-native";
import { TABLES, typedFields } from "../../../../domain/tables.js";
import { Text } from "../shared/Text.js";

/** A record's typed fields that hold text, but for its name, read-only, each under its label. */
export function StoredTexts({ table, texts }) {
    return typedFields(table)
        .filter((field) => texts[field] && field !== "name")
        .map((field) => (
            <View key={field} className="gap-0.5">
                <Text variant="meta" tone="muted">
                    {TABLES[table].fields[field].label}
                </Text>
                <Text selectable>{texts[field]}</Text>
            </View>
        ));
}

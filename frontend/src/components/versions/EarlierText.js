import { useMemo } from "react";
import { View } from "react-native";
import { TABLES } from "../../../../domain/tables.js";
import { attempt } from "../../context/attempt.js";
import { showToast } from "../../context/useToast.js";
import { useWorkspace } from "../../hooks/useSession.js";
import { formatInstant } from "../../services/days.js";
import { restoreTexts } from "../../services/history/history.js";
import { Legend } from "../changes/Legend.js";
import { TextChanges } from "../changes/TextChanges.js";
import { Button } from "../shared/Button.js";
import { goBack } from "../shared/goBack.js";
import { InnerScreen } from "../shared/InnerScreen.js";

/** One entry of History against the record as it is now, to be restored whole or by field. */
export function EarlierText({ table, record, entry: { keptAt, texts }, onBack }) {
    const workspace = useWorkspace();
    const fields = useMemo(() => Object.keys(texts), [texts]);
    const changed = fields.filter((field) => texts[field] !== record[field]);
    const before = { name: "Earlier", note: "words that it brings back", texts };
    const after = { name: "Now", note: "words that a restore takes out", texts: record };

    const restore = (restored) => () =>
        attempt(async () => {
            const entries = restored.map((field) => [field, texts[field]]);
            await restoreTexts(workspace, table, record.id, Object.fromEntries(entries));
            showToast({ message: "Restored. The text it replaced is in History." });
            goBack();
        });

    const footer = (
        <View className="gap-1">
            {changed.length > 1 && (
                <View className="-mt-2 flex-row flex-wrap justify-center gap-x-2">
                    {changed.map((field) => (
                        <Button
                            key={field}
                            variant="text"
                            label={`Restore ${TABLES[table].fields[field].label.toLowerCase()} only`}
                            onPress={restore([field])}
                        />
                    ))}
                </View>
            )}
            <Button
                label="Restore this text"
                disabled={changed.length === 0}
                onPress={restore(changed)}
            />
        </View>
    );

    return (
        <InnerScreen scroll title={formatInstant(keptAt)} onBack={onBack} footer={footer}>
            <View className="gap-1">
                <Legend before={before} after={after} />
                <TextChanges table={table} fields={fields} before={before} after={after} />
            </View>
        </InnerScreen>
    );
}

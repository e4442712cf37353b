import { useMemo, useState } from "react";
import { View } from "react-native";
import { compareTexts } from "../../../../domain/diff/words.js";
import { TABLES } from "../../../../domain/tables.js";
import { countOf } from "../../../../domain/text.js";
import { Button } from "../shared/Button.js";
import { Card } from "../shared/Card.js";
import { SideBySide } from "../shared/SideBySide.js";
import { Text } from "../shared/Text.js";
import { MarkedText } from "./MarkedText.js";
import { PlainRows } from "./PlainRows.js";

function Field({ table, field, children }) {
    return (
        <View className="gap-1">
            <Text variant="meta" tone="muted">
                {TABLES[table].fields[field].label}
            </Text>
            {children}
        </View>
    );
}

function Whole({ table, fields, side: { name, texts } }) {
    const written = fields.filter((field) => texts[field]);
    return (
        <Card className="grow gap-3 p-4">
            <Text heading={2} variant="cardTitle">
                {name}
            </Text>
            {written.length === 0 && <Text tone="muted">No text</Text>}
            {written.map((field) => (
                <Field key={field} table={table} field={field}>
                    <PlainRows text={texts[field]} />
                </Field>
            ))}
        </Card>
    );
}

function summarise({ count, related }) {
    if (!related) return "Little in common";
    return count === 0 ? "No changes" : countOf(count, "change");
}

/**
 * What differs in some `fields` between two sides, each { name, texts }: words that only `before`
 * has are struck through, and those that only `after` has are underlined. Unrelated texts, or a tap,
 * show the two whole. `detail` follows the count of changes.
 */
export function TextChanges({ table, fields, before, after, detail }) {
    const comparison = useMemo(
        () => compareTexts(fields.map((field) => [before.texts[field], after.texts[field]])),
        [fields, before.texts, after.texts],
    );
    const [wantsWhole, setWantsWhole] = useState(false);
    const whole = wantsWhole || !comparison.related;

    return (
        <View>
            <View className="min-h-11 flex-row items-center gap-2">
                <Text role="status" variant="supporting" className="flex-1">
                    {[summarise(comparison), detail].filter(Boolean).join(" · ")}
                </Text>
                {comparison.related && (
                    <Button
                        variant="text"
                        label={whole ? "Show changes" : "Show both whole"}
                        onPress={() => setWantsWhole(!whole)}
                    />
                )}
            </View>
            {whole ? (
                <SideBySide>
                    <Whole table={table} fields={fields} side={before} />
                    <Whole table={table} fields={fields} side={after} />
                </SideBySide>
            ) : (
                <Card className="gap-3 p-4">
                    {fields.map(
                        (field, index) =>
                            comparison.pieces[index].length > 0 && (
                                <Field key={field} table={table} field={field}>
                                    <MarkedText pieces={comparison.pieces[index]} />
                                </Field>
                            ),
                    )}
                </Card>
            )}
        </View>
    );
}

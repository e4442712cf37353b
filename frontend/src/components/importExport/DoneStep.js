import { router } from "expo-router";
import { View } from "react-native";
import { countOf, formatCount } from "../../../../domain/text.js";
import { Button } from "../shared/Button.js";
import { InnerScreen } from "../shared/InnerScreen.js";
import { ErrorNotice } from "../shared/Notice.js";
import { Row } from "../shared/Row.js";
import { RowGroup } from "../shared/RowGroup.js";
import { Section } from "../shared/Section.js";
import { Outcome } from "./Outcome.js";
import { Caveats, Creations } from "./PlanSummary.js";

export function headline({ summary, error }) {
    if (!summary.finished) return error ? "The import stopped" : "Import cancelled";
    return summary.ideas > 0 ? `Imported ${countOf(summary.ideas, "idea")}` : "Imported";
}

/** The last step: what arrived and what did not, with the way back. */
export function DoneStep({ result, otherSheets = [], onUndo, onResume, onSheet, onMore }) {
    const { plan, summary, error } = result;
    const { finished } = summary;
    const next = finished
        ? { label: "See ideas", onPress: () => router.dismissTo("/") }
        : { label: "Import the rest", onPress: onResume };
    return (
        <InnerScreen
            title="Import"
            scroll
            footer={
                <View className="flex-row gap-3">
                    <Button variant="outlined" label="Undo" className="flex-1" onPress={onUndo} />
                    <Button className="flex-1" {...next} />
                </View>
            }
        >
            <Outcome
                tone={finished ? "success" : "warning"}
                title={headline(result)}
                message={
                    finished
                        ? `From “${plan.name}”. It syncs to your other devices like any edit.`
                        : `Ideas that had arrived, each of them whole: ${formatCount(summary.ideas)}.`
                }
            />
            <ErrorNotice error={error} />
            {finished && <Creations plan={plan} title="Created" />}
            {finished && otherSheets.length > 0 && (
                <Section title="Import another sheet">
                    <RowGroup>
                        {otherSheets.map((sheet, index) => (
                            <Row
                                key={index}
                                icon="document-outline"
                                label={sheet.name}
                                value={countOf(sheet.rows.length, "row")}
                                onPress={() => onSheet(sheet)}
                            />
                        ))}
                    </RowGroup>
                </Section>
            )}
            {finished && <Caveats plan={plan} />}
            <Button variant="text" label="Import something else" onPress={onMore} />
        </InnerScreen>
    );
}

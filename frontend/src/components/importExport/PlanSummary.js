import { View } from "react-native";
import { TABLES } from "../../../../domain/tables.js";
import { countOf, formatCount } from "../../../../domain/text.js";
import { nameSome } from "../../services/importing/sheet.js";
import { RowGroup } from "../shared/RowGroup.js";
import { Section } from "../shared/Section.js";
import { Text } from "../shared/Text.js";

/** A titled card with a line of text in each row, or nothing if there are no lines. */
export function Lines({ title, lines }) {
    if (lines.length === 0) return null;
    return (
        <Section title={title}>
            <RowGroup>
                {lines.map((line, index) => (
                    <View key={index} className="px-4 py-3">
                        <Text variant="supporting" tone="primary">
                            {line}
                        </Text>
                    </View>
                ))}
            </RowGroup>
        </Section>
    );
}

// A table of labels is named by its own plural: "2 categories".
function describeLabels(table, labels) {
    const names = labels
        .filter((label) => label.table === table)
        .map(({ payload }) => payload.name);
    const noun = names.length === 1 ? TABLES[table].noun : table;
    return `${formatCount(names.length)} new ${noun}: ${nameSome(names)}`;
}

export function Creations({ plan: { counts, labels }, title = "What will be created" }) {
    const records = Object.entries(counts)
        .filter(([, count]) => count > 0)
        .map(([table, count]) => countOf(count, TABLES[table]?.noun ?? "draft"));
    const labelTables = [...new Set(labels.map(({ table }) => table))];
    const lines = [
        records.join(", "),
        ...labelTables.map((table) => describeLabels(table, labels)),
    ];
    return <Lines title={title} lines={lines.filter(Boolean)} />;
}

/** All that does not arrive just as it was, and why. */
export function Caveats({ plan }) {
    return (
        <>
            <Lines title="Changed to fit" lines={plan.changed} />
            <Lines title="Left out" lines={plan.leftOut} />
        </>
    );
}

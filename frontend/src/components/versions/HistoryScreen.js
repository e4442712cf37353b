import { useLocalSearchParams } from "expo-router";
import { useMemo, useState } from "react";
import { TEXTS_PER_VERSION } from "../../../../domain/history.js";
import { titleFrom } from "../../../../domain/ideas.js";
import { describeLength, measureScript } from "../../../../domain/readTime.js";
import { TYPED_TABLES } from "../../../../domain/relations.js";
import { useGradualCount } from "../../hooks/useGradualCount.js";
import { useHistory } from "../../hooks/useHistory.js";
import { useRecord } from "../../hooks/useLocalQuery.js";
import { formatInstant } from "../../services/days.js";
import { Card } from "../shared/Card.js";
import { EmptyState } from "../shared/EmptyState.js";
import { InnerScreen } from "../shared/InnerScreen.js";
import { Text } from "../shared/Text.js";
import { EarlierText } from "./EarlierText.js";

const RULES = {
    versions: `This device keeps a version's last ${TEXTS_PER_VERSION} earlier texts: one every few minutes while you write, and one before each large deletion, restore, or change from another device.`,
    others: `This device keeps the last ${TEXTS_PER_VERSION} texts that another device, a conflict or a restore replaced.`,
};

const REASONS = { sync: "Before a change from another device", conflict: "Not kept in a conflict" };

function Entry({ table, entry: { keptAt, texts, reason }, onPress }) {
    const length = useMemo(
        () => table === "versions" && describeLength(measureScript(texts)),
        [table, texts],
    );
    const preview = texts.body || texts.description || Object.values(texts).find(Boolean);
    return (
        <Card className="px-4 py-3" onPress={onPress}>
            <Text variant="cardTitle">
                {[formatInstant(keptAt), length].filter(Boolean).join(" · ")}
            </Text>
            <Text variant="supporting" numberOfLines={2}>
                {titleFrom(preview)}
            </Text>
            {reason && (
                <Text variant="meta" tone="muted">
                    {REASONS[reason]}
                </Text>
            )}
        </Card>
    );
}

/** The earlier texts of a version or, with `table` in the address, of another record. */
export function HistoryScreen() {
    const { versionId: id, table: named } = useLocalSearchParams();
    const table = TYPED_TABLES.includes(named) ? named : "versions";
    const record = useRecord(table, id);
    const entries = useHistory(id);
    const count = useGradualCount(entries?.length ?? 0);
    const [shown, setShown] = useState(null);
    const rule = RULES[table] ?? RULES.others;

    if (shown && record && !record.purged) {
        const close = () => setShown(null);
        return <EarlierText table={table} record={record} entry={shown} onBack={close} />;
    }
    return (
        <InnerScreen scroll title="History">
            {entries?.length === 0 && (
                <EmptyState icon="time" title="No earlier text yet" message={rule} />
            )}
            {entries?.length > 0 && <Text variant="supporting">{rule}</Text>}
            {entries?.slice(0, count).map((entry) => (
                <Entry key={entry.id} table={table} entry={entry} onPress={() => setShown(entry)} />
            ))}
        </InnerScreen>
    );
}

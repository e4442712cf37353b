import { useLocalSearchParams } from "expo-router";
import { useMemo, useState } from "react";
import { titleFrom } from "../../../../domain/ideas.js";
import { describeLength, measureScript } from "../../../../domain/readTime.js";
import { attempt } from "../../context/attempt.js";
import { showToast } from "../../context/useToast.js";
import { useLocalQuery } from "../../hooks/useLocalQuery.js";
import { useWorkspace } from "../../hooks/useSession.js";
import { listHistory, TEXTS_PER_VERSION } from "../../services/database/history.js";
import { formatInstant } from "../../services/days.js";
import { restoreTexts } from "../../services/versions/versions.js";
import { StoredTexts } from "../editing/StoredTexts.js";
import { Button } from "../shared/Button.js";
import { Card } from "../shared/Card.js";
import { EmptyState } from "../shared/EmptyState.js";
import { goBack } from "../shared/goBack.js";
import { InnerScreen } from "../shared/InnerScreen.js";
import { Text } from "../shared/Text.js";

const RULE = `This device keeps a version's last ${TEXTS_PER_VERSION} earlier texts: one every few minutes while you write, and one before each large deletion or restore.`;

function Entry({ entry: { keptAt, texts }, onPress }) {
    const length = useMemo(() => describeLength(measureScript(texts)), [texts]);
    return (
        <Card className="px-4 py-3" onPress={onPress}>
            <Text variant="cardTitle">
                {formatInstant(keptAt)} · {length}
            </Text>
            <Text variant="supporting" numberOfLines={2}>
                {titleFrom(texts.body) || titleFrom(texts.hook)}
            </Text>
        </Card>
    );
}

export function HistoryScreen() {
    const { versionId } = useLocalSearchParams();
    const workspace = useWorkspace();
    const [shown, setShown] = useState(null);
    const { data: entries } = useLocalQuery(["history", versionId], ["history"], () =>
        workspace.read((db) => listHistory(db, versionId)),
    );

    async function restore() {
        await restoreTexts(workspace, versionId, shown.texts);
        showToast({ message: "Restored. The text it replaced is in History." });
        goBack();
    }

    if (shown) {
        return (
            <InnerScreen
                scroll
                title={formatInstant(shown.keptAt)}
                onBack={() => setShown(null)}
                footer={<Button label="Restore this text" onPress={() => attempt(restore)} />}
            >
                <StoredTexts table="versions" texts={shown.texts} />
            </InnerScreen>
        );
    }
    return (
        <InnerScreen scroll title="History">
            {entries?.length === 0 && (
                <EmptyState icon="time" title="No earlier text yet" message={RULE} />
            )}
            {entries?.length > 0 && <Text variant="supporting">{RULE}</Text>}
            {entries?.map((entry) => (
                <Entry key={entry.id} entry={entry} onPress={() => setShown(entry)} />
            ))}
        </InnerScreen>
    );
}

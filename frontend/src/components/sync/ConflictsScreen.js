import { useLocalSearchParams } from "expo-router";
import { FORMATS } from "../../../../domain/formats.js";
import { TABLES } from "../../../../domain/tables.js";
import { attempt } from "../../context/attempt.js";
import { useConflicts } from "../../hooks/useConflicts.js";
import { useWorkspace } from "../../hooks/useSession.js";
import { formatInstant } from "../../services/days.js";
import { settleConflict } from "../../services/sync/conflicts.js";
import { Button } from "../shared/Button.js";
import { Card } from "../shared/Card.js";
import { EmptyState } from "../shared/EmptyState.js";
import { goBack } from "../shared/goBack.js";
import { InnerScreen } from "../shared/InnerScreen.js";
import { Section } from "../shared/Section.js";
import { SideBySide } from "../shared/SideBySide.js";
import { Text } from "../shared/Text.js";

const BOTH_MEANS = {
    ideas: "adds the other text to the description, or to a new idea if it does not fit",
    files: "puts both in the title",
    versions: "makes a second version",
    notes: "makes a second note",
    todos: "makes a second to-do",
};

function Side({ caption, text, action, onKeep }) {
    return (
        <Card className="grow gap-2 p-4">
            <Text variant="meta" tone="muted">
                {caption}
            </Text>
            <Text selectable className="grow">
                {text || "(empty)"}
            </Text>
            <Button variant="outlined" label={action} onPress={onKeep} />
        </Card>
    );
}

function Conflict({ conflict: { copy, record, idea }, onKeep }) {
    const place = [
        (idea ?? record).title,
        FORMATS[record.format]?.name,
        TABLES[copy.table].fields[copy.field].label,
    ];
    return (
        <Section title={place.filter(Boolean).join(" · ")}>
            <SideBySide>
                <Side
                    caption="Current text"
                    text={record[copy.field]}
                    action="Keep current"
                    onKeep={() => onKeep("current")}
                />
                <Side
                    caption={`Other text, from ${formatInstant(copy.createdAt)}`}
                    text={copy.text}
                    action="Keep other"
                    onKeep={() => onKeep("other")}
                />
            </SideBySide>
            <Button label="Keep both" onPress={() => onKeep("both")} />
            <Text variant="meta" className="text-center">
                Keeping both {BOTH_MEANS[copy.table] ?? "puts one text after the other"}.
            </Text>
        </Section>
    );
}

export function ConflictsScreen() {
    const workspace = useWorkspace();
    const conflicts = useConflicts(useLocalSearchParams().id);

    async function settle(copy, keep) {
        const settled = await attempt(() => settleConflict(workspace, copy, keep));
        if (settled && conflicts.length === 1) goBack();
    }

    return (
        <InnerScreen title="Changed on two devices" scroll>
            {conflicts?.length === 0 && (
                <EmptyState icon="checkmark" message="Nothing is left to review." />
            )}
            {conflicts?.map((conflict) => (
                <Conflict
                    key={conflict.copy.id}
                    conflict={conflict}
                    onKeep={(keep) => settle(conflict.copy, keep)}
                />
            ))}
        </InnerScreen>
    );
}

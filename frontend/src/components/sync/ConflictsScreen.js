import { useLocalSearchParams } from "expo-router";
import { useMemo, useState } from "react";
import { View } from "react-native";
import { recordName } from "../../../../domain/recordNames.js";
import { TABLES } from "../../../../domain/tables.js";
import { countOf } from "../../../../domain/text.js";
import { attempt, offerUndo } from "../../context/attempt.js";
import { useConflicts } from "../../hooks/useConflicts.js";
import { useWorkspace } from "../../hooks/useSession.js";
import { formatInstant } from "../../services/days.js";
import { settleConflict, textsOfCopies } from "../../services/sync/conflicts.js";
import { Legend } from "../changes/Legend.js";
import { TextChanges } from "../changes/TextChanges.js";
import { Button } from "../shared/Button.js";
import { EmptyState } from "../shared/EmptyState.js";
import { goBack } from "../shared/goBack.js";
import { InnerScreen } from "../shared/InnerScreen.js";
import { Text } from "../shared/Text.js";

const TITLE = "Changed on two devices";

const BOTH_MEANS = {
    ideas: "adds the other text to the description, or to a new idea if it does not fit",
    files: "puts both in the title",
    posts: "puts both in the caption",
};

const OUTCOMES = {
    current: "Kept the current text. The other is in History.",
    other: "Kept the other text. The one it replaced is in History.",
    both: "Kept both",
};

function describeAuthor({ here, at }) {
    const device = here === null ? "" : ` on ${here ? "this" : "another"} device`;
    return at ? `written${device}, ${formatInstant(at)}` : "written later";
}

/** Who wrote one side. It goes field by field where each device won some of them. */
function describeSide({ table, copies }, side) {
    const authors = copies.map((copy) => copy.authors[side]);
    if (authors.every(({ here }) => here === authors[0].here)) {
        return describeAuthor(authors.reduce((a, b) => (b.at > a.at ? b : a)));
    }
    return copies
        .map(({ field }, index) => {
            const label = TABLES[table].fields[field].label.toLowerCase();
            return `${label} ${describeAuthor(authors[index])}`;
        })
        .join("; ");
}

function Conflict({ conflict }) {
    const { table, record, idea, copies, waiting } = conflict;
    const other = useMemo(() => textsOfCopies(copies), [copies]);
    const fields = useMemo(() => Object.keys(other), [other]);
    const before = { name: "Other", note: describeSide(conflict, "other"), texts: other };
    const after = { name: "Current", note: describeSide(conflict, "current"), texts: record };
    return (
        <View className="gap-2">
            <Text heading={2} variant="section">
                {recordName(table, record, idea)}
            </Text>
            <Legend before={before} after={after} />
            <TextChanges
                table={table}
                fields={fields}
                before={before}
                after={after}
                detail={waiting > 0 && `${countOf(waiting, "more text")} after this`}
            />
            <Text variant="meta" className="pt-1 text-center">
                Keeping both {BOTH_MEANS[table] ?? `makes a second ${TABLES[table].noun}`}. A text
                that you do not keep goes to History.
            </Text>
        </View>
    );
}

function Choices({ onKeep }) {
    const choice = (keep) => ({ label: `Keep ${keep}`, onPress: () => onKeep(keep) });
    return (
        <View className="gap-2">
            <View className="flex-row gap-2">
                <Button variant="outlined" className="flex-1" {...choice("other")} />
                <Button variant="outlined" className="flex-1" {...choice("current")} />
            </View>
            <Button {...choice("both")} />
        </View>
    );
}

/** One record at a time, so that its buttons stay in view. */
export function ConflictsScreen() {
    const workspace = useWorkspace();
    const conflicts = useConflicts(useLocalSearchParams().id);
    const [shownId, setShownId] = useState(null);

    if (!conflicts?.length) {
        return (
            <InnerScreen title={TITLE}>
                {conflicts && <EmptyState icon="checkmark" message="Nothing is left to review." />}
            </InnerScreen>
        );
    }
    const index = Math.max(
        0,
        conflicts.findIndex(({ record }) => record.id === shownId),
    );
    const conflict = conflicts[index];
    const next = conflicts[(index + 1) % conflicts.length];
    // One that arrives meanwhile must not slip under the user's finger.
    if (shownId !== conflict.record.id) setShownId(conflict.record.id);

    async function settle(keep) {
        const undo = await settleConflict(workspace, conflict.copies[0], keep);
        if (conflict.waiting === 0 && next === conflict) goBack();
        else if (conflict.waiting === 0) setShownId(next.record.id);
        offerUndo(OUTCOMES[keep], undo);
    }

    return (
        <InnerScreen
            key={conflict.record.id}
            scroll
            title={TITLE}
            footer={<Choices onKeep={(keep) => attempt(() => settle(keep))} />}
        >
            {next !== conflict && (
                <View className="-my-3 flex-row items-center justify-between">
                    <Text variant="supporting">
                        {index + 1} of {conflicts.length}
                    </Text>
                    <Button
                        variant="text"
                        label="Next"
                        onPress={() => setShownId(next.record.id)}
                    />
                </View>
            )}
            <Conflict conflict={conflict} />
        </InnerScreen>
    );
}

import { useState } from "react";
import { View } from "react-native";
import { formatSize } from "../../../../domain/files.js";
import { countOf, formatCount } from "../../../../domain/text.js";
import { confirmDelete } from "../../context/usePrompts.js";
import { useLastImport } from "../../hooks/useImport.js";
import { useCaughtUp } from "../../hooks/useSyncSummary.js";
import { formatInstant } from "../../services/days.js";
import { explain } from "../../services/explain.js";
import { MAX_CHOSEN_BYTES, MAX_ROWS } from "../../services/importing/limits.js";
import { pickFiles, readPicked } from "../../services/importing/pickFiles.js";
import { readText } from "../../services/importing/readers/index.js";
import { Button } from "../shared/Button.js";
import { InnerScreen } from "../shared/InnerScreen.js";
import { Notice } from "../shared/Notice.js";
import { Row } from "../shared/Row.js";
import { RowGroup } from "../shared/RowGroup.js";
import { Text } from "../shared/Text.js";
import { TextField } from "../shared/TextField.js";

const SOURCES = [
    ["grid-outline", "A spreadsheet", "CSV, TSV or .xlsx, or rows that you have copied"],
    ["albums-outline", "Notion", "In its menu: Export, Markdown & CSV, with subpages"],
    ["browsers-outline", "Trello", "In the board's menu: Export as JSON"],
    ["document-text-outline", "Text and Markdown files", "Each file becomes an idea with a script"],
    ["archive-outline", "An export of this app", "The .zip, from any account"],
];

// Until then the device cannot tell what is in the account already.
const NOT_CAUGHT_UP =
    "Your workspace is still arriving on this device. You can import once it has synced.";

function LastImport({ onUndo }) {
    const last = useLastImport();
    if (!last) return null;
    const ideas = countOf(last.ideas, "idea");
    async function ask() {
        const confirmed = await confirmDelete({
            title: "Undo this import?",
            message: `Everything that came from “${last.name}” will be removed. Ideas that you have edited since go to Recently deleted.`,
            confirmLabel: "Remove",
        });
        if (confirmed) onUndo();
    }
    return (
        <Notice
            tone={last.finished ? "info" : "warning"}
            message={
                last.finished
                    ? `Last import: ${ideas} from “${last.name}”, ${formatInstant(last.at)}.`
                    : `The import of “${last.name}” stopped after ${ideas}. Choose it again to bring in the rest.`
            }
            action={{ label: "Undo import", onPress: ask }}
        />
    );
}

/** The first step: files from the picker, or pasted rows. `onRead` gets what they hold. */
export function ChooseStep({ pasted, onPaste, onRead, onUndo }) {
    const caughtUp = useCaughtUp();
    const [pasting, setPasting] = useState(false);
    const [reading, setReading] = useState(false);
    const [problem, setProblem] = useState(null);

    async function read(task) {
        setProblem(null);
        try {
            await task();
        } catch (error) {
            setProblem(explain(error));
        }
        setReading(false);
    }
    async function chooseFiles() {
        const assets = await pickFiles();
        if (!assets?.length) return;
        setReading(true);
        onRead(await readPicked(assets));
    }
    function showPasting(shown) {
        setProblem(null);
        setPasting(shown);
    }

    if (pasting) {
        const check = () => read(() => onRead(readText(pasted)));
        return (
            <InnerScreen
                title="Paste rows"
                scroll
                onBack={() => showPasting(false)}
                footer={<Button label="Check rows" onPress={check} />}
            >
                {problem && <Notice tone="error" message={problem} />}
                <TextField
                    label="Rows"
                    hint="Copy the rows in your spreadsheet, with their column names, and paste them here."
                    value={pasted}
                    onChangeText={onPaste}
                    multiline
                    minHeight={160}
                    autoFocus
                    autoCorrect={false}
                />
            </InnerScreen>
        );
    }
    const waiting = caughtUp === false;
    return (
        <InnerScreen
            title="Import"
            scroll
            footer={
                <View className="flex-row gap-3">
                    <Button
                        variant="outlined"
                        label="Paste rows"
                        className="flex-1"
                        disabled={waiting || reading}
                        onPress={() => showPasting(true)}
                    />
                    <Button
                        label={reading ? "Reading…" : "Choose files"}
                        className="flex-1"
                        busy={reading}
                        disabled={waiting}
                        onPress={() => read(chooseFiles)}
                    />
                </View>
            }
        >
            {problem && <Notice tone="error" message={problem} />}
            {waiting && <Notice tone="warning" message={NOT_CAUGHT_UP} />}
            <LastImport onUndo={onUndo} />
            <Text tone="secondary">
                Bring in the ideas that you already have. You check them before anything is added.
            </Text>
            <RowGroup>
                {SOURCES.map(([icon, label, detail]) => (
                    <Row
                        key={label}
                        icon={icon}
                        label={label}
                        detail={detail}
                        disabled={waiting || reading}
                        onPress={() => read(chooseFiles)}
                    />
                ))}
            </RowGroup>
            <Text variant="meta">
                {`Files are read on this device. Up to ${formatCount(MAX_ROWS)} rows and ${formatSize(MAX_CHOSEN_BYTES)} at a time.`}
            </Text>
        </InnerScreen>
    );
}

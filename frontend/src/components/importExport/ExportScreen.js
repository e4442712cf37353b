import { useState } from "react";
import { View } from "react-native";
import { countOf } from "../../../../domain/text.js";
import { attempt } from "../../context/attempt.js";
import { showToast } from "../../context/useToast.js";
import { useExport, useExportOverview } from "../../hooks/useExport.js";
import { useSession } from "../../hooks/useSession.js";
import { useCaughtUp } from "../../hooks/useSyncSummary.js";
import { nameSome } from "../../services/importing/sheet.js";
import { Button } from "../shared/Button.js";
import { InnerScreen } from "../shared/InnerScreen.js";
import { Notice } from "../shared/Notice.js";
import { Row } from "../shared/Row.js";
import { RowGroup } from "../shared/RowGroup.js";
import { Text } from "../shared/Text.js";
import { Outcome } from "./Outcome.js";
import { Progress } from "./Progress.js";

const NOT_CAUGHT_UP =
    "Your workspace is still arriving on this device, so an export made now will lack some of it.";

const titlesOf = (files) => nameSome(files.map(({ title }) => title));

const save = (made) =>
    attempt(async () => {
        if (await made.save()) showToast({ tone: "success", message: "Export saved" });
    });

function AbsentFiles({ files }) {
    const { download } = useSession().features.files;
    const [busy, setBusy] = useState(false);
    const uploaded = files.filter(({ remoteStorageId }) => remoteStorageId);
    async function fetchAll() {
        setBusy(true);
        await attempt(async () => {
            for (const { id } of uploaded) await download(id);
        });
        setBusy(false);
    }
    return (
        <Notice
            tone="warning"
            message={`Not on this device, so the export will only name ${files.length === 1 ? "it" : "them"}: ${titlesOf(files)}.`}
            action={uploaded.length > 0 && { label: "Download first", busy, onPress: fetchAll }}
        />
    );
}

function Contents() {
    const overview = useExportOverview();
    const caughtUp = useCaughtUp();
    if (!overview) return null;
    const { counts, absent } = overview;
    return (
        <>
            <Text tone="secondary">
                One .zip of your workspace, made on this device. It works offline, and includes
                drafts and edits that have not synced.
            </Text>
            {caughtUp === false && <Notice tone="warning" message={NOT_CAUGHT_UP} />}
            <RowGroup>
                <Row
                    icon="document-text-outline"
                    label={countOf(counts.ideas, "idea")}
                    detail="A Markdown file each, and one spreadsheet"
                />
                <Row
                    icon="reader-outline"
                    label={`${countOf(counts.notes, "note")} and ${countOf(counts.todos, "to-do")}`}
                    detail="As Markdown, with your campaigns"
                />
                <Row
                    icon="folder-outline"
                    label={countOf(counts.files - absent.length, "stored file")}
                    detail="As you added them"
                />
                <Row
                    icon="archive-outline"
                    label="The whole workspace"
                    detail="As JSON, which Import brings into any account"
                />
            </RowGroup>
            {absent.length > 0 && <AbsentFiles files={absent} />}
            <Text variant="meta">
                Not included: your team, Recently deleted, and the history of each script.
            </Text>
        </>
    );
}

function Made({ made }) {
    const footer = (
        <View className="flex-row gap-3">
            {made.share && (
                <Button
                    variant="outlined"
                    label="Share with…"
                    className="flex-1"
                    onPress={() => attempt(made.share)}
                />
            )}
            <Button label="Save the file" className="flex-1" onPress={() => save(made)} />
        </View>
    );
    return (
        <InnerScreen title="Export" scroll footer={footer}>
            <Outcome
                title="Your export is ready"
                message={`“${made.name}” holds all your writing, so keep it somewhere private.`}
            />
            {made.absent.length > 0 && (
                <Notice
                    tone="warning"
                    message={`Not on this device, so only named in the export: ${titlesOf(made.absent)}.`}
                />
            )}
        </InnerScreen>
    );
}

export function ExportScreen() {
    const { progress, start, cancel } = useExport();
    const [made, setMade] = useState(null);
    const exportNow = () =>
        attempt(async () => {
            const file = await start();
            setMade(file);
            if (file) await save(file);
        });

    if (made) return <Made made={made} />;
    const idle = progress === null;
    return (
        <InnerScreen
            title="Export"
            scroll
            footer={
                idle && (
                    <Button label="Export everything" icon="download-outline" onPress={exportNow} />
                )
            }
        >
            {idle ? (
                <Contents />
            ) : (
                <Progress label="Exporting…" progress={progress} cancel={cancel} />
            )}
        </InnerScreen>
    );
}

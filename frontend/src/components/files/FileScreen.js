import { router } from "expo-router";
import { View } from "react-native";
import { attempt } from "../../context/attempt.js";
import { confirmDelete } from "../../context/usePrompts.js";
import { showToast } from "../../context/useToast.js";
import { useEditorForm } from "../../hooks/useEditorForm.js";
import { useFile, useFiles } from "../../hooks/useFiles.js";
import { useWorkspace } from "../../hooks/useSession.js";
import { deleteFile } from "../../services/files/fileRecords.js";
import { waysToOpen } from "../../services/files/waysToOpen";
import { EditorScreen } from "../editing/EditorScreen.js";
import { MissingRecord } from "../editing/MissingRecord.js";
import { RecordRoute } from "../editing/RecordRoute.js";
import { TitleField } from "../editing/TitleField.js";
import { Button } from "../shared/Button.js";
import { Card } from "../shared/Card.js";
import { goBack } from "../shared/goBack.js";
import { InnerScreen } from "../shared/InnerScreen.js";
import { Row } from "../shared/Row.js";
import { RowGroup } from "../shared/RowGroup.js";
import { sizeAndDate } from "./fileFacts.js";
import { FilePreview } from "./FilePreview.js";
import { UploadStatus } from "./UploadStatus.js";

function OpenButtons({ file }) {
    const { store } = useFiles();
    return (
        <View className="flex-row gap-3">
            {waysToOpen(file).map(({ run, ...button }) => (
                <Button
                    key={button.label}
                    variant="outlined"
                    className="flex-1"
                    disabled={!file.held}
                    onPress={() => attempt(async () => run(await store.exportUri(file)))}
                    {...button}
                />
            ))}
        </View>
    );
}

function FileForm({ editor }) {
    const workspace = useWorkspace();
    const form = useEditorForm(editor);
    const file = useFile(editor.id);
    if (file === undefined) return <InnerScreen title="File" />;
    if (file === null) return <MissingRecord title="File" />;

    async function remove() {
        const confirmed = await confirmDelete({
            title: "Delete this file?",
            message: `“${file.title}” will leave the server and all your devices. This cannot be undone.`,
        });
        if (!confirmed) return;
        goBack();
        await editor.discard();
        await deleteFile(workspace, file.id);
        showToast({ message: "File deleted" });
    }

    return (
        <EditorScreen
            title="File"
            editor={editor}
            onDelete={() => attempt(remove)}
            footer={<OpenButtons file={file} />}
        >
            <TitleField editor={editor} form={form} />
            <RowGroup>
                <Row
                    icon="bulb-outline"
                    label="Linked idea"
                    value={file.ideaTitle ?? "None"}
                    onPress={() => router.navigate(`/file/${file.id}/idea`)}
                />
            </RowGroup>
            <Card>
                <Row label={file.fileName || file.title} detail={sizeAndDate(file)} />
                <UploadStatus file={file} />
                <View className="border-t border-divider">
                    <FilePreview file={file} />
                </View>
            </Card>
        </EditorScreen>
    );
}

export function FileScreen() {
    return <RecordRoute table="files" title="File" Form={FileForm} />;
}

import { router } from "expo-router";
import { View } from "react-native";
import { DAYS_UNTIL_PURGE } from "../../../../domain/limits.js";
import { versionNames } from "../../../../domain/versions.js";
import { choose } from "../../context/usePrompts.js";
import { showToast } from "../../context/useToast.js";
import { useEditorValue } from "../../hooks/useEditor.js";
import { useEditorForm } from "../../hooks/useEditorForm.js";
import { useRecord } from "../../hooks/useLocalQuery.js";
import { useVersions } from "../../hooks/useVersions.js";
import { formatDay } from "../../services/days.js";
import { EditorDayRow } from "../editing/EditorDayRow.js";
import { EditorField } from "../editing/EditorField.js";
import { EditorScreen } from "../editing/EditorScreen.js";
import { RecordRoute } from "../editing/RecordRoute.js";
import { useDeleteWithUndo } from "../editing/useDeleteWithUndo.js";
import { LinkRows } from "../ideas/LinkRows.js";
import { Button } from "../shared/Button.js";
import { CheckRow } from "../shared/CheckRow.js";
import { copyText } from "../shared/copyText.js";
import { Row } from "../shared/Row.js";
import { RowGroup } from "../shared/RowGroup.js";
import { Text } from "../shared/Text.js";
import { usePostTick } from "./usePostTick.js";

const CHOSEN = "The chosen one";

function VersionRow({ editor, ideaId }) {
    const versionId = useEditorValue(editor, "versionId");
    const names = versionNames(useVersions(ideaId) ?? []);

    async function pick() {
        const options = [[null, CHOSEN], ...Object.entries(names)].map(([value, label]) => ({
            value,
            label,
            selected: value === versionId,
        }));
        const picked = await choose({ title: "Version to post", options });
        if (picked !== undefined && picked !== versionId) editor.set({ versionId: picked });
    }

    return (
        <Row
            icon="document-text-outline"
            label="Version"
            value={names[versionId] ?? CHOSEN}
            onPress={pick}
        />
    );
}

function PostForm({ editor }) {
    const form = useEditorForm(editor);
    const askToDelete = useDeleteWithUndo(editor);
    const { toggle, dialog } = usePostTick();
    const ideaId = useEditorValue(editor, "ideaId");
    const platform = useEditorValue(editor, "platform");
    const posted = useEditorValue(editor, "posted");
    const ownDay = useEditorValue(editor, "publishDate");
    const idea = useRecord("ideas", ideaId);

    function copy() {
        const { caption } = editor.getState().values;
        if (caption) copyText(caption, "Caption");
        else showToast({ tone: "info", message: "Write a caption first" });
    }
    const remove = () =>
        askToDelete({
            title: "Delete this post?",
            message: `The ${platform} post will stay in Recently deleted for ${DAYS_UNTIL_PURGE} days.`,
            done: "Post deleted",
        });

    return (
        <EditorScreen
            title={platform}
            editor={editor}
            onDelete={remove}
            footer={<Button icon="copy-outline" label="Copy caption" onPress={copy} />}
        >
            <EditorField
                editor={editor}
                form={form}
                name="caption"
                label="Caption"
                minHeight={120}
            />
            <View className="gap-2">
                <RowGroup>
                    <CheckRow
                        icon="send-outline"
                        label="Posted"
                        aria-label={`Posted: ${platform}`}
                        checked={posted}
                        onPress={async () => toggle((await editor.flush()).values)}
                    />
                    <EditorDayRow editor={editor} field="publishDate" label="Publish date" />
                    <LinkRows editor={editor} field="url" />
                    <VersionRow editor={editor} ideaId={ideaId} />
                    <Row
                        icon="bulb-outline"
                        label="Idea"
                        value={idea?.title}
                        onPress={() => router.dismissTo(`/idea/${ideaId}`)}
                    />
                </RowGroup>
                {!ownDay && (
                    <Text variant="supporting" tone="muted">
                        With no date of its own, it follows the idea’s publish date
                        {idea?.publishDate ? `, ${formatDay(idea.publishDate)}.` : "."}
                    </Text>
                )}
            </View>
            {dialog}
        </EditorScreen>
    );
}

export const PostScreen = () => <RecordRoute table="posts" title="Post" Form={PostForm} />;

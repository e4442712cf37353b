import { useState } from "react";
import { Linking } from "react-native";
import { attempt } from "../../context/attempt.js";
import { useEditorValue } from "../../hooks/useEditor.js";
import { CampaignsRow } from "../campaigns/CampaignsRow.js";
import { PublishDialog } from "../ideas/PublishDialog.js";
import { DayRow } from "../shared/DayRow.js";
import { Row } from "../shared/Row.js";
import { RowGroup } from "../shared/RowGroup.js";
import { AssigneeRow } from "../team/AssigneeRow.js";

function EditorDayRow({ editor, field, ...props }) {
    return (
        <DayRow
            value={useEditorValue(editor, field)}
            onChange={(day) => editor.set({ [field]: day })}
            {...props}
        />
    );
}

export function IdeaDetails({ editor, ensureStored }) {
    const link = useEditorValue(editor, "publishUrl");
    const [editsLink, setEditsLink] = useState(false);
    return (
        <>
            <RowGroup>
                <EditorDayRow editor={editor} field="recordDate" label="Recording date" />
                <AssigneeRow editor={editor} ensureStored={ensureStored} />
                <CampaignsRow ideaId={editor.id} ensureStored={ensureStored} />
                <EditorDayRow
                    editor={editor}
                    field="publishDate"
                    label="Publish date"
                    icon="send-outline"
                />
                <Row
                    icon="link-outline"
                    label="Published link"
                    value={link ?? "Not set"}
                    onPress={() => setEditsLink(true)}
                />
                {link && (
                    <Row
                        icon="open-outline"
                        label="Open the video"
                        onPress={() => attempt(() => Linking.openURL(link))}
                    />
                )}
            </RowGroup>
            {editsLink && (
                <PublishDialog
                    idea={editor.getState().values}
                    onSave={editor.set}
                    onClose={() => setEditsLink(false)}
                />
            )}
        </>
    );
}

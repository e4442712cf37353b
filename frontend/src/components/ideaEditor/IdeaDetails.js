import { CampaignsRow } from "../campaigns/CampaignsRow.js";
import { EditorDayRow } from "../editing/EditorDayRow.js";
import { LinkRows } from "../ideas/LinkRows.js";
import { RowGroup } from "../shared/RowGroup.js";
import { AssigneeRow } from "../team/AssigneeRow.js";
import { AddFileRow } from "./IdeaFiles.js";

export function IdeaDetails({ editor, ensureStored }) {
    return (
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
            <LinkRows editor={editor} field="publishUrl" />
            <AddFileRow ideaId={editor.id} ensureStored={ensureStored} />
        </RowGroup>
    );
}

import { View } from "react-native";
import { assignmentGaps } from "../../../../domain/team.js";
import { choose } from "../../context/usePrompts.js";
import { useEditorValue } from "../../hooks/useEditor.js";
import { useMembers } from "../../hooks/useTeam.js";
import { useVersions } from "../../hooks/useVersions.js";
import { Notice } from "../shared/Notice.js";
import { Row } from "../shared/Row.js";
import { addVersion } from "../versions/addVersion.js";
import { versionNames } from "../../../../domain/versions.js";
import { activeMembers, assigneeOptions } from "./members.js";
import { offerInvitation } from "./offerInvitation.js";

function Gaps({ editor, ensureStored, name }) {
    const versions = useVersions(editor.id);
    const stage = useEditorValue(editor, "stage");
    const chosenVersionId = useEditorValue(editor, "chosenVersionId");
    const gaps = versions ? assignmentGaps({ stage, chosenVersionId }, versions) : {};
    if (!Object.values(gaps).some(Boolean)) return null;

    async function chooseVersion() {
        const options = Object.entries(versionNames(versions)).map(([value, label]) => ({
            value,
            label,
        }));
        const picked = await choose({ title: "Version to record", options });
        if (picked) editor.set({ chosenVersionId: picked });
    }

    return (
        <View className="gap-2 px-4 pb-3">
            {gaps.noScript && (
                <Notice
                    tone="warning"
                    message={`There is no script yet for ${name} to read.`}
                    action={{ label: "Write one", onPress: () => addVersion(editor, ensureStored) }}
                />
            )}
            {gaps.noChoice && (
                <Notice
                    tone="warning"
                    message={`No version is chosen, so ${name} sees no script.`}
                    action={{ label: "Choose a version", onPress: chooseVersion }}
                />
            )}
            {gaps.notReady && (
                <Notice
                    tone="warning"
                    message="This idea is not Ready to record, so marking it recorded will not move it on the board."
                    action={{
                        label: "Make it ready",
                        onPress: () => editor.set({ stage: "ready" }),
                    }}
                />
            )}
        </View>
    );
}

/** The Idea Editor's assignee, with whatever would hold that person up. */
export function AssigneeRow({ editor, ensureStored }) {
    const members = useMembers();
    const assigneeId = useEditorValue(editor, "assigneeId");
    const isAssignee = ({ memberUserId }) => assigneeId && memberUserId === assigneeId;
    const assignee = activeMembers(members).find(isAssignee);
    const former = members?.find(isAssignee);

    async function pick() {
        if (!assigneeId && activeMembers(members).length === 0) return offerInvitation();
        const picked = await choose({
            title: "Assignee",
            options: assigneeOptions(members).map((option) => ({
                ...option,
                selected: option.value === assigneeId,
            })),
        });
        if (picked !== undefined && picked !== assigneeId) editor.set({ assigneeId: picked });
    }

    return (
        <>
            <Row
                icon="person-outline"
                label="Assignee"
                value={
                    assignee?.displayName ?? (former ? `${former.displayName} (revoked)` : "Nobody")
                }
                onPress={pick}
            />
            {assignee && (
                <Gaps editor={editor} ensureStored={ensureStored} name={assignee.displayName} />
            )}
        </>
    );
}

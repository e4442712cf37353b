import { router } from "expo-router";
import { FORMATS } from "../../../../domain/formats.js";
import { DAYS_UNTIL_PURGE } from "../../../../domain/limits.js";
import { versionName } from "../../../../domain/versions.js";
import { attempt } from "../../context/attempt.js";
import { usePreferences } from "../../context/usePreferences.js";
import { choose } from "../../context/usePrompts.js";
import { showToast } from "../../context/useToast.js";
import { useEditorState } from "../../hooks/useEditor.js";
import { useWorkspace } from "../../hooks/useSession.js";
import { branchIdea, duplicateVersion } from "../../services/versions/versions.js";
import { useDeleteWithUndo } from "../editing/useDeleteWithUndo.js";
import { scriptOptions } from "../importExport/scriptOptions.js";
import { IconButton } from "../shared/IconButton.js";
import { shareScript } from "./shareScript.js";

async function duplicate(workspace, version) {
    const format = await choose({
        title: "Duplicate as",
        options: Object.entries(FORMATS).map(([value, { name }]) => ({
            value,
            label: name,
            detail: value === version.format ? "Same format" : undefined,
        })),
    });
    if (!format) return;
    router.replace(`/version/${await duplicateVersion(workspace, version, format)}`);
    usePreferences.getState().update({ lastFormat: format });
    showToast({ message: "Now editing the copy" });
}

/** The menu in the Version Editor's header, once the version is stored. */
export function VersionActions({ editor }) {
    const workspace = useWorkspace();
    const askToDelete = useDeleteWithUndo(editor);
    if (!useEditorState(editor, ({ record }) => record !== null)) return null;

    async function openMenu() {
        const { values: version } = await editor.flush();
        const idea = await workspace.find("ideas", version.ideaId);
        const options = [
            {
                label: "Teleprompter",
                icon: "play-outline",
                value: () => router.push(`/prompter/${version.ideaId}?versionId=${editor.id}`),
            },
            { label: "Share", icon: "logo-whatsapp", value: () => shareScript(idea, version) },
            ...scriptOptions(workspace, idea, version),
            {
                label: "Duplicate",
                icon: "duplicate-outline",
                value: () => duplicate(workspace, version),
            },
            {
                label: "New idea from this version",
                icon: "git-branch-outline",
                value: async () => router.push(`/idea/${await branchIdea(workspace, version)}`),
            },
            {
                label: "Delete",
                icon: "trash-outline",
                danger: true,
                value: () =>
                    askToDelete({
                        title: "Delete this version?",
                        message: `“${versionName(version)}” will stay in Recently deleted for ${DAYS_UNTIL_PURGE} days.`,
                        done: "Version deleted",
                    }),
            },
        ];
        const action = await choose({ title: "Version", options });
        if (action) await attempt(action);
    }

    return (
        <IconButton icon="ellipsis-vertical" label="More actions" size={22} onPress={openMenu} />
    );
}

import { router, useLocalSearchParams } from "expo-router";
import { useRef } from "react";
import { View } from "react-native";
import { DAYS_UNTIL_PURGE } from "../../../../domain/limits.js";
import { useEditorForm } from "../../hooks/useEditorForm.js";
import { useFirstFrameDone } from "../../hooks/useFirstFrameDone.js";
import { useCategories } from "../../hooks/useLabels.js";
import { useVersions } from "../../hooks/useVersions.js";
import { EditorScreen } from "../editing/EditorScreen.js";
import { RecordRoute } from "../editing/RecordRoute.js";
import { useDeleteWithUndo } from "../editing/useDeleteWithUndo.js";
import { newIdeaHref } from "../ideas/openIdea.js";
import { PostList } from "../posts/PostList.js";
import { Button } from "../shared/Button.js";
import { VersionList } from "../versions/VersionList.js";
import { IdeaDetails } from "./IdeaDetails.js";
import { IdeaFiles } from "./IdeaFiles.js";
import { IdeaFooter } from "./IdeaFooter.js";
import { IdeaStatuses } from "./IdeaStatuses.js";
import { IdeaTexts } from "./IdeaTexts.js";
import { StageStepper } from "./StageStepper.js";

/** For what lies low on the screen, so that the top need not wait for it. */
const AfterFirstFrame = ({ children }) => useFirstFrameDone() && children;

/** Reads the versions beside the idea and not after it, so that both are drawn at once. */
function ReadAhead({ ideaId }) {
    useVersions(ideaId);
    return null;
}

function IdeaForm({ editor, isNew }) {
    const form = useEditorForm(editor);
    const title = useRef(null);
    const askToDelete = useDeleteWithUndo(editor);

    /** Says whether the idea is stored, and points at the title when that holds it back. */
    async function ensureStored() {
        if ((await editor.flush()).record) return true;
        form.validateField("title", "change");
        title.current?.focus();
        return false;
    }
    async function addAnother() {
        if (await ensureStored()) router.replace(newIdeaHref(editor.getState().values.categoryId));
    }
    const remove = () =>
        askToDelete({
            title: "Delete this idea?",
            message: `“${editor.getState().values.title}”, with its versions and posts, will stay in Recently deleted for ${DAYS_UNTIL_PURGE} days.`,
            done: "Idea deleted",
        });

    return (
        <EditorScreen
            title="Idea"
            editor={editor}
            actions={isNew && <Button variant="text" label="Add another" onPress={addAnother} />}
            onDelete={remove}
            footer={<IdeaFooter editor={editor} ensureStored={ensureStored} />}
        >
            <View className="-mb-4">
                <IdeaTexts editor={editor} form={form} titleRef={title} />
                <IdeaFiles ideaId={editor.id} />
                <IdeaStatuses editor={editor} />
                <StageStepper editor={editor} />
            </View>
            <VersionList editor={editor} ensureStored={ensureStored} />
            <AfterFirstFrame>
                <PostList editor={editor} ensureStored={ensureStored} />
                <IdeaDetails editor={editor} ensureStored={ensureStored} />
            </AfterFirstFrame>
        </EditorScreen>
    );
}

export function IdeaScreen() {
    const { id: ideaId, categoryId } = useLocalSearchParams();
    const category = useCategories().find(({ id }) => id === categoryId);
    const initial = { categoryId: category?.id ?? null };
    return (
        <>
            <ReadAhead ideaId={ideaId} />
            <RecordRoute table="ideas" title="Idea" initial={initial} Form={IdeaForm} />
        </>
    );
}

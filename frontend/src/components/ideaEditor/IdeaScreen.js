import { router, useLocalSearchParams } from "expo-router";
import { useRef } from "react";
import { DAYS_UNTIL_PURGE } from "../../../../domain/limits.js";
import { useDeleteWithUndo } from "../../hooks/useDeleteWithUndo.js";
import { useEditor, useEditorState } from "../../hooks/useEditor.js";
import { useEditorForm } from "../../hooks/useEditorForm.js";
import { useCategories } from "../../hooks/useLabels.js";
import { EditorNotices } from "../editing/EditorNotices.js";
import { MissingRecord } from "../editing/MissingRecord.js";
import { SaveStatus } from "../editing/SaveStatus.js";
import { newIdeaHref } from "../ideas/openIdea.js";
import { Button } from "../shared/Button.js";
import { goBack } from "../shared/goBack.js";
import { IconButton } from "../shared/IconButton.js";
import { InnerScreen } from "../shared/InnerScreen.js";
import { VersionList } from "../versions/VersionList.js";
import { CategoryPicker } from "./CategoryPicker.js";
import { IdeaDetails } from "./IdeaDetails.js";
import { IdeaFooter } from "./IdeaFooter.js";
import { IdeaTexts } from "./IdeaTexts.js";
import { StageStepper } from "./StageStepper.js";
import { StatusToggles } from "./StatusToggles.js";

function IdeaForm({ editor, isNew }) {
    const form = useEditorForm(editor);
    const title = useRef(null);
    const askToDelete = useDeleteWithUndo(editor, goBack);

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
            message: `“${editor.getState().values.title}” and its versions will stay in Recently deleted for ${DAYS_UNTIL_PURGE} days.`,
            done: "Idea deleted",
        });

    return (
        <InnerScreen
            scroll
            title="Idea"
            headerRight={
                <>
                    <SaveStatus editor={editor} />
                    {isNew && <Button variant="text" label="Add another" onPress={addAnother} />}
                    <IconButton icon="trash-outline" label="Delete" size={22} onPress={remove} />
                </>
            }
            footer={<IdeaFooter editor={editor} ensureStored={ensureStored} />}
        >
            <EditorNotices editor={editor} />
            <IdeaTexts editor={editor} form={form} titleRef={title}>
                <CategoryPicker editor={editor} />
            </IdeaTexts>
            <StageStepper editor={editor} />
            <StatusToggles editor={editor} />
            <VersionList editor={editor} ensureStored={ensureStored} />
            <IdeaDetails editor={editor} ensureStored={ensureStored} />
        </InnerScreen>
    );
}

function LoadedIdea({ editor, isNew }) {
    const isBlank = useEditorState(editor, ({ status }) => status === "new");
    return isBlank && !isNew ? (
        <MissingRecord title="Idea" />
    ) : (
        <IdeaForm editor={editor} isNew={isNew} />
    );
}

function Idea({ id, isNew, categoryId }) {
    const category = useCategories().find((candidate) => candidate.id === categoryId);
    const editor = useEditor("ideas", id, { categoryId: category?.id ?? null });
    return editor ? <LoadedIdea editor={editor} isNew={isNew} /> : <InnerScreen title="Idea" />;
}

export function IdeaScreen() {
    const { id, new: isNew, categoryId } = useLocalSearchParams();
    return <Idea key={id} id={id} isNew={Boolean(isNew)} categoryId={categoryId} />;
}

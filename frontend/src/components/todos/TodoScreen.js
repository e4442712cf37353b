import { useState } from "react";
import { Platform } from "react-native";
import { DAYS_UNTIL_PURGE } from "../../../../domain/limits.js";
import { reminderError } from "../../../../domain/reminders.js";
import { attempt } from "../../context/attempt.js";
import { showToast } from "../../context/useToast.js";
import { useEditorValue, useStartsUnsaved } from "../../hooks/useEditor.js";
import { useEditorForm } from "../../hooks/useEditorForm.js";
import { useSession } from "../../hooks/useSession.js";
import { planDueTime } from "../../services/todos/todos.js";
import { EditorScreen } from "../editing/EditorScreen.js";
import { RecordRoute } from "../editing/RecordRoute.js";
import { TitleField } from "../editing/TitleField.js";
import { useDeleteWithUndo } from "../editing/useDeleteWithUndo.js";
import { CheckRow } from "../shared/CheckRow.js";
import { Notice } from "../shared/Notice.js";
import { RowGroup } from "../shared/RowGroup.js";
import { Text } from "../shared/Text.js";
import { InstantRows } from "./InstantRows.js";
import { ExactTimesLink, ReminderNotice } from "./ReminderNotice.js";

function Reminder({ value, onChange }) {
    const { workspace, features } = useSession();
    const [error, setError] = useState();

    function change(remindAt) {
        const problem = reminderError(remindAt, workspace.now());
        setError(problem);
        if (problem) return;
        onChange(remindAt);
        if (remindAt) attempt(features.reminders.askPermission);
    }

    return (
        <>
            <InstantRows
                icon="notifications-outline"
                dayLabel="Reminder"
                timeLabel="Reminder time"
                value={value}
                onChange={change}
            />
            {error && <Notice tone="error" message={error} />}
            {value && <ReminderNotice />}
            {value && <ExactTimesLink />}
            {value && Platform.OS === "web" && (
                <Text variant="meta">
                    In a browser, reminders alert only while this page is open.
                </Text>
            )}
        </>
    );
}

function TodoForm({ editor }) {
    const { workspace } = useSession();
    const form = useEditorForm(editor);
    const askToDelete = useDeleteWithUndo(editor);
    const startsUnsaved = useStartsUnsaved(editor);
    const dueAt = useEditorValue(editor, "dueAt");
    const remindAt = useEditorValue(editor, "remindAt");
    const done = useEditorValue(editor, "done");

    function set(payload) {
        editor.set(payload);
        // Nothing is stored without a title, so its absence is pointed out at once.
        form.validateField("title", "change");
    }
    function setDueTime(value) {
        const { payload, note } = planDueTime(editor.getState().values, value, workspace.now());
        set(payload);
        if (note) showToast({ tone: "info", message: note });
    }
    const remove = () =>
        askToDelete({
            title: "Delete this to-do?",
            message: `“${editor.getState().record?.title}” will stay in Recently deleted for ${DAYS_UNTIL_PURGE} days.`,
            done: "To-do deleted",
        });

    return (
        <EditorScreen title="To-do" editor={editor} onDelete={remove}>
            <TitleField
                editor={editor}
                form={form}
                placeholder="What needs doing?"
                autoFocus={startsUnsaved}
            />
            <InstantRows
                dayLabel="Due date"
                timeLabel="Due time"
                value={dueAt}
                onChange={setDueTime}
            />
            <Reminder value={remindAt} onChange={(value) => set({ remindAt: value })} />
            {!startsUnsaved && (
                <RowGroup>
                    <CheckRow
                        icon="checkmark-done-outline"
                        label="Completed"
                        checked={done}
                        onPress={() => set({ done: !done })}
                    />
                </RowGroup>
            )}
        </EditorScreen>
    );
}

export function TodoScreen() {
    return <RecordRoute table="todos" title="To-do" Form={TodoForm} />;
}

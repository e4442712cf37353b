import { useCallback, useState, useSyncExternalStore } from "react";
import { useSession } from "./useSession.js";

/**
 * The autosaving editor of a record (see createEditor), or null while it loads. A new record starts
 * with the `initial` fields. Give the screen a `key` of the id.
 */
export function useEditor(table, id, initial) {
    const { editors } = useSession();
    const [options] = useState({ table, id, initial });
    const subscribe = useCallback(
        (listener) => {
            const { editor, close } = editors.acquire(options);
            const unsubscribe = editor.subscribe(listener);
            return () => {
                unsubscribe();
                close();
            };
        },
        [editors, options],
    );
    return useSyncExternalStore(subscribe, () => {
        const editor = editors.find(table, id);
        const { values, error } = editor?.getState() ?? {};
        // A blank form would invite typing over the text that could not be read.
        if (error && !values) throw error;
        return values ? editor : null;
    });
}

/** One part of an editor's state, so that a keystroke redraws only what shows it. */
export const useEditorState = (editor, select) =>
    useSyncExternalStore(editor.subscribe, () => select(editor.getState()));

export const useEditorValue = (editor, field) =>
    useEditorState(editor, ({ values }) => values[field]);

/** Whether the record was not stored yet when the screen opened. */
export const useStartsUnsaved = (editor) => useState(editor.getState().record === null)[0];

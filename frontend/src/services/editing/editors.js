import { createEditor } from "./editor.js";

/** The open editors of a workspace. One outlives its screen until its text is on disk. */
export function createEditors(workspace) {
    const open = new Map();
    const editors = () => [...open.values()].map((entry) => entry.editor);

    function closeWhenSaved(key, entry) {
        const unsubscribe = entry.editor.subscribe(check);
        function check() {
            if (entry.users === 0 && entry.editor.unsavedWork()) return;
            unsubscribe();
            if (entry.users > 0 || open.get(key) !== entry) return;
            entry.editor.stop();
            open.delete(key);
        }
        return entry.editor.flush().then(check);
    }

    /** Returns the record's editor, and `close`, which saves and lets go of it. */
    function acquire(options) {
        const key = `${options.table}/${options.id}`;
        if (!open.has(key))
            open.set(key, { editor: createEditor({ workspace, ...options }), users: 0 });
        const entry = open.get(key);
        entry.users += 1;
        return {
            editor: entry.editor,
            close() {
                entry.users -= 1;
                return closeWhenSaved(key, entry);
            },
        };
    }

    return {
        acquire,
        find: (table, id) => open.get(`${table}/${id}`)?.editor,
        flushAll: () => Promise.all(editors().map((editor) => editor.flush())),
        unsavedWork: () => editors().flatMap((editor) => editor.unsavedWork() ?? []),
        hasFailedSave: () =>
            editors().some((editor) => editor.getState().error && editor.unsavedWork()),
        /** Saves what `unsavedWork` returned before the app last closed. */
        rescue: (work) =>
            Promise.all(
                work.map(async (rescued) => {
                    const { table, id } = rescued;
                    const { editor, close } = acquire({ table, id, rescued });
                    await close();
                    const { values, error } = editor.getState();
                    if (!values) throw error;
                }),
            ),
        stop: () => editors().forEach((editor) => editor.stop()),
    };
}

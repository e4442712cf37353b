import { findRecord } from "../database/records.js";
import { writeEdits } from "../database/writeEdits.js";
import { deleteIdeas } from "../ideas/bulkEdit.js";
import { findCards, findIdeaIds } from "../ideas/cards.js";

/** Stores a new idea through its editor, which keeps as a draft any text that breaks a limit. */
export async function saveCapturedIdea(editors, id, texts) {
    const { editor, close } = editors.acquire({ table: "ideas", id });
    try {
        const { record, values, error: unread } = await editor.flush();
        if (!values) throw unread;
        if (record) return;
        for (const [field, text] of Object.entries(texts)) editor.type(field, text);
        const { error } = await editor.flush();
        if (error) throw error;
    } finally {
        await close();
    }
}

/**
 * Makes an idea of each item. The idea that the list was pasted into becomes the first, and lends the
 * rest its category, stage, statuses and recording date. Resolves with { ids, undo }.
 */
export async function makeListedIdeas(workspace, firstId, [first, ...others]) {
    const ids = [firstId, ...others.map(() => workspace.newId())];
    await workspace.transact(async (db) => {
        const { createdAt, categoryId, stage, statusIds, recordDate } = await findRecord(
            db,
            "ideas",
            firstId,
        );
        const shared = {
            categoryId,
            stage,
            recordDate,
            statusIds: Object.fromEntries(statusIds.map((id) => [id, true])),
        };
        await writeEdits(db, [
            { table: "ideas", id: firstId, payload: first },
            // Each is a little older than the one before, so that Ideas lists them as they were pasted.
            ...others.map((texts, index) => ({
                table: "ideas",
                id: ids[index + 1],
                payload: { ...shared, ...texts },
                at: Date.parse(createdAt) - index - 1,
            })),
        ]);
    });
    return { ids, undo: () => deleteIdeas(workspace, ids) };
}

/** Those of these ideas that exist, and that a filter (see findCards) leaves out. */
export async function findHidden(workspace, ids, filter) {
    const shown = new Set(await findIdeaIds(workspace, { ...filter, ids }));
    return findCards(workspace, { ids: ids.filter((id) => !shown.has(id)) }, -1);
}

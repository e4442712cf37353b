import { findExcerpt } from "../../../../domain/excerpt.js";
import { titleFrom } from "../../../../domain/ideas.js";
import { searchTerms } from "../../../../domain/search.js";
import { NEWEST_FIRST } from "../database/records.js";
import { holdsTerms } from "../search/searchIndex.js";

/** The newest notes that hold every word of `search`, each with the `excerpt` that shows a hit. */
export async function findNotes(workspace, search, limit) {
    const terms = searchTerms(search);
    const notes = await workspace.list("notes", {
        ...holdsTerms("notes", terms),
        orderBy: NEWEST_FIRST,
        limit,
    });
    if (terms.length === 0) return notes;
    return notes.map((note) => ({ ...note, excerpt: findExcerpt(note.text, terms) }));
}

export const countNotes = (workspace, search) =>
    workspace.read(async (db) => {
        const { where, params } = holdsTerms("notes", searchTerms(search));
        const { count } = await db.get(
            `SELECT count(*) AS count FROM notes
            WHERE account = ${db.account} AND deletedAt IS NULL AND ${where}`,
            params,
        );
        return count;
    });

/** Creates an idea that holds a note's whole text, and gives its id. */
export const createIdeaFromNote = (workspace, text) =>
    workspace.create("ideas", { title: titleFrom(text), description: text });

/** The newest idea since the note was written that has its text or its title, or null. */
export async function findIdeaFromNote(workspace, { text, createdAt }) {
    const [idea] = await workspace.list("ideas", {
        where: "createdAt >= ? AND (data ->> 'description' = ? OR data ->> 'title' = ?)",
        params: [createdAt, text, titleFrom(text)],
        orderBy: NEWEST_FIRST,
        limit: 1,
    });
    return idea ?? null;
}

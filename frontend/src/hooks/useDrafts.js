import { parentTable } from "../../../domain/relations.js";
import { missingTerms, searchTerms } from "../../../domain/search.js";
import { drafts } from "../services/database/keyedRows.js";
import { useLocalQuery } from "./useLocalQuery.js";

/**
 * The drafts of some tables and of their children that a search finds, newest first:
 * [{ table, id, texts, initial }].
 */
export function useDrafts(tables, search = "") {
    const { data = [] } = useLocalQuery(["drafts"], ["drafts"], (workspace) =>
        workspace.read(drafts.list),
    );
    return data.filter(
        ({ table, texts }) =>
            (tables.includes(table) || tables.includes(parentTable(table))) &&
            missingTerms(Object.values(texts), searchTerms(search)).length === 0,
    );
}

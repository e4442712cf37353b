import { parentTable } from "../../../domain/relations.js";
import { missingTerms, searchTerms } from "../../../domain/search.js";
import { listDrafts } from "../services/editing/drafts.js";
import { useLocalQuery } from "./useLocalQuery.js";

/**
 * The drafts of some tables and of their children that a search finds, newest first:
 * [{ table, id, texts, initial }].
 */
export function useDrafts(tables, search = "") {
    const { data = [] } = useLocalQuery(["drafts"], ["drafts"], listDrafts);
    return data.filter(
        ({ table, texts }) =>
            (tables.includes(table) || tables.includes(parentTable(table))) &&
            missingTerms(Object.values(texts), searchTerms(search)).length === 0,
    );
}

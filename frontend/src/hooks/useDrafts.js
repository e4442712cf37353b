import { drafts } from "../services/database/keyedRows.js";
import { useLocalQuery } from "./useLocalQuery.js";

/** The drafts of some tables, newest first: [{ table, id, texts, initial }]. */
export const useDrafts = (tables) =>
    useLocalQuery(["drafts"], ["drafts"], (workspace) => workspace.read(drafts.list)).data?.filter(
        (draft) => tables.includes(draft.table),
    ) ?? [];

import { parentTable } from "../../../domain/relations.js";
import { drafts } from "../services/database/keyedRows.js";
import { useLocalQuery } from "./useLocalQuery.js";

/** The drafts of some tables and of their children, newest first: [{ table, id, texts, initial }]. */
export const useDrafts = (tables) =>
    useLocalQuery(["drafts"], ["drafts"], (workspace) => workspace.read(drafts.list)).data?.filter(
        ({ table }) => tables.includes(table) || tables.includes(parentTable(table)),
    ) ?? [];

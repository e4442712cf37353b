import { listConflicts } from "../services/sync/conflicts.js";
import { useLocalQuery } from "./useLocalQuery.js";

const TABLES = ["conflicts", "ideas", "versions", "notes", "todos", "files"];

/** Texts that two devices changed: all of them, or those of one record. */
export const useConflicts = (id) =>
    useLocalQuery(["conflicts", id], TABLES, (workspace) =>
        workspace.read((db) => listConflicts(db, id)),
    ).data;

import { TYPED_TABLES } from "../../../domain/relations.js";
import { listConflicts } from "../services/sync/conflicts.js";
import { useLocalQuery } from "./useLocalQuery.js";

const TABLES = ["conflicts", ...TYPED_TABLES];

/** Texts that two devices changed: all of them, or those of one record. */
export const useConflicts = (id) =>
    useLocalQuery(["conflicts", id], TABLES, (workspace) =>
        workspace.read((db) => listConflicts(db, id)),
    ).data;

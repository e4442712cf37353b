import { readHasHistory, readHistory } from "../services/history/history.js";
import { useLocalQuery } from "./useLocalQuery.js";

/** A record's earlier texts on this device, newest first; undefined while loading. */
export const useHistory = (id) =>
    useLocalQuery(["history", id], ["history"], (workspace) => readHistory(workspace, id)).data;

export const useHasHistory = (id) =>
    useLocalQuery(["hasHistory", id], ["history"], (workspace) => readHasHistory(workspace, id))
        .data;

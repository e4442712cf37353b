import { countPending } from "../services/database/changeQueue.js";
import { rejections } from "../services/database/keyedRows.js";
import { useLocalQuery } from "./useLocalQuery.js";

export const usePendingCount = () =>
    useLocalQuery(["pending"], ["changes"], (workspace) => workspace.read(countPending)).data ?? 0;

export const useRejections = () =>
    useLocalQuery(["rejections"], ["rejections"], (workspace) => workspace.read(rejections.list))
        .data;

/** Whether this device has received the whole workspace at least once. */
export const useCaughtUp = () =>
    useLocalQuery(["caughtUp"], ["syncState"], (workspace) => workspace.getSyncState().caughtUp)
        .data;

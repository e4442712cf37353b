import { isAppBehind, listRejections, readPendingCount } from "../services/sync/summary.js";
import { useLocalQuery } from "./useLocalQuery.js";

export const usePendingCount = () =>
    useLocalQuery(["pending"], ["changes"], readPendingCount).data ?? 0;

export const useRejections = () =>
    useLocalQuery(["rejections"], ["rejections"], listRejections).data;

export const useAppIsBehind = () => useLocalQuery(["appIsBehind"], ["syncState"], isAppBehind).data;

/** Whether this device has received the whole workspace at least once. */
export const useCaughtUp = () =>
    useLocalQuery(["caughtUp"], ["syncState"], (workspace) => workspace.getSyncState().caughtUp)
        .data;

import { RESTORABLE_TABLES } from "../../../domain/writtenText.js";
import { listDeleted } from "../services/deleted/listDeleted.js";
import { listDeleteNotices } from "../services/deleted/notices.js";
import { useLocalQuery } from "./useLocalQuery.js";
import { usePagedQuery } from "./usePagedQuery.js";

export const useDeleted = () => usePagedQuery(["deleted"], RESTORABLE_TABLES, listDeleted);

/** Deleted records with text that their delete never saw, of which the user has not been told. */
export const useDeleteNotices = () =>
    useLocalQuery(["deleteNotices"], ["deleteNotices", ...RESTORABLE_TABLES], listDeleteNotices)
        .data;

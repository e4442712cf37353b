import { bySortOrder } from "../../../domain/ideas.js";
import { useLocalQuery } from "./useLocalQuery.js";

const NONE = [];

const useSorted = (table) =>
    useLocalQuery(["labels", table], [table], async (workspace) =>
        (await workspace.list(table)).sort(bySortOrder),
    ).data ?? NONE;

/** Every live status in the user's order, hidden ones included. */
export const useStatuses = () => useSorted("statuses");

/** Every live category in the user's order, hidden ones included. */
export const useCategories = () => useSorted("categories");

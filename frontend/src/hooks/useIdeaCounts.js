import { countIdeasBy } from "../services/ideas/cards.js";
import { useLocalQuery } from "./useLocalQuery.js";

/** How many ideas have each value of "stage", "categoryId" or "statusIds", among those in `query`. */
export const useIdeaCounts = (column, query) =>
    useLocalQuery(
        ["ideaCounts", column, query],
        ["ideas", "categories", ...(query?.search ? ["versions"] : [])],
        (workspace) => countIdeasBy(workspace, column, query),
        { keepShowing: true },
    ).data;

export const totalOf = (counts) => Object.values(counts).reduce((sum, count) => sum + count, 0);

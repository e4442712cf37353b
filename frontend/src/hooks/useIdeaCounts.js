import { countIdeasBy } from "../services/ideas/cards.js";
import { useLocalQuery } from "./useLocalQuery.js";

/** How many ideas have each value of "stage", "categoryId" or "statusIds". */
export const useIdeaCounts = (column) =>
    useLocalQuery(
        ["ideaCounts", column],
        ["ideas", "categories"],
        (workspace) => countIdeasBy(workspace, column),
        { keepShowing: true },
    ).data;

export const totalOf = (counts) => Object.values(counts).reduce((sum, count) => sum + count, 0);

import { CARD_TABLES, findCards } from "../services/ideas/cards.js";
import { usePagedQuery } from "./usePagedQuery.js";

/** The cards that pass a filter (see findCards), a page at a time. */
export const useIdeaCards = (filter) =>
    usePagedQuery(
        ["cards", filter],
        [...CARD_TABLES, "categories"],
        (workspace, limit) => findCards(workspace, filter, limit),
        { search: filter.search },
    );

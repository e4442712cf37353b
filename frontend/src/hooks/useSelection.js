import { useCallback, useState } from "react";
import { CARD_TABLES, findIdeaIds } from "../services/ideas/cards.js";
import { useLocalQuery } from "./useLocalQuery.js";

/** The ideas that the user has ticked: `picked` is a Set, or null until selecting starts. */
export function useSelection() {
    const [picked, setPicked] = useState(null);
    const toggle = useCallback(({ id }) => {
        setPicked((current) => {
            const ids = new Set(current);
            return ids.delete(id) ? ids : ids.add(id);
        });
    }, []);
    return { picked, toggle, pick: (ids) => setPicked(new Set(ids)), end: () => setPicked(null) };
}

/** The ids of every idea that passes a filter; undefined while loading. */
export const useMatchingIds = (filter) =>
    useLocalQuery(["matchingIds", filter], [...CARD_TABLES, "categories"], (workspace) =>
        findIdeaIds(workspace, filter),
    ).data;

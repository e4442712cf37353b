import { useEffect, useState } from "react";
import { CARD_TABLES, countIdeasBy } from "../services/ideas/cards.js";
import { totalOf } from "./useIdeaCounts.js";
import { useSearchQuery } from "./useSearchQuery.js";

// Counting reads every idea, so it waits for a pause in typing and lets the first cards go ahead.
const PAUSE_MS = 200;

/** The value, once it has stayed the same for a moment. */
function useSettled(value) {
    const json = JSON.stringify(value);
    const [settled, setSettled] = useState(json);
    useEffect(() => {
        const timer = setTimeout(setSettled, PAUSE_MS, json);
        return () => clearTimeout(timer);
    }, [json]);
    return JSON.parse(settled);
}

/** How many ideas pass a filter from useIdeaFilter; null while that is unknown, or all of them. */
export function useMatchCount({ narrows, query }) {
    const filter = useSettled(narrows ? query : null);
    const { result } = useSearchQuery(
        ["matchCount", filter],
        filter ? [...CARD_TABLES, "categories"] : [],
        filter?.search,
        async (workspace) => filter && totalOf(await countIdeasBy(workspace, "stage", filter)),
    );
    return narrows ? (result ?? null) : null;
}

import { useState } from "react";
import { useNow } from "../context/useToday.js";
import { ENTRY_TABLES } from "../services/calendar/entries.js";
import { countUpNext, readUpNext } from "../services/upNext/upNext.js";
import { useLocalQuery } from "./useLocalQuery.js";

// Few enough late ones that a backlog does not push today out of sight.
const FIRST_PAGES = { late: 5, today: 20, week: 20, stuck: 10 };
const NEXT_PAGE = 50;

/** { late, today, week, stuck }; undefined while loading. */
export function useUpNextCounts() {
    const now = useNow();
    return useLocalQuery(
        ["upNextCounts", now],
        ENTRY_TABLES,
        (workspace) => workspace.read((db) => countUpNext(db, now)),
        { keepShowing: true },
    ).data;
}

/** Each section's count and list, which `showMore(section)` lengthens. */
export function useUpNext() {
    const now = useNow();
    const [limits, setLimits] = useState(FIRST_PAGES);
    const { data } = useLocalQuery(
        ["upNext", now, limits],
        [...ENTRY_TABLES, "versions"],
        (workspace) => workspace.read((db) => readUpNext(db, now, limits)),
        { keepShowing: true },
    );
    const showMore = (section) => setLimits({ ...limits, [section]: limits[section] + NEXT_PAGE });
    return { ...data, showMore };
}

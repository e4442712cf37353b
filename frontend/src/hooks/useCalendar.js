import {
    countEntries,
    ENTRY_TABLES,
    listDay,
    listEntries,
    spansOfDays,
} from "../services/calendar/entries.js";
import { CARD_TABLES } from "../services/ideas/cards.js";
import { useLocalQuery } from "./useLocalQuery.js";
import { usePagedQuery } from "./usePagedQuery.js";

/**
 * By day: the `counts` (see countEntries), and `previews` of the first `previewed` entries.
 * Undefined until the first period is read.
 */
export const usePeriod = (days, previewed) =>
    useLocalQuery(
        ["period", days, previewed],
        ENTRY_TABLES,
        (workspace) =>
            workspace.read(async (db) => {
                const spans = spansOfDays(days);
                return {
                    counts: await countEntries(db, spans),
                    previews: previewed > 0 ? await listEntries(db, spans, previewed) : {},
                };
            }),
        { keepShowing: true },
    ).data;

/** A day's entries, a page at a time. */
export const useDayEntries = (day) =>
    usePagedQuery(["dayEntries", day], [...ENTRY_TABLES, ...CARD_TABLES], (workspace, limit) =>
        workspace.read((db) => listDay(db, day, limit)),
    );

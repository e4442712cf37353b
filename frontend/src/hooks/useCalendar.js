import { countEntries, listEntries } from "../services/calendar/entries.js";
import { CARD_TABLES } from "../services/ideas/cards.js";
import { useLocalQuery } from "./useLocalQuery.js";
import { usePagedQuery } from "./usePagedQuery.js";

const ENTRY_TABLES = [...CARD_TABLES, "todos"];
const PREVIEWED = 2;

/** For each of the days, how many entries it has of each kind; empty while it loads. */
export const useEntryCounts = (days) =>
    useLocalQuery(["entryCounts", days], ["ideas", "todos"], (workspace) =>
        workspace.read((db) => countEntries(db, days)),
    ).data ?? {};

/** A day's first few entries. */
export const useDayPreview = (day) =>
    useLocalQuery(["dayPreview", day], ENTRY_TABLES, (workspace) =>
        workspace.read((db) => listEntries(db, day, PREVIEWED)),
    ).data ?? [];

/** A day's entries, a page at a time. */
export const useDayEntries = (day) =>
    usePagedQuery(["dayEntries", day], ENTRY_TABLES, (workspace, limit) =>
        workspace.read((db) => listEntries(db, day, limit)),
    );

import { awaitSearchIndex } from "../services/search/searchIndex.js";
import { useLocalQuery } from "./useLocalQuery.js";

/**
 * A useLocalQuery whose `read` uses the search index when there is a `search`. The last `result`
 * stays, `isOutdated`, while a changed key loads, and it is `unfinished` while the index is built.
 */
export function useSearchQuery(key, tables, search, read) {
    const { data, isPlaceholderData } = useLocalQuery(
        key,
        tables,
        async (workspace) => ({
            unfinished: Boolean(search) && !(await awaitSearchIndex(workspace)),
            result: await read(workspace),
        }),
        { keepShowing: true },
    );
    return { ...data, isOutdated: isPlaceholderData };
}

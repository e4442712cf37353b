import { awaitSearchIndex } from "../services/database/searchIndex.js";
import { useLocalQuery } from "./useLocalQuery.js";
import { usePageLimit } from "./usePageLimit.js";

const FIRST_PAGE = 20;

/**
 * A list that grows as it is scrolled, so that it opens as quickly at any size. `read` gets the
 * workspace and a limit. `items` is undefined until the first read; give `loadMore` to onEndReached.
 * A read that uses the search index names its `search`, and is `unfinished` while that is built.
 */
export function usePagedQuery(key, tables, read, { search } = {}) {
    const [limit, setLimit] = usePageLimit(key, FIRST_PAGE);
    const { data: { items, unfinished } = {}, isPlaceholderData: isOutdated } = useLocalQuery(
        [...key, limit],
        tables,
        async (workspace) => ({
            unfinished: Boolean(search) && !(await awaitSearchIndex(workspace)),
            items: await read(workspace, limit),
        }),
        { keepShowing: true },
    );
    const loadMore = () => {
        if (!isOutdated && items?.length === limit) setLimit(limit * 2);
    };
    const isSearching = Boolean(search) && (isOutdated || unfinished);
    return { items, isOutdated, isSearching, unfinished, loadMore };
}

import { usePageLimit } from "./usePageLimit.js";
import { useSearchQuery } from "./useSearchQuery.js";

const FIRST_PAGE = 16;

/**
 * A list that grows as it is scrolled, so that it opens as quickly at any size. `read` gets the
 * workspace and a limit. `items` is undefined until the first read; give `loadMore` to onEndReached.
 * A read that uses the search index names its `search`, and is `unfinished` while that is built.
 */
export function usePagedQuery(key, tables, read, { search } = {}) {
    const [limit, setLimit] = usePageLimit(key, FIRST_PAGE);
    const {
        result: items,
        unfinished,
        isOutdated,
    } = useSearchQuery([...key, limit], tables, search, (workspace) => read(workspace, limit));
    const loadMore = () => {
        if (!isOutdated && items?.length === limit) setLimit(limit * 2);
    };
    const isSearching = Boolean(search) && (isOutdated || unfinished);
    return { items, isOutdated, isSearching, unfinished, loadMore };
}

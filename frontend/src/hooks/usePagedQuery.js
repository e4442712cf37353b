import { useLocalQuery } from "./useLocalQuery.js";
import { usePageLimit } from "./usePageLimit.js";

const FIRST_PAGE = 20;

/**
 * A list that grows as it is scrolled, so that it opens as quickly at any size. `read` gets the
 * workspace and a limit. `items` is undefined until the first read; give `loadMore` to onEndReached.
 */
export function usePagedQuery(key, tables, read) {
    const [limit, setLimit] = usePageLimit(key, FIRST_PAGE);
    const { data: items, isPlaceholderData: isOutdated } = useLocalQuery(
        [...key, limit],
        tables,
        (workspace) => read(workspace, limit),
        { keepShowing: true },
    );
    const loadMore = () => {
        if (!isOutdated && items?.length === limit) setLimit(limit * 2);
    };
    return { items, isOutdated, loadMore };
}

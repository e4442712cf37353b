import { useState } from "react";
import { useLocalQuery } from "./useLocalQuery.js";

const FIRST_PAGE = 20;

/**
 * A list that grows as it is scrolled, so that it opens as quickly at any size. `read` gets the
 * workspace and a limit. `items` is undefined until the first read; give `loadMore` to onEndReached.
 */
export function usePagedQuery(key, tables, read) {
    const list = JSON.stringify(key);
    const [paging, setPaging] = useState({ list, limit: FIRST_PAGE });
    const limit = paging.list === list ? paging.limit : FIRST_PAGE;
    const { data: items, isPlaceholderData: isOutdated } = useLocalQuery(
        [...key, limit],
        tables,
        (workspace) => read(workspace, limit),
        { keepShowing: true },
    );
    const loadMore = () => {
        if (!isOutdated && items?.length === limit) setPaging({ list, limit: limit * 2 });
    };
    return { items, isOutdated, loadMore };
}

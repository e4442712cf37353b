import { useState } from "react";

/** State for how much of a list to read, which is `first` for a list with another `key`. */
export function usePageLimit(key, first) {
    const list = JSON.stringify(key);
    const [paging, setPaging] = useState({ list, limit: first });
    return [paging.list === list ? paging.limit : first, (limit) => setPaging({ list, limit })];
}

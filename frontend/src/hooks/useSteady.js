import { useCallback } from "react";
import { useLatest } from "./useLatest.js";

/** A handler that stays the same from render to render, so that a memoised row is not drawn again. */
export function useSteady(handler) {
    const latest = useLatest(handler);
    return useCallback((...args) => latest.current(...args), [latest]);
}

import { useLayoutEffect, useRef } from "react";

/** A ref that holds the value of the last render, for a callback that must stay the same. */
export function useLatest(value) {
    const latest = useRef(value);
    useLayoutEffect(() => {
        latest.current = value;
    });
    return latest;
}

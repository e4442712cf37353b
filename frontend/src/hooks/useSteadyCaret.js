import { useLayoutEffect, useRef } from "react";
import { carryPosition } from "../../../domain/diff/caret.js";

/** Keeps the caret by the same words when `value` is replaced from outside, as by a sync. */
export function useSteadyCaret(input, value, focused) {
    const shown = useRef(value);
    const selection = useRef(null);

    useLayoutEffect(() => {
        const before = shown.current;
        shown.current = value;
        if (!focused || !selection.current || value === before) return;

        const { start, end } = selection.current;
        const node = input.current;
        const select = node.setSelection ?? node.setSelectionRange;
        select.call(node, carryPosition(start, before, value), carryPosition(end, before, value));
    }, [input, value, focused]);

    return {
        noteTyped: (text) => {
            shown.current = text;
        },
        noteSelection: ({ nativeEvent }) => {
            selection.current = nativeEvent.selection;
        },
    };
}

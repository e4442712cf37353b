import { useLayoutEffect, useRef } from "react";

/** Where a position lands once the text is replaced: it moves only if the change came before it. */
function carryOver(position, before, after) {
    if (after.startsWith(before.slice(0, position))) return position;
    const shifted = position + after.length - before.length;
    return after.endsWith(before.slice(position)) ? shifted : Math.min(position, after.length);
}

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
        select.call(node, carryOver(start, before, value), carryOver(end, before, value));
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

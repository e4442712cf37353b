import { useEffect } from "react";
import { View } from "react-native";

const AFTER_SCROLLING_MS = 50;
const timers = new WeakMap();

// moveBefore keeps focus and a touch in progress, which any other way of moving a node would end.
function sortCells(list) {
    const cells = [...list.children].sort((a, b) => a.dataset.index - b.dataset.index);
    cells.forEach((cell, index) => {
        if (list.children[index] !== cell) list.moveBefore?.(cell, list.children[index]);
    });
}

/** FlashList reuses cells out of order, but the Tab key and screen readers follow the page's. */
export function ListCell({ ref, index, ...props }) {
    useEffect(() => {
        const list = ref.current.parentElement;
        clearTimeout(timers.get(list));
        timers.set(list, setTimeout(sortCells, AFTER_SCROLLING_MS, list));
    }, [ref, index]);
    return <View ref={ref} dataSet={{ index }} {...props} />;
}

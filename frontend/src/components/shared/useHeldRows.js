import { useState } from "react";
import { tapFeedback } from "../../services/haptics.js";

// FlatList draws this many screens of rows. Each further stretch of a drag adds enough to keep the
// carried row, whose own place is left ever further behind.
const SCREENS = 21;
const STRETCH = { rows: 10, screens: 10 };

// The library drops the carried row when its `data` differs from the last. So a new page joins the
// very array that it holds, and any other change waits.
function appendNewPage(rows, data) {
    const known = new Set(rows.map(({ id }) => id));
    rows.push(...data.slice(rows.length).filter(({ id }) => !known.has(id)));
    return rows;
}

/** The `rows` of a DraggableFlatList, and the props that keep a drag alive until `drop`. */
export function useHeldRows(data) {
    const [held, setHeld] = useState(null);
    const [stretches, setStretches] = useState(0);
    return {
        rows: held ? appendNewPage(held.rows, data) : data,
        windowSize: SCREENS + stretches * STRETCH.screens,
        onDragBegin(from) {
            tapFeedback();
            setHeld({ from, rows: [...data] });
        },
        onPlaceholderIndexChange(index) {
            if (held) setStretches(Math.floor(Math.abs(index - held.from) / STRETCH.rows));
        },
        drop() {
            setHeld(null);
            setStretches(0);
        },
    };
}

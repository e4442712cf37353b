import { useCallback, useRef } from "react";
import { useWindowDimensions } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { STAGES } from "../../../../domain/stages.js";
import { edgeScrollStep } from "../drag/edgeScroll.js";

// With the 6 points on each side of a column, this makes the gutter.
const INSET = 10;
const CONTENT = { paddingHorizontal: INSET };
const NARROWEST_COLUMN = 232;
const WIDEST_SCROLLING_COLUMN = 312;
const PEEK = 64;

/** The columns' width and sideways scrolling: all six if they fit, or else with the next in sight. */
export function useBoardScroll() {
    const { left, right } = useSafeAreaInsets();
    const width = useWindowDimensions().width - left - right;
    const animated = !useReducedMotion();
    const share = (width - 2 * INSET) / STAGES.length;
    const columnWidth =
        share >= NARROWEST_COLUMN ? share : Math.min(width - PEEK, WIDEST_SCROLLING_COLUMN);
    const furthest = columnWidth * STAGES.length + 2 * INSET - width;

    const scroller = useRef(null);
    const offset = useRef(0);
    // Scroll events arrive late and rounded, so a drag at the edge keeps its own count.
    const carried = useRef(null);

    const onDragFrame = useCallback(
        (frame) => {
            const step = edgeScrollStep(frame);
            const x = Math.max(0, Math.min(furthest, (carried.current ?? offset.current) + step));
            carried.current = step === 0 ? null : x;
            if (step !== 0) scroller.current.scrollTo({ x, animated: false });
        },
        [furthest],
    );

    function reveal(stage) {
        const start = STAGES.indexOf(stage) * columnWidth;
        const end = start + columnWidth + 2 * INSET;
        if (start < offset.current || end > offset.current + width)
            scroller.current?.scrollTo({ x: Math.min(start, furthest), animated });
    }

    return {
        columnWidth,
        onDragFrame,
        reveal,
        scrollProps: {
            ref: scroller,
            horizontal: true,
            contentContainerStyle: CONTENT,
            snapToInterval: columnWidth,
            decelerationRate: "fast",
            keyboardShouldPersistTaps: "handled",
            scrollEventThrottle: 16,
            onScroll: ({ nativeEvent }) => (offset.current = nativeEvent.contentOffset.x),
        },
    };
}

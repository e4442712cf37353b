import { useCallback, useRef } from "react";
import { useWindowDimensions } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { STAGES } from "../../../../domain/stages.js";
import { usePreferences } from "../../context/usePreferences.js";
import { edgeScrollStep } from "../drag/edgeScroll.js";

// With the 6 points on each side of a column, this makes the gutter.
const INSET = 10;
const CONTENT = { paddingHorizontal: INSET };
const NARROWEST_COLUMN = 200;
const WIDEST_SCROLLING_COLUMN = 312;
const PEEK = 64;

const remember = (boardStage) => {
    const preferences = usePreferences.getState();
    if (boardStage !== preferences.boardStage) preferences.update({ boardStage });
};

/**
 * The columns' width and sideways scrolling: all six if they fit, or else with the next in sight.
 * `stage` is where the user is, which the device remembers; `inView` columns fit from `first` on.
 */
export function useBoardScroll() {
    const { left, right } = useSafeAreaInsets();
    const width = useWindowDimensions().width - left - right;
    const animated = !useReducedMotion();
    const share = (width - 2 * INSET) / STAGES.length;
    const fitsAll = share >= NARROWEST_COLUMN;
    const columnWidth = fitsAll ? share : Math.min(width - PEEK, WIDEST_SCROLLING_COLUMN);
    const furthest = fitsAll ? 0 : columnWidth * STAGES.length + 2 * INSET - width;
    const startOf = (stage) => Math.min(STAGES.indexOf(stage) * columnWidth, furthest);
    const stage = usePreferences((preferences) => preferences.boardStage);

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

    function onScroll({ nativeEvent }) {
        offset.current = nativeEvent.contentOffset.x;
        const distanceTo = (other) => Math.abs(startOf(other) - offset.current);
        // The last columns of a wide window share one place, so a tie stays with the one jumped to.
        const nearer = (best, other) => (distanceTo(other) < distanceTo(best) ? other : best);
        remember(STAGES.reduce(nearer, usePreferences.getState().boardStage));
    }
    function jump(to) {
        remember(to);
        scroller.current?.scrollTo({ x: startOf(to), animated: false });
    }
    function reveal(to) {
        const start = STAGES.indexOf(to) * columnWidth;
        const end = start + columnWidth + 2 * INSET;
        if (start < offset.current || end > offset.current + width)
            scroller.current?.scrollTo({ x: startOf(to), animated });
    }

    return {
        columnWidth,
        fitsAll,
        stage,
        first: Math.floor(startOf(stage) / columnWidth),
        inView: Math.floor(width / columnWidth),
        onDragFrame,
        jump,
        reveal,
        scrollProps: {
            ref: scroller,
            horizontal: true,
            contentContainerStyle: CONTENT,
            snapToInterval: columnWidth,
            decelerationRate: "fast",
            keyboardShouldPersistTaps: "handled",
            scrollEventThrottle: 16,
            onScroll,
            onContentSizeChange: (contentWidth) => contentWidth > 0 && jump(stage),
        },
    };
}

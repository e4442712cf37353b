import { useEffect, useRef, useState } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { createDragStore, DragContext, useDrag } from "./dragStore.js";
import { useBrowserDrag } from "./useBrowserDrag";

const TAG_WIDTH = 160;
const ABOVE_FINGER = 64;

function startingPlace({ box, grip, small }, bounds) {
    const [left, top] = [box.left - bounds.left, box.top - bounds.top];
    if (!small) return { left, top, width: box.width };
    const width = TAG_WIDTH;
    return { left: left + grip.x - width / 2, top: top + grip.y - ABOVE_FINGER, width };
}

function LiftedItem({ lifted, area, onDragFrame, isSmallTarget }) {
    const { travel } = lifted;
    const aim = useDrag((drag) => drag.aim);
    const overSmall = useDrag(({ target }) => Boolean(target && isSmallTarget?.(target)));
    const [bounds] = useState(() => area.current.getBoundingClientRect());
    const following = useAnimatedStyle(() => {
        const { x, y } = travel.get();
        return { transform: [{ translateX: x }, { translateY: y }, { rotate: "2deg" }] };
    });

    // Aims on every frame, since targets may scroll by beneath a pointer that is still.
    useEffect(() => {
        let last;
        let frame = requestAnimationFrame(function step(time) {
            const pointer = aim();
            if (!pointer) return;
            const ms = time - (last ?? time);
            if (!overSmall) onDragFrame?.({ pointer, bounds, travel: travel.get(), ms });
            last = time;
            frame = requestAnimationFrame(step);
        });
        return () => cancelAnimationFrame(frame);
    }, [aim, bounds, onDragFrame, overSmall, travel]);

    return (
        <Animated.View
            aria-hidden
            testID="lifted"
            pointerEvents="none"
            style={[{ position: "absolute", ...startingPlace(lifted, bounds) }, following]}
        >
            <View
                className={`rounded-2xl bg-raised shadow-lg ${overSmall ? "opacity-30" : "opacity-100"}`}
            >
                {lifted.content}
            </View>
        </Animated.View>
    );
}

function Overlay(props) {
    const lifted = useDrag((drag) => drag.lifted);
    return lifted && <LiftedItem lifted={lifted} {...props} />;
}

/**
 * Fills its parent, and lets each Draggable in it be carried to any DropTarget in it. Over a target
 * that `isSmallTarget`, the item fades so as not to hide it, and `onDragFrame` rests.
 */
export function DragArea({ children, ...drag }) {
    const area = useRef(null);
    const [store] = useState(createDragStore);
    useBrowserDrag(area, store);

    return (
        <DragContext value={store}>
            <View ref={area} collapsable={false} className="flex-1 web:overflow-x-clip">
                {children}
                <Overlay area={area} {...drag} />
            </View>
        </DragContext>
    );
}

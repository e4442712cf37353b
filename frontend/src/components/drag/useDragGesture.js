import { useMemo } from "react";
import { Gesture, PointerType } from "react-native-gesture-handler";
import { useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

const HOLD_MS = 300;
const MOUSE_SLOP = 6;
const { MOUSE, STYLUS, TOUCH } = PointerType;

/**
 * A finger lifts by holding still, so that a swipe scrolls; a mouse lifts as soon as it moves.
 * `onLift` gets the point that was pressed, and a shared value of the pointer's travel from there.
 */
export function useDragGesture({ id, onLift, onEnd }) {
    const press = useSharedValue(null);
    const travel = useSharedValue({ x: 0, y: 0 });

    return useMemo(() => {
        const lift = (grip) => onLift(grip, travel);
        const panBy = (...pointerTypes) =>
            Gesture.Pan()
                .maxPointers(1)
                .onTouchesDown(({ pointerType }, gesture) => {
                    if (!pointerTypes.includes(pointerType)) gesture.fail();
                })
                .onBegin(({ x, y, absoluteX, absoluteY }) => {
                    press.set({ x, y, absoluteX, absoluteY });
                })
                .onStart(({ pointerType }) => {
                    // A browser's held key also counts as a press, and sends no touch.
                    if (!pointerTypes.includes(pointerType)) return;
                    travel.set({ x: 0, y: 0 });
                    scheduleOnRN(lift, press.get());
                })
                .onUpdate(({ absoluteX, absoluteY }) => {
                    const from = press.get();
                    travel.set({ x: absoluteX - from.absoluteX, y: absoluteY - from.absoluteY });
                })
                .onEnd((_, released) => {
                    scheduleOnRN(onEnd, released);
                });

        return Gesture.Race(
            panBy(TOUCH, STYLUS).activateAfterLongPress(HOLD_MS).withTestId(`hold ${id}`),
            panBy(MOUSE).minDistance(MOUSE_SLOP),
        );
    }, [id, press, travel, onLift, onEnd]);
}

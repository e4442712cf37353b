import { useCallback, useEffect, useRef } from "react";
import { View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { useLatest } from "../../hooks/useLatest.js";
import { Icon } from "../shared/Icon.js";
import { Touchable } from "../shared/Touchable.js";
import { useDrag } from "./dragStore.js";
import { useDragGesture } from "./useDragGesture.js";

/**
 * A card that can be carried to a DropTarget, whose id `onDrop` then gets. `lifted` is its look on
 * the way, which with `small` rides above the finger, clear of small targets. `menu`
 * ({ label, onPress }) is the button that does the same without a drag.
 */
export function Draggable({ id, lifted, small, onDrop, menu, children }) {
    const source = useRef(null);
    const lift = useDrag((drag) => drag.lift);
    const end = useDrag((drag) => drag.end);
    const away = useDrag((drag) => drag.lifted?.id === id);

    const latest = useLatest({ id, content: lifted, small, onDrop });
    const onLift = useCallback(
        (grip, travel) => {
            const box = source.current?.getBoundingClientRect();
            if (box) lift({ ...latest.current, source, box, grip, travel });
        },
        [latest, lift],
    );
    const onEnd = useCallback((released) => end(source, released), [end]);
    const gesture = useDragGesture({ id, onLift, onEnd });

    // A sync may take the card away in mid-drag, and its gesture with it.
    useEffect(() => () => onEnd(false), [onEnd]);

    return (
        <GestureDetector gesture={gesture} touchAction="manipulation">
            <View ref={source} collapsable={false}>
                <View collapsable={false} className={away ? "opacity-0" : "opacity-100"}>
                    {children}
                    {menu && (
                        <Touchable
                            aria-label={menu.label}
                            onPress={menu.onPress}
                            className="absolute right-0 top-1.5 h-11 w-11 items-center justify-center rounded-full"
                        >
                            <Icon name="ellipsis-vertical" size={18} tone="muted" />
                        </Touchable>
                    )}
                </View>
                {away && (
                    <View
                        testID="placeholder"
                        pointerEvents="none"
                        className="absolute inset-0 rounded-2xl border border-dashed border-outline"
                    />
                )}
            </View>
        </GestureDetector>
    );
}

import { useLayoutEffect, useRef } from "react";
import { View } from "react-native";
import { useDrag } from "./dragStore.js";

/**
 * A place to drop on. Its child is a function that is told whether a drag is over it. `within` is
 * the ref of a view that it may be scrolled out of.
 */
export function DropTarget({ id, within, children, ...props }) {
    const view = useRef(null);
    const addTarget = useDrag((drag) => drag.addTarget);
    const over = useDrag((drag) => drag.target === id);
    useLayoutEffect(() => addTarget(id, within ? [view, within] : [view]), [addTarget, id, within]);

    return (
        <View ref={view} collapsable={false} testID={`target ${id}`} {...props}>
            {children(over)}
        </View>
    );
}

import { useRef, useState } from "react";
import { Platform, View } from "react-native";
import DraggableFlatList from "react-native-draggable-flatlist";
import { GUTTER } from "../../constants/tokens.js";
import { choose } from "../../context/usePrompts.js";
import { showToast } from "../../context/useToast.js";
import { explain } from "../../services/explain.js";
import { tapFeedback } from "../../services/haptics.js";
import { Icon } from "./Icon.js";
import { guardSpot } from "./TapGuard";
import { Touchable } from "./Touchable.js";
import { useHeldRows } from "./useHeldRows.js";

const FILL = { flex: 1 };
// The library measures a row from the list's frame. A browser would take the scrolled distance off
// that, unless the scrolling view is left out of its chain of positioned parents.
const SCROLLER = Platform.select({
    web: { ...FILL, position: "static", transform: "none" },
    default: FILL,
});
const CONTENT = { padding: GUTTER, flexGrow: 1 };
const DRAG_THRESHOLD = 12;
const QUICK_SETTLE = { damping: 40, mass: 0.3, stiffness: 600, overshootClamping: true };

const byId = (item) => item.id;
const labelOf = (item) => item.name ?? item.title;

function Handle({ label, drag, onTap }) {
    const startY = useRef(null);

    const lift = ({ nativeEvent }) => {
        // A key press has no position, and only opens the menu.
        startY.current = nativeEvent.pageY ?? null;
        if (startY.current !== null) drag();
    };
    // A mouse still clicks at the end of a drag, as the handle has travelled with it.
    const release = ({ nativeEvent }) => {
        const dragged = Math.abs(nativeEvent.pageY - (startY.current ?? NaN)) > DRAG_THRESHOLD;
        startY.current = null;
        if (!dragged) onTap();
    };

    // A browser aims a tap's click after the row has lifted, and so misses the handle.
    const releaseTouch = (event) => {
        if (event.cancelable) event.preventDefault();
        const [touch] = event.nativeEvent.changedTouches;
        guardSpot(touch);
        release({ nativeEvent: touch });
    };

    return (
        <Touchable
            aria-label={`Move ${label}`}
            delayPressIn={0}
            onPressIn={lift}
            onPress={release}
            onTouchEnd={Platform.OS === "web" ? releaseTouch : undefined}
            className="min-h-11 w-11 items-center justify-center self-stretch web:cursor-grab web:touch-none"
        >
            <Icon name="reorder-two-outline" size={24} tone="muted" />
        </Touchable>
    );
}

function movesFrom(index, last) {
    const up = [
        { value: index - 1, label: "Move up", icon: "arrow-up" },
        { value: 0, label: "Move to top", icon: "chevron-up-circle-outline" },
    ];
    const down = [
        { value: index + 1, label: "Move down", icon: "arrow-down" },
        { value: Infinity, label: "Move to bottom", icon: "chevron-down-circle-outline" },
    ];
    return [...(index > 0 ? up : []), ...(index < last ? down : [])];
}

/**
 * A list ordered by dragging, or by the handle's menu. `renderItem` gets { item, index, handle }.
 * `onReorder` gets the items, and `lastToEnd` when the last belongs behind unloaded pages too.
 */
export function ReorderList({ data, renderItem, onReorder, ...props }) {
    // The new order shows at once, and stands until `data` has caught up or the save has failed.
    const [pending, setPending] = useState(null);
    const order = data.map(byId).join();
    if (pending && pending.replaces !== order) setPending(null);
    const { rows: items, drop, ...holding } = useHeldRows(pending?.items ?? data);

    const move = async (from, to) => {
        if (from === to) return;
        const moved = [...items];
        moved.splice(to, 0, ...moved.splice(from, 1));
        tapFeedback();
        setPending({ items: moved, replaces: order });
        try {
            await onReorder(moved, { lastToEnd: to === Infinity });
        } catch (error) {
            setPending(null);
            showToast({ tone: "error", message: `The order was not saved. ${explain(error)}` });
        }
    };
    const openMenu = async (item, index) => {
        const options = movesFrom(index, items.length - 1);
        const to = await choose({ title: labelOf(item), options });
        if (to !== undefined) move(index, to);
    };

    const renderRow = ({ item, getIndex, drag, isActive }) => {
        const index = getIndex();
        const handle = (
            <Handle label={labelOf(item)} drag={drag} onTap={() => openMenu(item, index)} />
        );
        return (
            <View className="pb-2">{renderItem({ item, index, handle, dragging: isActive })}</View>
        );
    };

    return (
        <DraggableFlatList
            data={items}
            keyExtractor={byId}
            renderItem={renderRow}
            {...holding}
            onDragEnd={({ from, to }) => {
                drop();
                move(from, to);
            }}
            activationDistance={DRAG_THRESHOLD}
            animationConfig={QUICK_SETTLE}
            containerStyle={FILL}
            style={SCROLLER}
            contentContainerStyle={CONTENT}
            keyboardShouldPersistTaps="handled"
            {...props}
        />
    );
}

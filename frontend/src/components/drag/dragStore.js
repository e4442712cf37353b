import { createContext, use } from "react";
import { createStore, useStore } from "zustand";
import { tapFeedback } from "../../services/haptics.js";

export const DragContext = createContext(null);

const IDLE = { lifted: null, target: null };

const holds = (view, { x, y }) => {
    const box = view.getBoundingClientRect();
    return x >= box.left && x < box.right && y >= box.top && y < box.bottom;
};

/** One screen's drag: what is `lifted`, and the `target` beneath it. */
export function createDragStore() {
    const targets = new Map();
    const targetAt = (point) =>
        [...targets].find(([, views]) => views.every((view) => holds(view.current, point)))?.[0] ??
        null;

    return createStore((set, get) => ({
        ...IDLE,
        /** A target is hit where all of its views overlap. Returns the function that removes it. */
        addTarget(id, views) {
            targets.set(id, views);
            return () => targets.delete(id);
        },
        /** Takes a Draggable's item, with its `source` view, that view's `box`, `grip` and `travel`. */
        lift(lifted) {
            if (get().lifted) return;
            tapFeedback();
            set({ lifted });
        },
        /** Finds the target beneath the pointer, and returns where the pointer is, if anywhere. */
        aim() {
            if (!get().lifted) return null;
            const { box, grip, travel } = get().lifted;
            const { x, y } = travel.get();
            const point = { x: box.left + grip.x + x, y: box.top + grip.y + y };
            const target = targetAt(point);
            if (target !== get().target) set({ target });
            return point;
        },
        /** Ends the drag that began at `source`, dropping the item only if it was `released`. */
        end(source, released) {
            const { lifted, aim } = get();
            if (lifted?.source !== source) return;
            if (released) aim();
            const { target } = get();
            set(IDLE);
            if (!released || target === null) return;
            tapFeedback();
            lifted.onDrop(target);
        },
    }));
}

export const useDrag = (select) => useStore(use(DragContext), select);

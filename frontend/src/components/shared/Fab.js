import { Icon } from "./Icon.js";
import { Touchable } from "./Touchable.js";

/** The "+" at the bottom right of its parent; end the list beneath with FAB_CLEARANCE. */
export function Fab({ label, onPress }) {
    return (
        <Touchable
            aria-label={label}
            onPress={onPress}
            className="absolute bottom-4 right-4 h-16 w-16 items-center justify-center rounded-full border-4 border-canvas bg-brand"
        >
            <Icon name="add" size={30} tone="onBrand" />
        </Touchable>
    );
}

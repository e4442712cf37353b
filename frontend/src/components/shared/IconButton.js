import { Icon } from "./Icon.js";
import { Touchable } from "./Touchable.js";

/** An icon on a 44-point target; `label` is its name for screen readers. */
export function IconButton({ icon, label, tone = "primary", size = 24, ...props }) {
    return (
        <Touchable
            aria-label={label}
            className="h-11 w-11 items-center justify-center rounded-full"
            {...props}
        >
            <Icon name={icon} size={size} tone={tone} />
        </Touchable>
    );
}

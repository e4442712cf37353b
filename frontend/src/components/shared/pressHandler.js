import { allowRepeat } from "./TapGuard";

/** A control's `onPress`. With `repeats`, as on a stepper, both halves of a double tap count. */
export function pressHandler(onPress, repeats) {
    if (!repeats) return onPress;
    return (event) => {
        allowRepeat();
        onPress?.(event);
    };
}

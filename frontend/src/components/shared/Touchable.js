import { Pressable } from "react-native";
import { allowRepeat } from "./TapGuard";

/**
 * Anything that can be pressed: a button unless `role` says otherwise, dimmed under the finger.
 * With `repeats`, as on a stepper, both halves of a double tap count.
 */
export function Touchable({
    role = "button",
    disabled,
    repeats,
    onPress,
    className = "",
    ...props
}) {
    const pressAgain = (event) => {
        allowRepeat();
        onPress?.(event);
    };

    // On the web, only buttons answer the space bar by themselves.
    const pressOnSpace = (event) => {
        if (event.key !== " " || role === "button" || disabled) return;
        event.preventDefault();
        if (!event.repeat) onPress?.(event);
    };

    return (
        <Pressable
            role={role}
            disabled={disabled}
            onPress={repeats ? pressAgain : onPress}
            onKeyDown={pressOnSpace}
            className={`active:opacity-60 web:select-none ${disabled ? "opacity-50" : ""} ${className}`}
            {...props}
        />
    );
}

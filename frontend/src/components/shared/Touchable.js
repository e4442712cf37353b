import { Pressable } from "react-native";
import { pressHandler } from "./pressHandler.js";

/** Anything that can be pressed: a button unless `role` says otherwise, dimmed under the finger. */
export function Touchable({
    role = "button",
    disabled,
    repeats,
    onPress,
    className = "",
    ...props
}) {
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
            onPress={pressHandler(onPress, repeats)}
            onKeyDown={pressOnSpace}
            className={`active:opacity-60 ${disabled ? "opacity-50" : ""} ${className}`}
            {...props}
        />
    );
}

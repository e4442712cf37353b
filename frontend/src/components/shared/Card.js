import { View } from "react-native";
import { Touchable } from "./Touchable.js";

/** A raised, rounded surface with no padding of its own; a button when it has `onPress`. */
export function Card({ selected, className = "", ...props }) {
    const Surface = props.onPress ? Touchable : View;
    const border = selected ? "border-accent" : "border-divider";
    return (
        <Surface
            className={`overflow-hidden rounded-2xl border bg-raised ${border} ${className}`}
            {...props}
        />
    );
}

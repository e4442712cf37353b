import { useEffect, useState } from "react";
import { AccessibilityInfo, Keyboard, TextInput } from "react-native";

/** Puts away the keyboard of the screen beneath, and takes the screen reader to the `heading`. */
export function useDialogFocus({ heading }) {
    const [beneath] = useState(TextInput.State.currentlyFocusedInput);
    useEffect(() => {
        if (beneath && beneath === TextInput.State.currentlyFocusedInput()) Keyboard.dismiss();
        AccessibilityInfo.sendAccessibilityEvent(heading.current, "focus");
    }, [beneath, heading]);
}

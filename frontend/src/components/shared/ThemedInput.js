import { Platform, TextInput } from "react-native";
import { useTheme } from "../../hooks/useTheme.js";
import { useEcho } from "./useEcho.js";

/** The bare input inside TextField and SearchField, with the theme's caret and keyboard. */
export function ThemedInput({ className, ...props }) {
    const { colors, dark } = useTheme();
    const text = useEcho(props);
    return (
        <TextInput
            keyboardAppearance={dark ? "dark" : "light"}
            placeholderTextColor={colors.muted}
            cursorColor={colors.accent}
            // Android would paint the selection solid, hiding the text under it.
            selectionColor={Platform.OS === "ios" ? colors.accent : undefined}
            className={`min-w-0 flex-1 web:caret-accent web:outline-none web:placeholder:text-muted web:placeholder-shown:text-muted ${className}`}
            {...props}
            {...text}
        />
    );
}

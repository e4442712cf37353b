import { useFocusEffect } from "expo-router";
import { useCallback, useRef } from "react";

/**
 * Props for an editor's input that keep pulled text off the word at its caret, until the user leaves
 * the field. Phones never say whether a keyboard is still composing that word.
 */
export function useCaretHold(editor, name) {
    const input = useRef({ focused: false, caret: null });
    function note(change) {
        const { focused, caret } = Object.assign(input.current, change);
        if (focused && caret !== null) editor.placeCaret(name, caret);
    }
    // A text that is chosen on the next screen must show on coming back.
    useFocusEffect(
        useCallback(() => () => input.current.focused && editor.release(name), [editor, name]),
    );

    return {
        onFocus: () => note({ focused: true }),
        onSelectionChange: ({ nativeEvent }) => note({ caret: nativeEvent.selection.end }),
        onBlur() {
            note({ focused: false });
            editor.release(name);
        },
    };
}

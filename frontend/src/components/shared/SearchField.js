import { useRef, useState } from "react";
import { View } from "react-native";
import { Icon } from "./Icon.js";
import { IconButton } from "./IconButton.js";
import { ThemedInput } from "./ThemedInput.js";

/** The pill-shaped field named "Search"; `trailing` sits inside its right end. */
export function SearchField({ value, onChangeText, trailing, ...props }) {
    const input = useRef(null);
    const [focused, setFocused] = useState(false);

    const clear = () => {
        onChangeText("");
        input.current.focus();
    };

    return (
        <View
            className={`flex-row items-center rounded-full border bg-raised pl-4 pr-1 ${focused ? "border-accent" : "border-divider"}`}
        >
            <Icon name="search-outline" size={20} tone="muted" />
            <ThemedInput
                ref={input}
                aria-label="Search"
                value={value}
                onChangeText={onChangeText}
                onFocus={() => setFocused(true)}
                onBlur={() => setFocused(false)}
                autoCapitalize="none"
                autoCorrect={false}
                enterKeyHint="search"
                className="min-h-[46px] px-3 text-[16px] text-primary"
                {...props}
            />
            {value !== "" && (
                <IconButton
                    icon="close-circle"
                    label="Clear text"
                    size={20}
                    tone="muted"
                    onPress={clear}
                />
            )}
            {trailing}
        </View>
    );
}

import { memo } from "react";
import { Platform } from "react-native";
import { Icon } from "../shared/Icon.js";
import { Text } from "../shared/Text.js";
import { Touchable } from "../shared/Touchable.js";

// VoiceOver knows no tab role, and would announce it as plain text.
const ROLE = Platform.OS === "ios" ? "button" : "tab";
const LABEL = { fontSize: 11 };

/** One of the bottom tabs; `icon` is the filled Ionicon's name. */
export const TabButton = memo(function TabButton({ name, title, icon, selected, navigation }) {
    const tone = selected ? "accent" : "muted";
    return (
        <Touchable
            role={ROLE}
            aria-label={title}
            aria-selected={selected}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={title}
            onPress={() => navigation.navigate(name)}
            className="flex-1 items-center justify-center gap-0.5"
        >
            <Icon name={selected ? icon : `${icon}-outline`} size={24} tone={tone} />
            <Text
                variant="meta"
                weight="medium"
                tone={tone}
                numberOfLines={1}
                maxFontSizeMultiplier={1.2}
                style={LABEL}
            >
                {title}
            </Text>
        </Touchable>
    );
});

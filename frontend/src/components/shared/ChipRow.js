import { ScrollView, View } from "react-native";
import { sidewaysWheel } from "./sidewaysWheel";

/** Chips that scroll sideways out to the screen's edges, or `wrap`. Its parent has the gutter. */
export function ChipRow({ label, role = "group", wrap, scrollRef, children }) {
    const chips = (
        <View
            role={role}
            aria-label={label}
            className={`flex-row items-center gap-x-2 ${wrap ? "flex-wrap" : "px-4"}`}
        >
            {children}
        </View>
    );
    if (wrap) return chips;

    return (
        <View ref={sidewaysWheel} className="-mx-4">
            <ScrollView
                ref={scrollRef}
                horizontal
                showsHorizontalScrollIndicator={false}
                keyboardShouldPersistTaps="handled"
            >
                {chips}
            </ScrollView>
        </View>
    );
}

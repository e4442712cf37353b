import { View } from "react-native";
import { Icon } from "../shared/Icon.js";
import { Text } from "../shared/Text.js";
import { ENTRY_LOOKS, STATE_LOOKS } from "./entryLooks.js";

const MOST_ICONS = 2;
const MOST_COUNTED = 99;

/** A day in a few points: late, all done, or the kinds to come, with how many if more than one. */
export function DayMarks({ counts: { open, openCount, done }, isPast }) {
    const state = openCount === 0 ? "done" : isPast && "late";
    const count = openCount || done;
    const looks = state ? [STATE_LOOKS[state]] : Object.keys(open).map((kind) => ENTRY_LOOKS[kind]);
    return (
        <View className="flex-row items-center gap-0.5">
            {looks.slice(0, count > 9 ? 1 : MOST_ICONS).map(({ icon, tone }) => (
                <Icon key={icon} name={icon} size={state ? 13 : 11} tone={tone} />
            ))}
            {count > 1 && (
                <Text
                    variant="meta"
                    weight="semibold"
                    tone={STATE_LOOKS[state]?.tone ?? "primary"}
                    maxFontSizeMultiplier={1.2}
                >
                    {count > MOST_COUNTED ? `${MOST_COUNTED}+` : count}
                </Text>
            )}
        </View>
    );
}

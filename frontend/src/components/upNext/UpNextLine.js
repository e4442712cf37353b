import { router } from "expo-router";
import { formatCount } from "../../../../domain/text.js";
import { useUpNextCounts } from "../../hooks/useUpNext.js";
import { Icon } from "../shared/Icon.js";
import { Text } from "../shared/Text.js";
import { Touchable } from "../shared/Touchable.js";

const WORDS = { late: "late", today: "today", week: "this week", stuck: "stuck" };
const FIT_IN_A_LINE = 3;

/** "2 late · 3 today · 5 this week", which opens Up next. Absent when there is nothing to say. */
export function UpNextLine() {
    const counts = useUpNextCounts();
    const parts = Object.entries(WORDS)
        .filter(([section]) => counts?.[section] > 0)
        .slice(0, FIT_IN_A_LINE)
        .map(([section, words]) => `${formatCount(counts[section])} ${words}`);
    if (parts.length === 0) return null;

    return (
        <Touchable
            aria-label={`Up next, ${parts.join(" · ")}`}
            onPress={() => router.navigate("/up-next")}
            className="mb-3 min-h-11 flex-row items-center gap-2 rounded-xl bg-low px-3 py-1"
        >
            <Icon name="today-outline" size={18} tone="primary" />
            <Text variant="supporting" tone="primary" weight="semibold">
                Up next
            </Text>
            <Text variant="supporting" tone="primary" className="flex-1">
                <Text variant="supporting" tone={counts.late > 0 ? "accent" : "primary"}>
                    {parts[0]}
                </Text>
                {parts.slice(1).map((part) => ` · ${part}`)}
            </Text>
            <Icon name="chevron-forward" size={18} />
        </Touchable>
    );
}

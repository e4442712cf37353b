import dayjs from "dayjs";
import { View } from "react-native";
import { formatCount } from "../../../../domain/text.js";
import { useToday } from "../../context/useToday.js";
import { dayTitle } from "../../services/calendar/periods.js";
import { DropTarget } from "../drag/DropTarget.js";
import { Text } from "../shared/Text.js";
import { Touchable } from "../shared/Touchable.js";
import { ENTRY_LOOKS } from "./entryLooks.js";

/** How many entries a day has, open and done. */
export const totalOn = (day, { counts }) =>
    counts[day] ? counts[day].openCount + counts[day].done : 0;

/** How many of a day's entries its preview leaves out. */
export function MoreCount({ day, picker }) {
    const more = totalOn(day, picker) - (picker.previews[day]?.length ?? 0);
    return more > 0 && <Text variant="meta">+{formatCount(more)}</Text>;
}

/** A day's number, filled in when it is today. */
export function DayNumber({ day, faint }) {
    const isToday = useToday() === day;
    const tone = faint ? "muted" : "primary";
    const number = (
        <Text
            variant="supporting"
            weight={faint ? "normal" : "semibold"}
            tone={isToday ? "onBrand" : tone}
            className="min-w-6 py-0.5 text-center"
        >
            {dayjs(day).date()}
        </Text>
    );
    return isToday ? <View className="rounded-full bg-brand">{number}</View> : number;
}

/**
 * A day that can be picked or dropped on. `picker` is { selected, onSelect, onMove, pane }, with the
 * counts and previews of usePeriod.
 */
export function DayButton({ day, picker, inRow, className, children }) {
    const { open = {}, openCount, done } = picker.counts[day] ?? {};
    const today = useToday();
    const selected = day === picker.selected;
    const name = [
        dayTitle(day),
        day === today && "today",
        ...Object.entries(open).map(
            ([kind, count]) => `${formatCount(count)} ${ENTRY_LOOKS[kind].counted}`,
        ),
        day < today && openCount > 0 && "late",
        done > 0 && `${formatCount(done)} done`,
    ];
    const resting = selected ? "border-primary bg-raised" : "border-low bg-low";

    return (
        <DropTarget id={day} within={picker.pane} className={inRow ? "flex-1" : "grow"}>
            {(over) => (
                <Touchable
                    role="radio"
                    aria-label={name.filter(Boolean).join(", ")}
                    aria-checked={selected}
                    onPress={() => picker.onSelect(day)}
                    className={`min-h-11 grow rounded-xl border ${over ? "border-accent bg-brand/30" : resting} ${className}`}
                >
                    {children}
                </Touchable>
            )}
        </DropTarget>
    );
}

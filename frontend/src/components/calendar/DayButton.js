import dayjs from "dayjs";
import { View } from "react-native";
import { formatCount } from "../../../../domain/text.js";
import { useToday } from "../../context/useToday.js";
import { dayTitle } from "../../services/calendar/periods.js";
import { DropTarget } from "../drag/DropTarget.js";
import { Text } from "../shared/Text.js";
import { Touchable } from "../shared/Touchable.js";
import { ENTRY_LOOKS } from "./entryLooks.js";

/** The kinds of entry that a day's counts include. */
export const kindsIn = (counts) => Object.keys(ENTRY_LOOKS).filter((kind) => counts?.[kind] > 0);

/** A day's number, filled in when it is today. */
export function DayNumber({ day, faint }) {
    const isToday = useToday() === day;
    const tone = faint ? "muted" : "primary";
    return (
        <View
            className={`min-h-6 min-w-6 items-center justify-center rounded-full ${isToday ? "bg-brand" : ""}`}
        >
            <Text
                variant="supporting"
                weight={faint ? "normal" : "semibold"}
                tone={isToday ? "onBrand" : tone}
            >
                {dayjs(day).date()}
            </Text>
        </View>
    );
}

/** A day that can be picked or dropped on. `picker` is { selected, onSelect, counts, pane }. */
export function DayButton({ day, picker, className, children }) {
    const counts = picker.counts[day];
    const selected = day === picker.selected;
    const name = [
        dayTitle(day),
        useToday() === day && "today",
        ...kindsIn(counts).map(
            (kind) => `${formatCount(counts[kind])} ${ENTRY_LOOKS[kind].counted}`,
        ),
    ];
    const resting = selected ? "border-primary bg-raised" : "border-low bg-low";

    return (
        <DropTarget id={day} within={picker.pane}>
            {(over) => (
                <Touchable
                    role="radio"
                    aria-label={name.filter(Boolean).join(", ")}
                    aria-checked={selected}
                    onPress={() => picker.onSelect(day)}
                    className={`min-h-11 rounded-xl border ${over ? "border-accent bg-brand/30" : resting} ${className}`}
                >
                    {children}
                </Touchable>
            )}
        </DropTarget>
    );
}

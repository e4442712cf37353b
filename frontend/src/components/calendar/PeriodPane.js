import { useRef } from "react";
import { ScrollView, View } from "react-native";
import { addPeriods, periodTitle } from "../../services/calendar/periods.js";
import { today } from "../../services/days.js";
import { Button } from "../shared/Button.js";
import { IconButton } from "../shared/IconButton.js";
import { Text } from "../shared/Text.js";
import { ENTRY_LOOKS, STATE_LOOKS } from "./entryLooks.js";
import { EntryMark } from "./EntryMark.js";
import { MonthGrid } from "./MonthGrid.js";
import { WeekRows } from "./WeekRows.js";

const FILL = { flexGrow: 1 };

/**
 * The "month" or "week" around the selected day, with the buttons that turn to another. When `wide`
 * it fills its room. `entries` are from usePeriod.
 */
export function PeriodPane({
    period,
    weeks,
    entries,
    wide,
    selected,
    onSelect,
    onMove,
    className,
}) {
    const pane = useRef(null);
    const picker = { ...entries, selected, onSelect, onMove, pane };
    const Days = period === "month" ? MonthGrid : WeekRows;
    const turn = (count) => onSelect(addPeriods(selected, count, period));

    return (
        <View className={`px-4 ${className}`}>
            <View className="flex-row items-center">
                <Text heading={2} aria-live="polite" variant="cardTitle" className="flex-1">
                    {periodTitle(selected, period)}
                </Text>
                <Button variant="text" label="Today" onPress={() => onSelect(today())} />
                <IconButton
                    repeats
                    icon="chevron-back"
                    label={`Previous ${period}`}
                    onPress={() => turn(-1)}
                />
                <IconButton
                    repeats
                    icon="chevron-forward"
                    label={`Next ${period}`}
                    onPress={() => turn(1)}
                />
            </View>
            <View ref={pane} collapsable={false} className={wide ? "flex-1 pb-2" : "shrink"}>
                <ScrollView contentContainerStyle={FILL}>
                    <View
                        role="radiogroup"
                        aria-label="Day"
                        className="grow rounded-2xl bg-low p-1"
                    >
                        <Days weeks={weeks} picker={picker} titled={wide} />
                    </View>
                    <View aria-hidden className="flex-row flex-wrap justify-center gap-x-3 pt-2">
                        {Object.values({ ...ENTRY_LOOKS, ...(wide && STATE_LOOKS) }).map((look) => (
                            <EntryMark key={look.name} look={look} />
                        ))}
                    </View>
                </ScrollView>
            </View>
        </View>
    );
}

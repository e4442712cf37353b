import { useRef } from "react";
import { ScrollView, View } from "react-native";
import { useEntryCounts } from "../../hooks/useCalendar.js";
import { addPeriods, periodTitle, weeksAround } from "../../services/calendar/periods.js";
import { today } from "../../services/days.js";
import { Button } from "../shared/Button.js";
import { IconButton } from "../shared/IconButton.js";
import { Text } from "../shared/Text.js";
import { ENTRY_LOOKS } from "./entryLooks.js";
import { EntryMark } from "./EntryMark.js";
import { MonthGrid } from "./MonthGrid.js";
import { WeekRows } from "./WeekRows.js";

/** The "month" or "week" around the selected day, with the buttons that turn to another. */
export function PeriodPane({ period, selected, onSelect, className }) {
    const pane = useRef(null);
    const weeks = weeksAround(selected, period);
    const counts = useEntryCounts(weeks.flat());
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
                    icon="chevron-back"
                    label={`Previous ${period}`}
                    onPress={() => turn(-1)}
                />
                <IconButton
                    icon="chevron-forward"
                    label={`Next ${period}`}
                    onPress={() => turn(1)}
                />
            </View>
            <View ref={pane} collapsable={false} className="shrink">
                <ScrollView>
                    <View role="radiogroup" aria-label="Day" className="rounded-2xl bg-low p-1">
                        <Days weeks={weeks} picker={{ selected, onSelect, counts, pane }} />
                    </View>
                    <View aria-hidden className="flex-row flex-wrap justify-center gap-x-4 pt-2">
                        {Object.entries(ENTRY_LOOKS).map(([kind, { name }]) => (
                            <EntryMark key={kind} kind={kind} text={name} />
                        ))}
                    </View>
                </ScrollView>
            </View>
        </View>
    );
}

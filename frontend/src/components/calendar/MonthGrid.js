import dayjs from "dayjs";
import { View } from "react-native";
import { useToday } from "../../context/useToday.js";
import { Text } from "../shared/Text.js";
import { DayButton, DayNumber, MoreCount, totalOn } from "./DayButton.js";
import { DayMarks } from "./DayMarks.js";
import { EntryTitle } from "./DraggableEntry.js";

const monthOf = (day) => day.slice(0, "YYYY-MM".length);
const isFaint = (day, { selected }) => monthOf(day) !== monthOf(selected);

function MarkedDay({ day, picker }) {
    const isPast = useToday((today) => day < today);
    return (
        <DayButton inRow day={day} picker={picker} className="items-center py-0.5">
            <DayNumber day={day} faint={isFaint(day, picker)} />
            {totalOn(day, picker) > 0 && <DayMarks counts={picker.counts[day]} isPast={isPast} />}
        </DayButton>
    );
}

function TitledDay({ day, picker }) {
    return (
        <DayButton inRow day={day} picker={picker} className="px-1.5 py-1">
            <View className="flex-row items-center justify-between">
                <DayNumber day={day} faint={isFaint(day, picker)} />
                <MoreCount day={day} picker={picker} />
            </View>
            {picker.previews[day]?.map((entry) => (
                <EntryTitle
                    key={entry.id}
                    entry={entry}
                    onMove={picker.onMove}
                    className="min-h-5"
                />
            ))}
        </DayButton>
    );
}

/** A month's weeks. With the room to be `titled` they fill it; otherwise each day has its marks. */
export function MonthGrid({ weeks, picker, titled }) {
    const Day = titled ? TitledDay : MarkedDay;
    return (
        <>
            <View aria-hidden className="flex-row py-1">
                {weeks[0].map((day) => (
                    <Text key={day} variant="meta" numberOfLines={1} className="flex-1 text-center">
                        {dayjs(day).format("ddd")}
                    </Text>
                ))}
            </View>
            {weeks.map((week) => (
                <View
                    key={week[0]}
                    className={
                        titled
                            ? "min-h-24 grow basis-0 flex-row border-t border-divider py-0.5"
                            : "flex-row"
                    }
                >
                    {week.map((day) => (
                        <Day key={day} day={day} picker={picker} />
                    ))}
                </View>
            ))}
        </>
    );
}

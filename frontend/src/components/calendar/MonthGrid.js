import dayjs from "dayjs";
import { View } from "react-native";
import { Icon } from "../shared/Icon.js";
import { Text } from "../shared/Text.js";
import { DayButton, DayNumber, kindsIn } from "./DayButton.js";
import { ENTRY_LOOKS } from "./entryLooks.js";

function MonthDay({ day, picker }) {
    return (
        <DayButton day={day} picker={picker} className="items-center py-0.5">
            <DayNumber day={day} faint={!dayjs(day).isSame(picker.selected, "month")} />
            <View className="min-h-3.5 flex-row items-center gap-0.5">
                {kindsIn(picker.counts[day]).map((kind) => {
                    const { icon, tone } = ENTRY_LOOKS[kind];
                    return <Icon key={kind} name={icon} size={11} tone={tone} />;
                })}
            </View>
        </DayButton>
    );
}

/** A month's weeks, with a mark on each day for each kind of entry on it. */
export function MonthGrid({ weeks, picker }) {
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
                <View key={week[0]} className="flex-row">
                    {week.map((day) => (
                        <View key={day} className="flex-1">
                            <MonthDay day={day} picker={picker} />
                        </View>
                    ))}
                </View>
            ))}
        </>
    );
}

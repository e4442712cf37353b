import dayjs from "dayjs";
import { useState } from "react";
import { View } from "react-native";
import { addPeriods, dayTitle, periodTitle, weeksAround } from "../../services/calendar/periods.js";
import { today } from "../../services/days.js";
import { IconButton } from "./IconButton.js";
import { Text } from "./Text.js";
import { Touchable } from "./Touchable.js";

function Day({ day, picked, onPick }) {
    const isToday = day === today();
    const ring = isToday ? "border-accent" : "border-transparent";
    return (
        <Touchable
            role="radio"
            aria-label={isToday ? `${dayTitle(day)}, today` : dayTitle(day)}
            aria-checked={picked}
            onPress={() => onPick(day)}
            className="min-h-11 flex-1 items-center justify-center rounded-full"
        >
            <View
                className={`min-h-10 min-w-10 items-center justify-center rounded-full border ${picked ? "border-brand bg-brand" : ring}`}
            >
                <Text variant="supporting" tone={picked ? "onBrand" : "primary"}>
                    {dayjs(day).date()}
                </Text>
            </View>
        </Touchable>
    );
}

/** One month's days to pick from, in the device's weeks. It opens on `value`, or on today. */
export function MonthPicker({ value, onPick }) {
    const [shown, setShown] = useState(value ?? today());
    const weeks = weeksAround(shown, "month");
    const turn = (count) => setShown(addPeriods(shown, count, "month"));

    return (
        <View className="-mx-2 -my-2">
            <View className="flex-row items-center pl-2">
                <Text aria-live="polite" variant="cardTitle" className="flex-1">
                    {periodTitle(shown, "month")}
                </Text>
                <IconButton
                    repeats
                    icon="chevron-back"
                    label="Previous month"
                    onPress={() => turn(-1)}
                />
                <IconButton
                    repeats
                    icon="chevron-forward"
                    label="Next month"
                    onPress={() => turn(1)}
                />
            </View>
            <View aria-hidden className="flex-row py-1">
                {weeks[0].map((day) => (
                    <Text key={day} variant="meta" numberOfLines={1} className="flex-1 text-center">
                        {dayjs(day).format("ddd")}
                    </Text>
                ))}
            </View>
            {/* Room for six weeks, so that the arrows stay under the finger from month to month. */}
            <View role="radiogroup" aria-label="Day" className="min-h-[264px]">
                {weeks.map((week) => (
                    <View key={week[0]} className="flex-row">
                        {week.map((day) =>
                            dayjs(day).isSame(shown, "month") ? (
                                <Day key={day} day={day} picked={day === value} onPick={onPick} />
                            ) : (
                                <View key={day} className="flex-1" />
                            ),
                        )}
                    </View>
                ))}
            </View>
        </View>
    );
}

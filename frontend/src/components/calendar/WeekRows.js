import dayjs from "dayjs";
import { View } from "react-native";
import { Text } from "../shared/Text.js";
import { DayButton, DayNumber, MoreCount } from "./DayButton.js";
import { EntryTitle } from "./DraggableEntry.js";

function WeekDay({ day, picker }) {
    return (
        <DayButton day={day} picker={picker} className="flex-row items-center gap-2 px-3">
            <Text variant="meta" className="min-w-7">
                {dayjs(day).format("ddd")}
            </Text>
            <DayNumber day={day} />
            <View className="flex-1 flex-row gap-1">
                {picker.previews[day]?.map((entry) => (
                    <View key={entry.id} className="flex-1">
                        <EntryTitle
                            entry={entry}
                            onMove={picker.onMove}
                            className="my-1 min-h-9 rounded-xl border border-divider bg-raised px-2"
                        />
                    </View>
                ))}
            </View>
            <MoreCount day={day} picker={picker} />
        </DayButton>
    );
}

/** A week's days one below the other, each with its first entries, which can be dragged. */
export const WeekRows = ({ weeks: [week], picker }) =>
    week.map((day) => <WeekDay key={day} day={day} picker={picker} />);

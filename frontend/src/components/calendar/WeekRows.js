import dayjs from "dayjs";
import { View } from "react-native";
import { formatCount } from "../../../../domain/text.js";
import { useDayPreview } from "../../hooks/useCalendar.js";
import { totalOf } from "../../hooks/useIdeaCounts.js";
import { Text } from "../shared/Text.js";
import { DayButton, DayNumber } from "./DayButton.js";
import { EntryMark } from "./EntryMark.js";

function WeekDay({ day, picker }) {
    const entries = useDayPreview(day);
    const more = totalOf(picker.counts[day] ?? {}) - entries.length;
    return (
        <DayButton day={day} picker={picker} className="flex-row items-center gap-2 px-3 py-1">
            <Text variant="meta" className="min-w-7">
                {dayjs(day).format("ddd")}
            </Text>
            <DayNumber day={day} />
            <View className="flex-1 pl-1">
                {entries.map(({ id, kind, record }) => (
                    <EntryMark key={id} kind={kind} text={record.title} />
                ))}
            </View>
            {entries.length > 0 && more > 0 && <Text variant="meta">+{formatCount(more)}</Text>}
        </DayButton>
    );
}

/** A week's days one below the other, each with its first titles. */
export const WeekRows = ({ weeks: [week], picker }) =>
    week.map((day) => <WeekDay key={day} day={day} picker={picker} />);

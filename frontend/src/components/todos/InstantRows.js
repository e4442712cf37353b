import dayjs from "dayjs";
import { useState } from "react";
import { clockTime, formatTime, toDay, today } from "../../services/days.js";
import { DayRow } from "../shared/DayRow.js";
import { Row } from "../shared/Row.js";
import { RowGroup } from "../shared/RowGroup.js";
import { TimePicker } from "../shared/TimePicker.js";

const timeOf = (instant) => ({ hours: dayjs(instant).hour(), minutes: dayjs(instant).minute() });

const nextHour = () => ({ hours: Math.min(dayjs().hour() + 1, 23), minutes: 0 });

/** The day and time of an optional instant. Picking a day goes on to its time. */
export function InstantRows({ icon, dayLabel, timeLabel, value, onChange }) {
    const [dayToTime, setDayToTime] = useState(null);
    const suggested = dayToTime === today() ? nextHour() : undefined;

    return (
        <>
            <RowGroup>
                <DayRow
                    icon={icon}
                    label={dayLabel}
                    value={value && toDay(value)}
                    onChange={(day) => (day ? setDayToTime(day) : onChange(null))}
                />
                {value && (
                    <Row
                        icon="time-outline"
                        label={timeLabel}
                        value={clockTime(value)}
                        onPress={() => setDayToTime(toDay(value))}
                    />
                )}
            </RowGroup>
            <TimePicker
                visible={dayToTime !== null}
                title={timeLabel}
                value={value ? timeOf(value) : suggested}
                onChange={(time) =>
                    onChange(dayjs(`${dayToTime}T${formatTime(time)}`).toISOString())
                }
                onClose={() => setDayToTime(null)}
            />
        </>
    );
}

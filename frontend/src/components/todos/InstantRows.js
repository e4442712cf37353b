import { useState } from "react";
import { clockTime, instantAt, timeOf, toDay, today } from "../../services/days.js";
import { DayRow } from "../shared/DayRow.js";
import { Row } from "../shared/Row.js";
import { RowGroup } from "../shared/RowGroup.js";
import { TimePicker } from "../shared/TimePicker.js";

function usualTimeOn(day) {
    if (day !== today()) return { hours: 9, minutes: 0 };
    const { hours } = timeOf(new Date());
    return hours < 23 ? { hours: hours + 1, minutes: 0 } : { hours, minutes: 59 };
}

/** The day and time of an optional instant. A picked day stays, even if its time is cancelled. */
export function InstantRows({ icon, dayLabel, timeLabel, value, onChange }) {
    const [dayToTime, setDayToTime] = useState(null);
    const suggested = value ? timeOf(value) : usualTimeOn(dayToTime);
    const setTime = (time) => onChange(instantAt(dayToTime, time));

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
                value={suggested}
                onChange={setTime}
                onCancel={() => (!value || toDay(value) !== dayToTime) && setTime(suggested)}
                onClose={() => setDayToTime(null)}
            />
        </>
    );
}

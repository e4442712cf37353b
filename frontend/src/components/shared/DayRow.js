import { useState } from "react";
import { formatDay } from "../../services/days.js";
import { DayPicker } from "./DayPicker.js";
import { Row } from "./Row.js";

/** A Row for an optional YYYY-MM-DD day, which opens the DayPicker. */
export function DayRow({ label, icon = "calendar-outline", value, onChange }) {
    const [open, setOpen] = useState(false);
    return (
        <>
            <Row
                icon={icon}
                label={label}
                value={value ? formatDay(value) : "Not set"}
                onPress={() => setOpen(true)}
            />
            <DayPicker
                visible={open}
                title={label}
                value={value}
                onChange={onChange}
                onClose={() => setOpen(false)}
            />
        </>
    );
}

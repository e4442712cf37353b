import { useState } from "react";
import { addDays, parseDay, today } from "../../services/days.js";
import { Button } from "./Button.js";
import { Chip } from "./Chip.js";
import { ChipRow } from "./ChipRow.js";
import { Dialog } from "./Dialog.js";
import { MonthPicker } from "./MonthPicker.js";
import { TextField } from "./TextField.js";

function OpenDayPicker({ title, value, onChange, onClose, clearable = true }) {
    const [typed, setTyped] = useState(null);
    const [error, setError] = useState();

    const pick = (day) => {
        onClose();
        onChange(day);
    };
    const submit = () => {
        if (typed === null) return onClose();
        if (clearable && typed.trim() === "") return pick(null);
        const day = parseDay(typed);
        return day ? pick(day) : setError(`Type a real day, like ${today()}.`);
    };

    return (
        <Dialog
            visible
            title={title}
            // A tap outside keeps a day that was typed; only the button drops it.
            onClose={typed?.trim() ? submit : onClose}
            actions={
                <>
                    <Button variant="outlined" label="Cancel" onPress={() => onClose()} />
                    <Button label="Done" onPress={submit} />
                </>
            }
        >
            <ChipRow wrap label="Quick choices">
                <Chip label="Today" onPress={() => pick(today())} />
                <Chip label="Tomorrow" onPress={() => pick(addDays(today(), 1))} />
                {clearable && Boolean(value) && <Chip label="Clear" onPress={() => pick(null)} />}
            </ChipRow>
            <MonthPicker value={value || null} onPick={pick} />
            <TextField
                label="Date"
                placeholder="YYYY-MM-DD"
                value={typed ?? value ?? ""}
                onChangeText={(text) => {
                    setTyped(text);
                    setError(undefined);
                }}
                onSubmitEditing={submit}
                error={error}
                autoCorrect={false}
                keyboardType="numbers-and-punctuation"
            />
        </Dialog>
    );
}

/** A dialog that picks a YYYY-MM-DD day in one tap, or takes a typed one; Clear gives null. */
export function DayPicker({ visible, ...props }) {
    return visible ? <OpenDayPicker {...props} /> : null;
}

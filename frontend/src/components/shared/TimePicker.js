import { useState } from "react";
import { Platform, useWindowDimensions, View } from "react-native";
import { TimePicker as Clock } from "react-native-paper-dates";
import { formatTime, parseTime } from "../../services/days.js";
import { Button } from "./Button.js";
import { Dialog } from "./Dialog.js";
import { PICKER_LOCALE } from "./pickerLocale.js";
import { TextField } from "./TextField.js";

const MORNING = { hours: 9, minutes: 0 };

function Dial({ time, onTurn }) {
    const [focused, setFocused] = useState("hours");
    const { width, height } = useWindowDimensions();
    // Sideways, the library lays the clock out wider than a dialog.
    if (width > height) return null;

    // Its parts have no names, so a phone's screen reader gets the typed field alone.
    return (
        <View aria-hidden={Platform.OS !== "web"} className="items-center">
            <Clock
                use24HourClock
                locale={PICKER_LOCALE}
                inputType="picker"
                inputFontSize={44}
                hours={time.hours}
                minutes={time.minutes}
                focused={focused}
                onFocusInput={setFocused}
                onChange={({ hours, minutes, focused: next }) => {
                    // The clock calls midnight 24.
                    onTurn({ hours: hours % 24, minutes });
                    if (next) setFocused(next);
                }}
            />
        </View>
    );
}

/** A dialog that picks { hours, minutes } on a 24-hour clock, or takes a typed time. */
export function TimePicker({ visible, title, value, onChange, onCancel, onClose }) {
    const [typed, setTyped] = useState(null);
    const [error, setError] = useState();
    const initial = value ?? MORNING;
    const text = typed ?? formatTime(initial);
    const time = parseTime(text);

    const edit = (next) => {
        setTyped(next);
        setError(undefined);
    };
    const submit = () => {
        if (!time) return setError("Type a time, like 14:30 or 2:30 pm.");
        onChange(time);
        onClose();
    };

    const cancel = () => {
        onCancel?.();
        onClose();
    };

    return (
        <Dialog
            visible={visible}
            title={title}
            onClose={typed === null ? cancel : submit}
            onClosed={() => edit(null)}
            actions={
                <>
                    <Button variant="outlined" label="Cancel" onPress={cancel} />
                    <Button label="Done" onPress={submit} />
                </>
            }
        >
            <TextField
                label="Hours and minutes"
                value={text}
                onChangeText={edit}
                onSubmitEditing={submit}
                error={error}
                autoCorrect={false}
                keyboardType="numbers-and-punctuation"
            />
            <Dial time={time ?? initial} onTurn={(turned) => edit(formatTime(turned))} />
        </Dialog>
    );
}

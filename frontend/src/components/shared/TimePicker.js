import { useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { TimePicker as Clock } from "react-native-paper-dates";
import { Button } from "./Button.js";
import { Dialog } from "./Dialog.js";
import { PICKER_LOCALE } from "./pickerLocale.js";

const MORNING = { hours: 9, minutes: 0 };

/** A dialog that picks { hours, minutes } on a 24-hour clock. */
export function TimePicker({ visible, title, value, onChange, onClose }) {
    const { width, height } = useWindowDimensions();
    const [draft, setDraft] = useState(null);
    const [focused, setFocused] = useState("hours");
    const time = draft ?? value ?? MORNING;

    const turn = ({ hours, minutes, focused: next }) => {
        // The clock calls midnight 24.
        setDraft({ hours: hours % 24, minutes });
        if (next) setFocused(next);
    };
    const submit = () => {
        onChange(time);
        onClose();
    };
    const reset = () => {
        setDraft(null);
        setFocused("hours");
    };

    return (
        <Dialog
            visible={visible}
            title={title}
            onClose={onClose}
            onClosed={reset}
            actions={
                <>
                    <Button variant="outlined" label="Cancel" onPress={() => onClose()} />
                    <Button label="Done" onPress={submit} />
                </>
            }
        >
            <View className="items-center">
                <Clock
                    use24HourClock
                    locale={PICKER_LOCALE}
                    // Sideways, the dial would stand beside the fields and outgrow the dialog.
                    inputType={width > height ? "keyboard" : "picker"}
                    inputFontSize={44}
                    hours={time.hours}
                    minutes={time.minutes}
                    focused={focused}
                    onFocusInput={setFocused}
                    onChange={turn}
                />
            </View>
        </Dialog>
    );
}

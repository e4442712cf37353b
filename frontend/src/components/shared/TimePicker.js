import { useState } from "react";
import { View } from "react-native";
import { formatTime, parseTime, stepTime } from "../../services/days.js";
import { Button } from "./Button.js";
import { Chip } from "./Chip.js";
import { Dialog } from "./Dialog.js";
import { TextField } from "./TextField.js";

const MORNING = { hours: 9, minutes: 0 };
const USUAL_HOURS = [7, 9, 12, 15, 18, 21];

function OpenTimePicker({ title, value, onChange, onCancel, onClose }) {
    const [typed, setTyped] = useState(null);
    const [error, setError] = useState();
    const initial = value ?? MORNING;
    const text = typed ?? formatTime(initial);
    const time = parseTime(text);

    const edit = (next) => {
        setTyped(next);
        setError(undefined);
    };
    const step = (direction) => edit(formatTime(stepTime(time ?? initial, direction)));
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
            visible
            title={title}
            // A tap outside keeps a time that was chosen; only the button drops it.
            onClose={typed?.trim() ? submit : cancel}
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
                selectTextOnFocus
                autoCapitalize="none"
                autoCorrect={false}
                keyboardType="numbers-and-punctuation"
            />
            <View className="-my-2 flex-row flex-wrap justify-between">
                <Button
                    repeats
                    variant="text"
                    icon="remove"
                    label="Earlier"
                    onPress={() => step(-1)}
                />
                <Button repeats variant="text" icon="add" label="Later" onPress={() => step(1)} />
            </View>
            <View role="radiogroup" aria-label="Usual times" className="flex-row flex-wrap gap-x-2">
                {USUAL_HOURS.map((hours) => {
                    const label = formatTime({ hours, minutes: 0 });
                    return (
                        <View key={hours} className="min-w-[30%] grow">
                            <Chip
                                small
                                role="radio"
                                label={label}
                                selected={time?.hours === hours && time.minutes === 0}
                                onPress={() => edit(label)}
                            />
                        </View>
                    );
                })}
            </View>
        </Dialog>
    );
}

/** A dialog that takes { hours, minutes }, typed or tapped. `onCancel` follows any other way out. */
export function TimePicker({ visible, ...props }) {
    return visible ? <OpenTimePicker {...props} /> : null;
}

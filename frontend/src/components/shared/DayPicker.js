import dayjs from "dayjs";
import { useRef, useState } from "react";
import { View } from "react-native";
import { Calendar } from "react-native-paper-dates";
import { addDays, parseDay, toDay, today } from "../../services/days.js";
import { Button } from "./Button.js";
import { Chip } from "./Chip.js";
import { ChipRow } from "./ChipRow.js";
import { Dialog } from "./Dialog.js";
import { PICKER_LOCALE } from "./pickerLocale.js";
import { TextField } from "./TextField.js";

const YEARS_EITHER_WAY = 4;

function Month({ day, onPick }) {
    const date = day ? dayjs(day) : dayjs();
    return (
        <View className="-mx-6 -my-3 h-[428px]">
            <Calendar
                mode="single"
                locale={PICKER_LOCALE}
                startWeekOnMonday
                startYear={date.year() - YEARS_EITHER_WAY}
                endYear={date.year() + YEARS_EITHER_WAY}
                date={day ? date.toDate() : undefined}
                onChange={(picked) => onPick(toDay(picked.date))}
            />
        </View>
    );
}

/** A dialog that picks a YYYY-MM-DD day in one tap, or takes a typed one; Clear gives null. */
export function DayPicker({ visible, title, value, onChange, onClose, clearable = true }) {
    const [typed, setTyped] = useState(null);
    const [error, setError] = useState();
    const picked = useRef(undefined);

    const pick = (day) => {
        picked.current = day;
        onClose();
    };
    const submit = () => {
        if (typed === null) return onClose();
        if (clearable && typed.trim() === "") return pick(null);
        const day = parseDay(typed);
        return day ? pick(day) : setError(`Type a real day, like ${today()}.`);
    };
    // The change waits for the close, so that it may open another dialog.
    const finish = () => {
        const day = picked.current;
        picked.current = undefined;
        setTyped(null);
        setError(undefined);
        if (day !== undefined) onChange(day);
    };

    return (
        <Dialog
            visible={visible}
            title={title}
            onClose={onClose}
            onClosed={finish}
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
            <Month day={value} onPick={pick} />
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

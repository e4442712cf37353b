import { useId, useImperativeHandle, useRef, useState } from "react";
import { View } from "react-native";
import { useAnnouncement } from "../../hooks/useAnnouncement.js";
import { useGrowingInput } from "../../hooks/useGrowingInput";
import { useSteadyCaret } from "../../hooks/useSteadyCaret.js";
import { IconButton } from "./IconButton.js";
import { Text } from "./Text.js";
import { ThemedInput } from "./ThemedInput.js";

const BOXED_TEXT = "px-4 py-3 text-[16px] text-primary";
export const PLAIN_TEXT = {
    title: "px-0 py-1.5 text-[24px] font-bold text-primary",
    body: "px-0 py-2.5 text-[16px] leading-[22px] text-secondary",
    name: "px-0 pb-5 pt-1 text-[18px] font-semibold text-primary",
    lead: "px-0 pb-3 pt-1 text-[20px] font-bold leading-[26px] text-primary",
    page: "px-0 pb-3 pt-1 text-[17px] leading-[26px] text-primary",
};

function frameLook({ plain, error, focused }) {
    // A red line under bare text would read as an error.
    const [idle, active] = plain
        ? ["border-transparent", "border-secondary"]
        : ["border-outline", "border-accent"];
    const border = (error && "border-error") || (focused ? active : idle);
    return `${border} ${plain ? "border-b" : "rounded-xl border bg-raised"}`;
}

/** A labelled input with its error beneath; `plain`, a key of PLAIN_TEXT, drops the box and label. */
export function TextField({
    ref,
    label,
    value,
    onChangeText,
    onFocus,
    onBlur,
    onSelectionChange,
    error,
    hint,
    password,
    plain,
    multiline,
    minHeight = plain ? 44 : 46,
    ...props
}) {
    const input = useRef(null);
    const noteId = useId();
    const [focused, setFocused] = useState(false);
    const [revealed, setRevealed] = useState(false);
    const growing = useGrowingInput(input, value);
    const { noteTyped, noteSelection } = useSteadyCaret(input, value, focused);
    const note = error || hint;

    useImperativeHandle(ref, () => input.current);
    useAnnouncement(error);

    return (
        <View className="gap-1.5">
            {!plain && (
                <Text aria-hidden variant="supporting">
                    {label}
                </Text>
            )}
            <View className={`flex-row items-start ${frameLook({ plain, error, focused })}`}>
                <ThemedInput
                    ref={input}
                    aria-label={label}
                    aria-invalid={Boolean(error)}
                    aria-describedby={note ? noteId : undefined}
                    accessibilityHint={note || undefined}
                    placeholder={plain ? label : undefined}
                    value={value}
                    multiline={multiline}
                    onChangeText={(text) => {
                        noteTyped(text);
                        onChangeText(text);
                    }}
                    onSelectionChange={(event) => {
                        noteSelection(event);
                        onSelectionChange?.(event);
                    }}
                    onFocus={(event) => {
                        setFocused(true);
                        onFocus?.(event);
                    }}
                    onBlur={(event) => {
                        setFocused(false);
                        onBlur?.(event);
                    }}
                    className={`${PLAIN_TEXT[plain] ?? BOXED_TEXT} ${multiline ? "web:overflow-hidden web:[field-sizing:content]" : ""} ${multiline && !plain ? "leading-6" : ""}`}
                    style={{ minHeight }}
                    {...(multiline && growing)}
                    {...(password && {
                        secureTextEntry: !revealed,
                        autoCapitalize: "none",
                        autoCorrect: false,
                    })}
                    {...props}
                />
                {password && (
                    <IconButton
                        icon={revealed ? "eye-off-outline" : "eye-outline"}
                        label={revealed ? "Hide characters" : "Show characters"}
                        tone="muted"
                        size={22}
                        onPress={() => setRevealed(!revealed)}
                    />
                )}
            </View>
            {Boolean(note) && (
                <Text
                    id={noteId}
                    role={error ? "alert" : undefined}
                    variant="supporting"
                    tone={error ? "error" : "muted"}
                >
                    {note}
                </Text>
            )}
        </View>
    );
}

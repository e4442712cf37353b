import { useEffect, useId, useState } from "react";
import { View } from "react-native";
import { addPromptHost, usePrompts } from "../../context/usePrompts.js";
import { Button } from "./Button.js";
import { CheckRow } from "./CheckRow.js";
import { DialogFrame } from "./DialogFrame.js";
import { Row } from "./Row.js";
import { Text } from "./Text.js";

function Options({ options, onPick }) {
    const isPicker = options.some((option) => option.selected !== undefined);
    return (
        <View role={isPicker ? "radiogroup" : undefined} className="-mx-4 -mb-2">
            {options.map(({ value, selected, ...row }) =>
                selected === undefined ? (
                    <Row key={`${row.label} ${value}`} {...row} onPress={() => onPick(value)} />
                ) : (
                    <CheckRow
                        key={`${row.label} ${value}`}
                        {...row}
                        role="radio"
                        checked={selected}
                        onPress={() => onPick(value)}
                    />
                ),
            )}
        </View>
    );
}

function Prompt({ prompt }) {
    const { title, message, options, confirmLabel = "OK", cancelLabel = "Cancel" } = prompt;
    const { icon = options ? undefined : "warning", tone = "warning" } = prompt;
    const [answer, setAnswer] = useState(null);
    const reply = (value) => setAnswer((first) => first ?? { value });

    return (
        <DialogFrame
            visible={!answer}
            title={title}
            icon={icon}
            tone={tone}
            onClose={reply}
            onClosed={() => answer && prompt.finish(answer.value)}
            actions={
                <>
                    <Button variant="outlined" label={cancelLabel} onPress={() => reply()} />
                    {!options && <Button label={confirmLabel} onPress={() => reply(true)} />}
                </>
            }
        >
            {Boolean(message) && (
                <Text tone="secondary" className="text-center">
                    {message}
                </Text>
            )}
            {options && <Options options={options} onPick={reply} />}
        </DialogFrame>
    );
}

/** Shows confirm and choose. Each Dialog has one too, as iOS presents a modal only from the top one. */
export function PromptHost() {
    const id = useId();
    const prompt = usePrompts(({ hosts, queue }) => (hosts.at(-1) === id ? queue[0] : undefined));
    useEffect(() => addPromptHost(id), [id]);
    return prompt ? <Prompt key={prompt.id} prompt={prompt} /> : null;
}

import { View } from "react-native";
import { usePrompts } from "../../context/usePrompts.js";
import { Button } from "./Button.js";
import { CheckRow } from "./CheckRow.js";
import { Dialog } from "./Dialog.js";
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
    const { offer, finish: reply } = prompt;

    function takeOffer() {
        reply();
        offer.onPress();
    }

    return (
        <Dialog
            visible
            title={title}
            icon={icon}
            tone={tone}
            onClose={reply}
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
            {offer && (
                <Button
                    variant="text"
                    {...offer}
                    onPress={takeOffer}
                    className="-my-2 self-center"
                />
            )}
            {options && <Options options={options} onPick={reply} />}
        </Dialog>
    );
}

/** Shows confirm and choose, one at a time. */
export function PromptHost() {
    const prompt = usePrompts(({ queue }) => queue[0]);
    return prompt ? <Prompt key={prompt.id} prompt={prompt} /> : null;
}

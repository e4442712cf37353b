import { useImperativeHandle, useRef, useState } from "react";
import { View } from "react-native";
import { labelColorOn, parseHexColor, SWATCHES } from "../../../../domain/colors.js";
import { ChoiceGrid } from "./ChoiceGrid.js";
import { ColorDot } from "./ColorDot.js";
import { Icon } from "./Icon.js";
import { TextField } from "./TextField.js";

const HEX_ERROR = "Type 3 or 6 hex digits, such as #F00 or #FF0000.";

// A start that more typing could still make valid is not yet a mistake.
const UNFINISHED = /^\s*#?[0-9a-f]{0,5}\s*$/i;

const OPTIONS = SWATCHES.map(({ name, color }) => [color, name]);

const renderSwatch = (color, checked) => (
    <ColorDot color={color} size={44}>
        {checked && <Icon name="checkmark" color={labelColorOn(color)} />}
    </ColorDot>
);

/**
 * Swatches and a hex field. `onChange` only gets a valid "#RRGGBB": while the code is not one, that
 * is the colour from before the typing, and `onInvalid` gets true. Before saving, call the ref's
 * `check`, which says whether the code is valid and shows its fault if not.
 */
export function ColorField({ ref, value, onChange, onInvalid }) {
    const input = useRef(null);
    const [draft, setDraft] = useState(null);
    const [typing, setTyping] = useState(false);
    const invalid = draft !== null && !parseHexColor(draft.text);

    const pick = (color) => {
        setDraft(null);
        onInvalid?.(false);
        onChange(color);
    };
    const type = (text) => {
        const before = draft?.before ?? value;
        const typed = parseHexColor(text);
        setDraft({ text, before });
        setTyping(true);
        onInvalid?.(!typed);
        if ((typed ?? before) !== value) onChange(typed ?? before);
    };
    const finishTyping = () => {
        setTyping(false);
        if (!invalid) setDraft(null);
    };

    useImperativeHandle(ref, () => ({
        check() {
            finishTyping();
            if (invalid) input.current.focus();
            return !invalid;
        },
    }));

    return (
        <View className="gap-2">
            <ChoiceGrid
                label="Colour"
                options={OPTIONS}
                value={parseHexColor(value)}
                onChange={pick}
                renderOption={renderSwatch}
            />
            <TextField
                ref={input}
                label="Hex code"
                value={draft?.text ?? value}
                onChangeText={type}
                onBlur={finishTyping}
                error={invalid && !(typing && UNFINISHED.test(draft.text)) ? HEX_ERROR : undefined}
                autoCapitalize="none"
                autoCorrect={false}
            />
        </View>
    );
}

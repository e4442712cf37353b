import { useRef } from "react";
import { Chip } from "./Chip.js";
import { ChipRow } from "./ChipRow.js";

// Part of the chip before stays in view, to show that the row scrolls.
const LEAD_IN = 64;

/** A row of chips of which one is picked; `options` is a list of [value, label]. */
export function ChoiceChips({ label, options, value, onChange, wrap }) {
    const scroll = useRef(null);
    const reveal = ({ nativeEvent }) =>
        scroll.current?.scrollTo({
            x: Math.max(0, nativeEvent.layout.x - LEAD_IN),
            animated: false,
        });
    return (
        <ChipRow scrollRef={scroll} label={label} role="radiogroup" wrap={wrap}>
            {options.map(([option, name]) => (
                <Chip
                    key={option}
                    role="radio"
                    label={name}
                    selected={option === value}
                    onLayout={(event) => option === value && reveal(event)}
                    onPress={() => onChange(option)}
                />
            ))}
        </ChipRow>
    );
}

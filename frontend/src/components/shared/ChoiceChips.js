import { Chip } from "./Chip.js";
import { ChipRow } from "./ChipRow.js";

/** A row of chips of which one is picked; `options` is a list of [value, label]. */
export function ChoiceChips({ label, options, value, onChange, wrap }) {
    return (
        <ChipRow label={label} role="radiogroup" wrap={wrap}>
            {options.map(([option, name]) => (
                <Chip
                    key={option}
                    role="radio"
                    label={name}
                    selected={option === value}
                    onPress={() => onChange(option)}
                />
            ))}
        </ChipRow>
    );
}

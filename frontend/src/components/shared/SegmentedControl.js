import { View } from "react-native";
import { Icon } from "./Icon.js";
import { Text } from "./Text.js";
import { Touchable } from "./Touchable.js";

/** A few radios on a pill track; each option is { value, label, icon }. */
export function SegmentedControl({ label, options, value, onChange }) {
    return (
        <View
            role="radiogroup"
            aria-label={label}
            className="flex-row rounded-full border border-divider bg-low p-1"
        >
            {options.map((option) => {
                const checked = option.value === value;
                const tone = checked ? "onBrand" : "secondary";
                return (
                    <Touchable
                        key={option.value}
                        role="radio"
                        aria-label={option.label}
                        aria-checked={checked}
                        onPress={() => onChange(option.value)}
                        className={`min-h-11 flex-1 flex-row flex-wrap content-center items-center justify-center gap-x-1.5 rounded-full px-2 ${checked ? "bg-brand" : "bg-low"}`}
                    >
                        {option.icon && <Icon name={option.icon} size={18} tone={tone} />}
                        <Text variant="supporting" weight="semibold" tone={tone} className="shrink">
                            {option.label}
                        </Text>
                    </Touchable>
                );
            })}
        </View>
    );
}

import { View } from "react-native";
import { Text } from "./Text.js";
import { Touchable } from "./Touchable.js";

/**
 * Round radios, six to a row, under a label. `options` is a list of [value, spoken name], and
 * `renderOption` gets a value and whether it is the one picked.
 */
export function ChoiceGrid({ label, options, value, onChange, renderOption }) {
    return (
        <View className="gap-2">
            <Text aria-hidden variant="supporting">
                {label}
            </Text>
            <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-y-2">
                {options.map(([option, name]) => (
                    <Touchable
                        key={option}
                        role="radio"
                        aria-label={name}
                        aria-checked={option === value}
                        onPress={() => onChange(option)}
                        className="w-[16.66%] items-center rounded-full"
                    >
                        {renderOption(option, option === value)}
                    </Touchable>
                ))}
            </View>
        </View>
    );
}

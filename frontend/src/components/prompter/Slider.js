import NativeSlider from "@react-native-community/slider";
import { useTheme } from "../../hooks/useTheme.js";

const TARGET = { height: 44 };

/** The platform's slider, over the whole numbers from `min` to `max`. */
export function Slider({ label, min, max, value, valueText, onChange }) {
    const { colors } = useTheme();
    return (
        <NativeSlider
            tapToSeek
            accessibilityLabel={label}
            accessibilityValue={{ text: valueText }}
            minimumValue={min}
            maximumValue={max}
            step={1}
            value={value}
            onValueChange={onChange}
            minimumTrackTintColor={colors.accent}
            maximumTrackTintColor={colors.outline}
            thumbTintColor={colors.accent}
            style={TARGET}
        />
    );
}

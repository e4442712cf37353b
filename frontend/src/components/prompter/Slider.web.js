import { useTheme } from "../../hooks/useTheme.js";

/** The browser's own slider: the library's web one takes no keys and reports no value. */
export function Slider({ label, valueText, onChange, ...range }) {
    const { colors } = useTheme();
    return (
        <input
            type="range"
            aria-label={label}
            aria-valuetext={valueText}
            onChange={({ target }) => onChange(target.valueAsNumber)}
            style={{ width: "100%", height: 44, margin: 0, accentColor: colors.accent }}
            {...range}
        />
    );
}

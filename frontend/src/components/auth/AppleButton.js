import {
    AppleAuthenticationButton,
    AppleAuthenticationButtonStyle,
    AppleAuthenticationButtonType,
} from "expo-apple-authentication";
import { useTheme } from "../../hooks/useTheme.js";

const HEIGHT = 48;

/** The system's own button, which App Review asks for. It takes a Button's props. */
export function AppleButton({ label, busy, disabled, onPress }) {
    const { BLACK, WHITE } = AppleAuthenticationButtonStyle;
    return (
        <AppleAuthenticationButton
            accessible
            role="button"
            aria-label={label}
            buttonType={AppleAuthenticationButtonType.CONTINUE}
            buttonStyle={useTheme().dark ? WHITE : BLACK}
            cornerRadius={HEIGHT / 2}
            style={{ height: HEIGHT, opacity: busy || disabled ? 0.5 : 1 }}
            onPress={() => busy || disabled || onPress()}
        />
    );
}

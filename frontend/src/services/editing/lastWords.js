import { AppState } from "react-native";

/** Saves the last keystrokes as the app leaves the foreground. Returns a function that stops. */
export async function protectLastWords(editors) {
    const subscription = AppState.addEventListener("change", editors.flushAll);
    return () => subscription.remove();
}

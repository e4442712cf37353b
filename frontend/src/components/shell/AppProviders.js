import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { PromptHost } from "../shared/PromptHost.js";
import { ThemeProvider } from "./ThemeProvider.js";
import { ToastHost } from "./ToastHost.js";

/** Everything that the shared controls need above them. */
export function AppProviders({ children }) {
    return (
        <GestureHandlerRootView>
            <SafeAreaProvider>
                <KeyboardProvider>
                    <ThemeProvider>
                        <PromptHost />
                        {children}
                        <ToastHost />
                    </ThemeProvider>
                </KeyboardProvider>
            </SafeAreaProvider>
        </GestureHandlerRootView>
    );
}

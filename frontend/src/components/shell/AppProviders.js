import { GestureHandlerRootView } from "react-native-gesture-handler";
import { Portal } from "react-native-paper";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { KeyboardProvider } from "../shared/keyboard";
import { Layer } from "../shared/Layer.js";
import { PromptHost } from "../shared/PromptHost.js";
import { TapGuard } from "../shared/TapGuard";
import { ThemeProvider } from "./ThemeProvider.js";
import { ToastHost } from "./ToastHost.js";

/** Everything that the shared controls need above them. */
export function AppProviders({ children }) {
    return (
        <GestureHandlerRootView>
            <SafeAreaProvider>
                <KeyboardProvider>
                    <ThemeProvider>
                        <TapGuard>
                            <Portal.Host>
                                <Layer>{children}</Layer>
                                <PromptHost />
                            </Portal.Host>
                            {/* Outside the dialogs' host, so that none covers an Undo. */}
                            <ToastHost />
                        </TapGuard>
                    </ThemeProvider>
                </KeyboardProvider>
            </SafeAreaProvider>
        </GestureHandlerRootView>
    );
}

import { useEffect } from "react";
import { View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { FAB_CLEARANCE, GUTTER, TAB_BAR_HEIGHT } from "../../constants/tokens.js";
import { hideToast, useToast } from "../../context/useToast.js";
import { useAnnouncement } from "../../hooks/useAnnouncement.js";
import { Button } from "../shared/Button.js";
import { Text } from "../shared/Text.js";
import { ToneIcon } from "../shared/ToneIcon.js";

const BRIEF_MS = 4000;
const LONG_MS = 8000;

function Toast({ message, tone = "success", action }) {
    const duration = action || tone === "error" ? LONG_MS : BRIEF_MS;
    useAnnouncement(message);
    useEffect(() => {
        const timer = setTimeout(hideToast, duration);
        return () => clearTimeout(timer);
    }, [duration]);

    const act = () => {
        hideToast();
        action.onPress();
    };

    // Only the action takes presses, so a toast never blocks what lies under it.
    return (
        <View
            pointerEvents="box-none"
            className="w-full max-w-[500px] flex-row items-center self-center rounded-2xl border border-outline bg-raised pl-4 pr-2"
        >
            <View
                pointerEvents="none"
                className="min-h-[52px] flex-1 flex-row items-center gap-3 py-2"
            >
                <ToneIcon tone={tone} />
                <Text variant="supporting" tone="primary" className="flex-1">
                    {message}
                </Text>
            </View>
            {action && <Button variant="text" label={action.label} onPress={act} />}
        </View>
    );
}

/** Shows the current toast above the tab bar, any footer, the "+" and the keyboard. */
export function ToastHost() {
    const toast = useToast((state) => state.toast);
    const { bottom } = useSafeAreaInsets();
    return (
        <KeyboardStickyView
            aria-live="polite"
            pointerEvents="box-none"
            offset={{ opened: bottom + TAB_BAR_HEIGHT }}
            style={{
                position: "absolute",
                left: GUTTER,
                right: GUTTER,
                bottom: bottom + TAB_BAR_HEIGHT + FAB_CLEARANCE,
            }}
        >
            {toast && <Toast key={toast.id} {...toast} />}
        </KeyboardStickyView>
    );
}

import { View } from "react-native";
import { Snackbar } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { FAB_CLEARANCE, GUTTER, TAB_BAR_HEIGHT } from "../../constants/tokens.js";
import { useOpenDialogs } from "../../context/useOpenDialogs.js";
import { hideToast, useToast } from "../../context/useToast.js";
import { useAnnouncement } from "../../hooks/useAnnouncement.js";
import { useTheme } from "../../hooks/useTheme.js";
import { KeyboardStickyView } from "../shared/keyboard";
import { Text } from "../shared/Text.js";
import { ToneIcon } from "../shared/ToneIcon.js";

const BRIEF_MS = 4000;
const LONG_MS = 8000;

const WRAPPER = { position: "relative", maxWidth: 500, alignSelf: "center", paddingBottom: 0 };
const PILL = { margin: 0, minHeight: 52, borderRadius: 16, borderWidth: 1 };
const ACTION = { contentStyle: { minHeight: 44 }, labelStyle: { fontWeight: "600" } };

// Only the action takes presses, so a toast never blocks what lies under it.
const MESSAGE = { marginVertical: 8, justifyContent: "center", pointerEvents: "none" };

function Toast({ id, message, tone = "success", action }) {
    const { colors } = useTheme();
    useAnnouncement(message);
    return (
        <Snackbar
            visible
            elevation={0}
            duration={action || tone === "error" || tone === "warning" ? LONG_MS : BRIEF_MS}
            onDismiss={() => useToast.getState().toast?.id === id && hideToast()}
            action={action && { ...ACTION, label: action.label, onPress: () => action.onPress() }}
            // The host is the live region, as it is there before the message.
            accessibilityLiveRegion={undefined}
            wrapperStyle={WRAPPER}
            contentStyle={MESSAGE}
            style={[PILL, { borderColor: colors.outline }]}
        >
            <View className="flex-row items-center gap-3">
                <ToneIcon tone={tone} />
                <Text variant="supporting" tone="primary" className="flex-1">
                    {message}
                </Text>
            </View>
        </Snackbar>
    );
}

/**
 * Shows the current toast above the tab bar, any footer, the "+" and the keyboard. Over a dialog it
 * goes to the top, clear of the dialog's buttons.
 */
export function ToastHost() {
    const toast = useToast((state) => state.toast);
    const overDialog = useOpenDialogs((ids) => ids.length > 0);
    const { top, bottom } = useSafeAreaInsets();
    const place = overDialog
        ? { top: top + 8 }
        : { bottom: bottom + TAB_BAR_HEIGHT + FAB_CLEARANCE };
    return (
        <KeyboardStickyView
            aria-live="polite"
            pointerEvents="box-none"
            enabled={!overDialog}
            offset={{ opened: bottom + TAB_BAR_HEIGHT }}
            style={{ position: "absolute", left: GUTTER, right: GUTTER, ...place }}
        >
            {toast && <Toast key={toast.id} {...toast} />}
        </KeyboardStickyView>
    );
}

import { Children, Fragment, useCallback, useEffect } from "react";
import { Modal, Platform, Pressable, ScrollView, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useReducedMotion } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useLatest } from "../../hooks/useLatest.js";
import { IconBadge } from "./IconBadge.js";
import { Text } from "./Text.js";

const FILL = { flex: 1 };
const ORIENTATIONS = ["portrait", "portrait-upside-down", "landscape"];

// Modal's own onDismiss never fires on Android, but everywhere it drops its content once closed.
function ClosedSignal({ onClosed }) {
    useEffect(() => onClosed, [onClosed]);
    return null;
}

function Actions({ children }) {
    const buttons = children.type === Fragment ? children.props.children : children;
    return (
        <View className="flex-row flex-wrap gap-3 px-6 pb-6">
            {Children.map(
                buttons,
                (button) => button && <View className="min-w-[40%] max-w-full grow">{button}</View>,
            )}
        </View>
    );
}

/** The modal window behind Dialog, confirm and choose. */
export function DialogFrame({ visible, onClose, onClosed, icon, tone, title, actions, children }) {
    const { top, bottom } = useSafeAreaInsets();
    // A browser's modal takes no keys until its fade has ended.
    const instant = useReducedMotion() || Platform.OS === "web";

    // Kept out here, because the content may be dropped without a last render.
    const latestOnClosed = useLatest(onClosed);
    const reportClosed = useCallback(() => void latestOnClosed.current?.(), [latestOnClosed]);

    return (
        <Modal
            transparent
            statusBarTranslucent
            navigationBarTranslucent
            visible={visible}
            aria-label={title}
            animationType={instant ? "none" : "fade"}
            supportedOrientations={ORIENTATIONS}
            onRequestClose={() => onClose()}
        >
            <ClosedSignal onClosed={reportClosed} />
            <View className="flex-1 bg-scrim/60">
                <KeyboardAvoidingView behavior="padding" style={FILL}>
                    <View
                        className="flex-1 items-center justify-center px-4"
                        style={{ paddingTop: top + 16, paddingBottom: bottom + 16 }}
                    >
                        <View
                            onAccessibilityEscape={() => onClose()}
                            className="z-10 w-full max-w-[500px] shrink overflow-hidden rounded-2xl border border-divider bg-raised"
                        >
                            <ScrollView keyboardShouldPersistTaps="handled">
                                <View className="gap-4 p-6">
                                    {icon && <IconBadge icon={icon} tone={tone} />}
                                    <Text
                                        heading={2}
                                        variant={icon ? "title" : "section"}
                                        className="text-center"
                                    >
                                        {title}
                                    </Text>
                                    {children}
                                </View>
                            </ScrollView>
                            {actions && <Actions>{actions}</Actions>}
                        </View>
                        <Pressable
                            aria-hidden
                            tabIndex={-1}
                            onPress={() => onClose()}
                            className="absolute inset-0 web:cursor-default web:outline-none"
                        />
                    </View>
                </KeyboardAvoidingView>
            </View>
        </Modal>
    );
}

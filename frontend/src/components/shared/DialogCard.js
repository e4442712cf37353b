import { Children, Fragment, useRef, useState } from "react";
import { Platform, ScrollView, useWindowDimensions, View } from "react-native";
import { Dialog as PaperDialog } from "react-native-paper";
import Animated, { FadeIn } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { GUTTER } from "../../constants/tokens.js";
import { IconBadge } from "./IconBadge.js";
import { KeyboardAvoidingView } from "./keyboard";
import { Text } from "./Text.js";
import { useDialogFocus } from "./useDialogFocus";

const FILL = { flex: 1 };
const WIDEST = 500;
const SURFACE = { alignSelf: "center", marginHorizontal: 0, marginVertical: 0, borderRadius: 16 };
const ENTERING = Platform.OS === "web" ? undefined : FadeIn.duration(150);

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

function Content({ maxHeight, onClose, icon, tone, title, actions, children }) {
    const card = useRef(null);
    const heading = useRef(null);
    useDialogFocus({ card, heading, onClose });
    return (
        <View
            ref={card}
            role="dialog"
            aria-modal
            aria-label={title}
            tabIndex={-1}
            className="overflow-hidden rounded-2xl border border-divider web:outline-none"
            style={{ maxHeight }}
        >
            <ScrollView keyboardShouldPersistTaps="handled">
                <View className="gap-4 p-6">
                    {icon && <IconBadge icon={icon} tone={tone} />}
                    <Text
                        ref={heading}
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
    );
}

/** Paper's Dialog in the app's look, never taller than the room that the keyboard leaves. */
export function DialogCard(props) {
    const { top, bottom, left, right } = useSafeAreaInsets();
    const window = useWindowDimensions();
    const [room, setRoom] = useState(window.height);
    const width = Math.min(WIDEST, window.width - 2 * (GUTTER + Math.max(left, right)));

    return (
        <KeyboardAvoidingView behavior="padding" style={FILL}>
            <Animated.View
                entering={ENTERING}
                style={FILL}
                onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.height)}
            >
                <PaperDialog visible onDismiss={props.onClose} style={[SURFACE, { width }]}>
                    <Content maxHeight={room - top - bottom - 2 * GUTTER} {...props} />
                </PaperDialog>
            </Animated.View>
        </KeyboardAvoidingView>
    );
}

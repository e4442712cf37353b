import { useFocusEffect } from "expo-router";
import { useState } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { claimHeaderSurface } from "../../context/useHeaderSurface.js";
import { Column } from "./Column.js";
import { goBack } from "./goBack.js";
import { IconButton } from "./IconButton.js";
import { KeyboardAvoidingView, KeyboardAwareScrollView, KeyboardStickyView } from "./keyboard";
import { Text } from "./Text.js";

const FILL = { flex: 1 };
const CARET_MARGIN = 32;

// Apart, because useFocusEffect draws its component again after mounting.
function HeaderClaim() {
    useFocusEffect(claimHeaderSurface);
    return null;
}

function Footer({ wide, children }) {
    const { bottom } = useSafeAreaInsets();
    if (!children) return <View style={{ height: bottom }} />;
    return (
        <View className="border-t border-divider bg-canvas" style={{ paddingBottom: bottom }}>
            <Column wide={wide} className="px-4 py-3">
                {children}
            </Column>
        </View>
    );
}

function ScrollingBody({ wide, footer, scrollRef, children }) {
    const { bottom } = useSafeAreaInsets();
    const [footerHeight, setFooterHeight] = useState(bottom);
    const covered = footerHeight - bottom;
    return (
        <>
            <KeyboardAwareScrollView
                ref={scrollRef}
                style={FILL}
                bottomOffset={covered + CARET_MARGIN}
                keyboardShouldPersistTaps="handled"
            >
                <Column wide={wide} className="gap-4 p-4 pb-8">
                    {children}
                </Column>
            </KeyboardAwareScrollView>
            <KeyboardStickyView
                offset={{ opened: bottom }}
                onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
            >
                <Footer wide={wide}>{footer}</Footer>
            </KeyboardStickyView>
        </>
    );
}

function FixedBody({ wide, footer, children }) {
    const { bottom } = useSafeAreaInsets();
    return (
        <KeyboardAvoidingView
            automaticOffset
            behavior="padding"
            keyboardVerticalOffset={-bottom}
            style={FILL}
        >
            <Column fill wide={wide}>
                {children}
            </Column>
            <Footer wide={wide}>{footer}</Footer>
        </KeyboardAvoidingView>
    );
}

/**
 * A screen above the tabs. With `scroll` its body scrolls and has the gutter; a list omits it.
 * `heading` takes the place of the title, and `pinned` stays in view below it.
 */
export function InnerScreen({
    title,
    heading,
    headerRight,
    pinned,
    onBack = goBack,
    scroll,
    ...body
}) {
    const Body = scroll ? ScrollingBody : FixedBody;
    return (
        <View className="flex-1 bg-canvas">
            <HeaderClaim />
            <View className="bg-low">
                <Column wide={body.wide} className="min-h-14 flex-row items-center gap-2 px-1.5">
                    <IconButton icon="arrow-back" label="Back" onPress={() => onBack()} />
                    {heading ?? (
                        <Text heading={1} variant="section" numberOfLines={1} className="flex-1">
                            {title}
                        </Text>
                    )}
                    {headerRight && <View className="flex-row items-center">{headerRight}</View>}
                </Column>
            </View>
            {pinned}
            <Body {...body} />
        </View>
    );
}

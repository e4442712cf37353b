import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Icon } from "../shared/Icon.js";
import { KeyboardAwareScrollView } from "../shared/keyboard";
import { Text } from "../shared/Text.js";

const ROOM_FOR_BUTTON = 96;

/** The centred column of every sign-in step, which scrolls clear of the keyboard. */
export function AuthPage({ icon, title, subtitle, children }) {
    const { bottom } = useSafeAreaInsets();
    return (
        <KeyboardAwareScrollView
            bottomOffset={ROOM_FOR_BUTTON}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{ flexGrow: 1, paddingBottom: bottom }}
        >
            <View className="w-full max-w-md grow justify-center gap-4 self-center p-6">
                <View className="items-center gap-1">
                    {icon && (
                        <View className="mb-3 h-24 w-24 items-center justify-center rounded-full bg-brand">
                            <Icon name={icon} size={44} tone="onBrand" />
                        </View>
                    )}
                    <Text heading={1} variant="hero" tone="accent" className="text-center">
                        {title}
                    </Text>
                    <Text variant="supporting" className="text-center">
                        {subtitle}
                    </Text>
                </View>
                {children}
            </View>
        </KeyboardAwareScrollView>
    );
}

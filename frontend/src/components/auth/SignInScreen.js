import { useState } from "react";
import { View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useAuth } from "../../context/useAuth.js";
import { Button } from "../shared/Button.js";
import { Icon } from "../shared/Icon.js";
import { Notice } from "../shared/Notice.js";
import { Text } from "../shared/Text.js";
import { InvitationNotice } from "../team/InvitationNotice.js";
import { EmailForm } from "./EmailForm.js";

const ROOM_FOR_BUTTON = 96;

export function SignInScreen() {
    const [creating, setCreating] = useState(false);
    const expired = useAuth((state) => state.expiredUser !== null);
    const { bottom } = useSafeAreaInsets();

    return (
        <KeyboardAwareScrollView
            bottomOffset={ROOM_FOR_BUTTON}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{ flexGrow: 1, paddingBottom: bottom }}
        >
            <View className="w-full max-w-md grow justify-center gap-4 self-center px-6 py-8">
                <View className="items-center gap-1">
                    <View className="mb-3 h-24 w-24 items-center justify-center rounded-full bg-brand">
                        <Icon name="videocam" size={44} tone="onBrand" />
                    </View>
                    <Text heading={1} variant="hero" tone="accent" className="text-center">
                        Video Script Planner
                    </Text>
                    <Text variant="supporting">From first idea to published video</Text>
                </View>
                <InvitationNotice />
                {expired && (
                    <Notice message="You were signed out. Sign in again, and the work saved on this device will sync." />
                )}
                <EmailForm creating={creating} />
                <View className="flex-row flex-wrap items-center justify-center">
                    <Text variant="supporting">
                        {creating ? "Already have an account?" : "New here?"}
                    </Text>
                    <Button
                        variant="text"
                        label={creating ? "Sign in" : "Create account"}
                        onPress={() => setCreating(!creating)}
                    />
                </View>
            </View>
        </KeyboardAwareScrollView>
    );
}

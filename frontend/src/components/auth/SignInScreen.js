import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { View } from "react-native";
import { useAuth } from "../../context/useAuth.js";
import { useHeldCode } from "../../context/useInvitation.js";
import { canChooseServer } from "../../services/api/serverAddress";
import { Button } from "../shared/Button.js";
import { Text } from "../shared/Text.js";
import { InvitationNotice } from "../team/InvitationNotice.js";
import { AuthPage } from "./AuthPage.js";
import { EmailForm } from "./EmailForm.js";
import { ForgotPassword } from "./ForgotPassword.js";
import { PrivacyLink } from "./PrivacyLink.js";
import { ProviderButtons } from "./ProviderButtons.js";
import { ServerLine } from "./ServerLine.js";
import { SignedOutNotice } from "./SignedOutNotice.js";

export function SignInScreen() {
    const expiredUser = useAuth((state) => state.expiredUser);
    const isLost = useAuth((state) => state.accountState === "unknown");
    const [step, setStep] = useState(isLost ? "create" : "signIn");
    const [email, setEmail] = useState(expiredUser?.email ?? "");
    const { server } = useLocalSearchParams();
    const invited = Boolean(useHeldCode());
    const creating = step === "create";

    const goTo = (next) => (typedEmail) => {
        setEmail(typedEmail);
        setStep(next);
    };

    if (step === "forgot") return <ForgotPassword email={email} onBack={goTo("signIn")} />;
    return (
        <AuthPage
            // With a long notice too, a small phone would not show the form's button.
            icon={invited || isLost ? null : "videocam"}
            title="Video Script Planner"
            subtitle="From first idea to published video"
        >
            {canChooseServer && <ServerLine key={server} suggested={server} />}
            <InvitationNotice />
            <SignedOutNotice />
            <View className="-my-3 flex-row flex-wrap items-center justify-center">
                <Text variant="supporting">
                    {creating ? "Already have an account?" : "New here?"}
                </Text>
                <Button
                    variant="text"
                    label={creating ? "Sign in" : "Create account"}
                    onPress={() => setStep(creating ? "signIn" : "create")}
                />
            </View>
            <EmailForm creating={creating} email={email} onForgot={goTo("forgot")} />
            <ProviderButtons />
            <PrivacyLink />
        </AuthPage>
    );
}

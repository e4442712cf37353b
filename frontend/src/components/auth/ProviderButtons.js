import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import { Fragment } from "react";
import { Platform, View } from "react-native";
import { completeSignIn } from "../../context/useAuth.js";
import { signInWithApple } from "../../services/auth/apple.js";
import { signInWithGoogle } from "../../services/auth/google";
import { requireProvider } from "../../services/auth/providers.js";
import { Button } from "../shared/Button.js";
import { ErrorNotice } from "../shared/Notice.js";
import { AppleButton } from "./AppleButton.js";
import { InvitationField, isSignUpClosed } from "./InvitationField.js";

async function openWhatsapp() {
    await requireProvider("whatsapp");
    router.navigate("/whatsapp");
}

const OPTIONS = [
    {
        label: "Continue with Google",
        icon: "logo-google",
        begin: signInWithGoogle,
        Control: Button,
    },
    {
        label: "Continue with Apple",
        icon: "logo-apple",
        begin: signInWithApple,
        Control: Platform.OS === "ios" ? AppleButton : Button,
    },
    {
        label: "Continue with WhatsApp",
        icon: "logo-whatsapp",
        begin: openWhatsapp,
        Control: Button,
    },
];

async function signInThrough({ begin }) {
    const signIn = await begin();
    if (signIn) await completeSignIn(signIn);
}

/** Google, Apple and WhatsApp. One that cannot be used says why when it is pressed. */
export function ProviderButtons() {
    const signingIn = useMutation({ mutationFn: signInThrough, networkMode: "always" });
    const { variables: chosen, isPending, error } = signingIn;

    return (
        <View className="gap-2.5">
            {OPTIONS.map((option) => (
                <Fragment key={option.label}>
                    {error && option === chosen && <ErrorNotice error={error} />}
                    {isSignUpClosed(error) && option === chosen && <InvitationField />}
                    <option.Control
                        variant="outlined"
                        label={option.label}
                        icon={option.icon}
                        busy={isPending && option === chosen}
                        disabled={isPending && option !== chosen}
                        onPress={() => signingIn.mutate(option)}
                    />
                </Fragment>
            ))}
        </View>
    );
}

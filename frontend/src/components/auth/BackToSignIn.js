import { router } from "expo-router";
import { useEffect } from "react";
import { BackHandler, Platform } from "react-native";
import { Button } from "../shared/Button.js";

export const returnToSignIn = () => router.dismissTo("/sign-in");

/** Leaves a step of signing in, as Android's back button then does too. */
export function BackToSignIn({ onPress = returnToSignIn }) {
    useEffect(() => {
        if (Platform.OS !== "android") return;
        const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
            onPress();
            return true;
        });
        return () => subscription.remove();
    }, [onPress]);

    return <Button variant="text" label="Back to sign-in" onPress={() => onPress()} />;
}

import "../global.css";
import { Stack } from "expo-router";
import { AppProviders } from "../src/components/shell/AppProviders.js";

export default function RootLayout() {
    return (
        <AppProviders>
            <Stack screenOptions={{ headerShown: false }} />
        </AppProviders>
    );
}

import "../global.css";
import { Stack } from "expo-router";
import { TopBar } from "../src/components/shared/TopBar.js";
import { AppProviders } from "../src/components/shell/AppProviders.js";

export { ErrorScreen as ErrorBoundary } from "../src/components/shell/ErrorScreen.js";

export default function RootLayout() {
    return (
        <AppProviders>
            <TopBar />
            <Stack screenOptions={{ headerShown: false }} />
        </AppProviders>
    );
}

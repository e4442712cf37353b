import { QueryClientProvider } from "@tanstack/react-query";
import { Stack, usePathname } from "expo-router";
import { useDeferredValue, useMemo } from "react";
import { useAuth } from "../../context/useAuth.js";
import { useLocalQueryClient } from "../../hooks/useLocalQuery.js";
import { SyncBanner } from "../sync/SyncBanner.js";
import { BlockedScreen } from "./BlockedScreen.js";
import { TopBar } from "./TopBar.js";

/** Draws the navigator, unless the device's data is still opening or cannot be opened. */
function Gate({ children }) {
    const { phase, hasSignIn, error } = useAuth();
    const path = usePathname();
    // The usual launch builds it meanwhile. Any other address would be lost if the opening failed.
    const buildsEarly = useDeferredValue(hasSignIn, false);
    if (phase === "opening") return buildsEarly && path === "/" && children;
    // A mailed link opens in a new tab, often while another one holds the database.
    const resetting = path === "/reset-password" && error?.code !== "insecure_page";
    return phase === "blocked" && !resetting ? <BlockedScreen error={error} /> : children;
}

/** Shows the signed-in or the signed-out routes. Each session has a query cache of its own. */
export function RootNavigator() {
    const { phase, session } = useAuth();
    const queryClient = useLocalQueryClient(session?.workspace);
    const inside = phase === "signedIn" || phase === "opening";
    const routes = useMemo(
        () => (
            <Stack screenOptions={{ headerShown: false, animation: "none" }}>
                <Stack.Protected guard={inside}>
                    <Stack.Screen name="(signed-in)" />
                </Stack.Protected>
                <Stack.Protected guard={!inside}>
                    <Stack.Screen name="(signed-out)" />
                </Stack.Protected>
            </Stack>
        ),
        [inside],
    );

    return (
        <Gate>
            <QueryClientProvider client={queryClient}>
                <TopBar>{phase === "signedIn" && <SyncBanner />}</TopBar>
                {routes}
            </QueryClientProvider>
        </Gate>
    );
}
